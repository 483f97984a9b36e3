import { toHex } from '@exodus/bytes/hex.js';
import { windows1252fromString } from '@exodus/bytes/single-byte.js';

const WIN_ANSI_PATTERN = /^[\x20-\x7e\xa0-\xff€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]*$/;
// Text is laid out with the page font's widths, which equal Helvetica's except for these.
const DIFFERENT_WIDTH_PATTERN = /[¯±µ·÷Ÿƒ]/;

export const HELVETICA = {
  Type: 'Font',
  Subtype: 'Type1',
  BaseFont: 'Helvetica',
  Encoding: 'WinAnsiEncoding',
};

export function canHelveticaDraw(text) {
  return WIN_ANSI_PATTERN.test(text) && !DIFFERENT_WIDTH_PATTERN.test(text);
}

/** Every viewer has Helvetica, so it needs no font file. encodeText returns hexadecimal codes. */
export function createStandardFont(revision) {
  return {
    ref: revision.addObject(HELVETICA),
    encodeText: text => toHex(windows1252fromString(text)),
  };
}
