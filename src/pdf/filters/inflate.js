// Decodes FlateDecode data (RFC 1951). fflate and pako copy each match a byte at a time, which
// without a JIT takes twice as long on an object stream.
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { assertWithinLimit, LIMITS, tryParse } from '../pdf-errors';
import { createBitReader } from './bit-reader';
import { FIXED_TABLES, readDynamicTables } from './deflate-tables';

const ZLIB_HEADER_BYTES = 2;
const INITIAL_CAPACITY = 16 * 1024;
const BLOCK_TYPES = { stored: 0, fixed: 1 };
const END_OF_BLOCK = 256;
const MAX_MATCH_LENGTH = 258;

/** Each symbol stands for the range that starts where the previous symbol's ends. */
function listRangeStarts(extraBitCounts, firstStart) {
  return extraBitCounts.map(
    (_, symbol) => firstStart + sumBy(extraBitCounts.slice(0, symbol), bitCount => 2 ** bitCount),
  );
}

// Section 3.2.5. The last length symbol is an exception to the rule.
const LENGTH_BITS = [...range(28).map(symbol => Math.max(0, Math.floor(symbol / 4) - 1)), 0];
const LENGTH_STARTS = [...listRangeStarts(LENGTH_BITS.slice(0, -1), 3), MAX_MATCH_LENGTH];
const DISTANCE_BITS = range(30).map(symbol => Math.max(0, Math.floor(symbol / 2) - 1));
const DISTANCE_STARTS = listRangeStarts(DISTANCE_BITS, 1);

/** output is `{ bytes, capacity, length }`. Makes room for byteCount more bytes. */
function growOutput(output, byteCount) {
  assertWithinLimit('decodedSize', output.length + byteCount);
  output.capacity = Math.min(2 * (output.length + byteCount), LIMITS.decodedSize);
  const bytes = new Uint8Array(output.capacity);
  bytes.set(output.bytes);
  output.bytes = bytes;
}

function copyMatch(output, distance, length) {
  const start = output.length - distance;
  if (!(start >= 0 && length > 0)) {
    throw new SyntaxError(`invalid match of length ${length} at distance ${distance}`);
  }
  // A match that is longer than its distance repeats the bytes that it has just written.
  const end = output.length + length;
  while (output.length < end) {
    const byteCount = Math.min(end - output.length, output.length - start);
    output.bytes.copyWithin(output.length, start, start + byteCount);
    output.length += byteCount;
  }
}

function readCompressedBlock({ readBits, readSymbol }, { literalTable, distanceTable }, output) {
  let symbol;
  while ((symbol = readSymbol(literalTable)) !== END_OF_BLOCK) {
    if (output.length + MAX_MATCH_LENGTH > output.capacity) {
      growOutput(output, MAX_MATCH_LENGTH);
    }
    if (symbol < END_OF_BLOCK) {
      output.bytes[output.length++] = symbol;
    } else {
      const lengthSymbol = symbol - END_OF_BLOCK - 1;
      const length = LENGTH_STARTS[lengthSymbol] + readBits(LENGTH_BITS[lengthSymbol]);
      const distanceSymbol = readSymbol(distanceTable);
      const distance = DISTANCE_STARTS[distanceSymbol] + readBits(DISTANCE_BITS[distanceSymbol]);
      copyMatch(output, distance, length);
    }
  }
}

function readStoredBlock({ readBytes }, output) {
  const [lowByte = 0, highByte = 0] = readBytes(4);
  const bytes = readBytes(lowByte + 256 * highByte);
  if (output.length + bytes.length > output.capacity) {
    growOutput(output, bytes.length);
  }
  output.bytes.set(bytes, output.length);
  output.length += bytes.length;
}

function readBlocks(reader, output) {
  let isLastBlock = false;
  while (!isLastBlock) {
    isLastBlock = reader.readBits(1) === 1;
    const type = reader.readBits(2);
    if (type === BLOCK_TYPES.stored) {
      readStoredBlock(reader, output);
    } else {
      const tables = type === BLOCK_TYPES.fixed ? FIXED_TABLES : readDynamicTables(reader);
      readCompressedBlock(reader, tables, output);
    }
  }
}

/** As in a viewer, truncated or damaged data gives the bytes before the damage. */
export function inflateBytes(bytes) {
  const output = { bytes: new Uint8Array(INITIAL_CAPACITY), capacity: INITIAL_CAPACITY, length: 0 };
  tryParse(() => readBlocks(createBitReader(bytes.subarray(ZLIB_HEADER_BYTES)), output));
  return output.bytes.subarray(0, output.length);
}
