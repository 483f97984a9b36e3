import { concatBytes } from '@noble/ciphers/utils.js';
import { Inflate, Z_DATA_ERROR, Z_SYNC_FLUSH } from 'pako';
import { assertWithinLimit } from '../pdf-errors';

// Viewers ignore the zlib header and checksum, and so some producers write wrong ones.
const ZLIB_HEADER_BYTES = 2;
// Inflating in chunks lets the size limit apply before the memory is allocated.
const OUTPUT_CHUNK_BYTES = 16 * 1024;

/** Decodes FlateDecode data. Truncated data gives its start, and damaged data throws. */
export function inflateBytes(bytes) {
  const chunks = [];
  const inflater = new Inflate({ raw: true, chunkSize: OUTPUT_CHUNK_BYTES });
  inflater.onData = chunk => {
    assertWithinLimit('decodedSize', chunks.length * OUTPUT_CHUNK_BYTES + chunk.length);
    chunks.push(chunk);
  };
  inflater.push(bytes.subarray(ZLIB_HEADER_BYTES), Z_SYNC_FLUSH);
  if (inflater.err === Z_DATA_ERROR) {
    throw new SyntaxError(`cannot inflate the stream: ${inflater.msg}`);
  }
  return concatBytes(...chunks);
}
