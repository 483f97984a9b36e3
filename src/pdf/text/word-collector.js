// Fractions of the font size.
const MAX_LETTER_GAP = 0.15;
const MAX_LETTER_OVERLAP = 0.6;
const MAX_BASELINE_SHIFT = 0.2;

/** Joins glyphs, in the order in which they are drawn, into `{ text, x, y, width, fontSize }`. */
export function createWordCollector() {
  const words = [];
  let word = null;
  let previousText = '';

  function continuesWord(x, y) {
    const gap = (x - word.x - word.width) / word.fontSize;
    const shift = Math.abs(y - word.y) / word.fontSize;
    return gap <= MAX_LETTER_GAP && gap >= -MAX_LETTER_OVERLAP && shift <= MAX_BASELINE_SHIFT;
  }

  function addGlyph(glyph) {
    const isDotLeader = glyph.text === '.' && previousText === '.';
    previousText = glyph.text;
    if (glyph.text === '' || isDotLeader) {
      word = null;
    } else if (word && continuesWord(glyph.x, glyph.y)) {
      word.text += glyph.text;
      word.width = glyph.x + glyph.width - word.x;
    } else {
      word = glyph;
      words.push(word);
    }
  }

  return { words, addGlyph };
}
