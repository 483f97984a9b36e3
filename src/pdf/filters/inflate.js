import { concatBytes } from '@noble/ciphers/utils.js';
import { Inflate, inflateSync } from 'fflate';
import { assertWithinLimit, tryParse } from '../pdf-errors';

const ZLIB_HEADER_BYTES = 2;
// Inflating in slices lets the size limit apply before the memory is allocated.
const INPUT_SLICE_BYTES = 16 * 1024;
const USUAL_MAX_COMPRESSION_RATIO = 32;

/**
 * Without an output buffer, fflate allocates 160 KB or more for a stream of any size. Returns
 * undefined if the data is incomplete or does not fit the buffer.
 */
function inflateSmallStream(bytes) {
  const out = new Uint8Array(bytes.length * USUAL_MAX_COMPRESSION_RATIO);
  const result = tryParse(() => inflateSync(bytes.subarray(ZLIB_HEADER_BYTES), { out }));
  return result?.length < out.length ? result : undefined;
}

function inflateInSlices(bytes) {
  const slices = [];
  let decodedSize = 0;
  const inflater = new Inflate(slice => {
    decodedSize += slice.length;
    assertWithinLimit('decodedSize', decodedSize);
    slices.push(slice);
  });
  for (let start = ZLIB_HEADER_BYTES; start < bytes.length; start += INPUT_SLICE_BYTES) {
    inflater.push(bytes.subarray(start, start + INPUT_SLICE_BYTES));
  }
  return concatBytes(...slices);
}

/** Decodes FlateDecode data. Truncated data gives its start, and damaged data throws. */
export function inflateBytes(bytes) {
  return (bytes.length <= INPUT_SLICE_BYTES && inflateSmallStream(bytes)) || inflateInSlices(bytes);
}
