import { concatBytes } from '@noble/ciphers/utils.js';
import { Inflate } from 'fflate';
import { assertWithinLimit } from '../pdf-errors';

const ZLIB_HEADER_BYTES = 2;
// Inflating in slices lets the size limit apply before the memory is allocated.
const INPUT_SLICE_BYTES = 16 * 1024;

/** Decodes FlateDecode data. Truncated data gives its start, and damaged data throws. */
export function inflateBytes(bytes) {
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
