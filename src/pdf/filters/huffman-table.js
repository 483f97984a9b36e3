/* eslint-disable no-bitwise */

/** A table entry is `symbol << CODE_LENGTH_BITS | codeLength`, or 0 where no code matches. */
export const CODE_LENGTH_BITS = 4;

/** Adds 1 to a code of codeLength bits that is stored in reverse bit order. */
function incrementReversedCode(code, codeLength) {
  let bit = 1 << (codeLength - 1);
  while (code & bit) {
    bit >>= 1;
  }
  return (code & (bit - 1)) | bit;
}

/**
 * Builds the decoding table of a canonical Huffman code (RFC 1951, section 3.2.2) from each
 * symbol's code length. The next bits of input are the index, so its length is a power of two.
 */
export function buildHuffmanTable(codeLengths) {
  const maxCodeLength = Math.max.apply(null, codeLengths);
  const table = new Uint16Array(1 << maxCodeLength);
  let code = 0;
  for (let codeLength = 1; codeLength <= maxCodeLength; codeLength++) {
    // The shorter codes match whatever the next bit is.
    const filledCount = 1 << (codeLength - 1);
    table.copyWithin(filledCount, 0, filledCount);
    let symbol = codeLengths.indexOf(codeLength);
    while (symbol !== -1) {
      table[code] = (symbol << CODE_LENGTH_BITS) | codeLength;
      code = incrementReversedCode(code, codeLength);
      symbol = codeLengths.indexOf(codeLength, symbol + 1);
    }
  }
  return table;
}
