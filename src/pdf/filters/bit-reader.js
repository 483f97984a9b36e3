/* eslint-disable no-bitwise */
import { CODE_LENGTH_BITS } from './huffman-table';

const CODE_LENGTH_MASK = (1 << CODE_LENGTH_BITS) - 1;
// Each read loads four bytes, also at the last byte of the input.
const PADDING_BYTES = 3;

/** Reads bytes from the least significant bit. A read that starts past the end throws a RangeError. */
export function createBitReader(bytes) {
  const paddedBytes = new Uint8Array(bytes.length + PADDING_BYTES);
  paddedBytes.set(bytes);
  const view = new DataView(paddedBytes.buffer);
  let bitPosition = 0;

  /** bitCount is at most 16. */
  function readBits(bitCount) {
    const bits = view.getInt32(bitPosition >> 3, true) >> (bitPosition & 7);
    bitPosition += bitCount;
    return bits & ((1 << bitCount) - 1);
  }

  /** table is from buildHuffmanTable. */
  function readSymbol(table) {
    const bits = view.getInt32(bitPosition >> 3, true) >> (bitPosition & 7);
    const entry = table[bits & (table.length - 1)];
    if (entry === 0) {
      throw new SyntaxError(`no Huffman code matches at bitPosition ${bitPosition}`);
    }
    bitPosition += entry & CODE_LENGTH_MASK;
    return entry >> CODE_LENGTH_BITS;
  }

  /** Skips to a byte boundary, and returns at most byteCount bytes. */
  function readBytes(byteCount) {
    const start = Math.ceil(bitPosition / 8);
    bitPosition = (start + byteCount) * 8;
    return bytes.subarray(start, start + byteCount);
  }

  return { readBits, readSymbol, readBytes };
}
