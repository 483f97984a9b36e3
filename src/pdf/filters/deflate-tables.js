// The Huffman tables of a compressed block: RFC 1951, sections 3.2.6 and 3.2.7.
import { buildHuffmanTable } from './huffman-table';

const CODE_LENGTH_ORDER = [16, 17, 18, 0, 8, 7, 9, 6, 10, 5, 11, 4, 12, 3, 13, 2, 14, 1, 15];
const REPEATS_BY_SYMBOL = {
  16: { minCount: 3, extraBitCount: 2, repeatsPrevious: true },
  17: { minCount: 3, extraBitCount: 3, repeatsPrevious: false },
  18: { minCount: 11, extraBitCount: 7, repeatsPrevious: false },
};

export const FIXED_TABLES = {
  literalTable: buildHuffmanTable(new Uint8Array(288).fill(8).fill(9, 144, 256).fill(7, 256, 280)),
  distanceTable: buildHuffmanTable(new Uint8Array(30).fill(5)),
};

function readCodeLengthTable({ readBits }) {
  const codeLengths = new Uint8Array(CODE_LENGTH_ORDER.length);
  for (const symbol of CODE_LENGTH_ORDER.slice(0, readBits(4) + 4)) {
    codeLengths[symbol] = readBits(3);
  }
  return buildHuffmanTable(codeLengths);
}

/** Reads a dynamic block's `{ literalTable, distanceTable }`. */
export function readDynamicTables(reader) {
  const literalCount = reader.readBits(5) + 257;
  const distanceCount = reader.readBits(5) + 1;
  const table = readCodeLengthTable(reader);
  const codeLengths = new Uint8Array(literalCount + distanceCount);
  let index = 0;
  while (index < literalCount + distanceCount) {
    const symbol = reader.readSymbol(table);
    const repeat = REPEATS_BY_SYMBOL[symbol];
    if (repeat) {
      const end = index + repeat.minCount + reader.readBits(repeat.extraBitCount);
      codeLengths.fill(repeat.repeatsPrevious ? codeLengths[index - 1] : 0, index, end);
      index = end;
    } else {
      codeLengths[index++] = symbol;
    }
  }
  return {
    literalTable: buildHuffmanTable(codeLengths.subarray(0, literalCount)),
    distanceTable: buildHuffmanTable(codeLengths.subarray(literalCount)),
  };
}
