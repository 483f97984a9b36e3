import codePointsByWidth from './page-font-widths.json';

const UNITS_PER_EM = 1000;
// The font has Hebrew, but text is laid out from left to right, which would reverse it.
const HEBREW_PATTERN = /[\u0590-\u05ff\ufb1d-\ufb4f]/;

// Fractions of the font size.
export const ASCENT = 0.905;
export const DESCENT = 0.212;
export const CAP_HEIGHT = 0.7;
export const LINE_HEIGHT = 1.15;

const widthsByCharacter = new Map();
for (const [width, codePoints] of Object.entries(codePointsByWidth)) {
  for (const codePoint of codePoints) {
    widthsByCharacter.set(String.fromCodePoint(codePoint), width / UNITS_PER_EM);
  }
}

/** Returns the width of one line of text in the page font, without kerning, in points. */
export function measureText(text, fontSize) {
  let width = 0;
  for (const character of text) {
    width += widthsByCharacter.get(character) ?? 0;
  }
  return width * fontSize;
}

/** Returns the distinct characters of text that the page font cannot draw. */
export function findUnsupportedCharacters(text) {
  return [...new Set(text.normalize('NFC'))].filter(
    character =>
      character !== '\n' && (!widthsByCharacter.has(character) || HEBREW_PATTERN.test(character)),
  );
}
