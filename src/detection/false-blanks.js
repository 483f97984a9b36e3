// Where the PDF has text, it corrects mistakes that pixels alone cannot.
import inRange from 'lodash/inRange';
import { getHeight, getWidth } from './box';
import { classifyLabel } from './label-text';
import { findNeighborPhrases } from './neighbor-phrases';

// A word in one letter case. In "oYes" the first character is a box from a symbol font.
const LETTERS_PATTERN = /^\W?(?:[A-Z][A-Za-z]|[a-z]{2})/;
const MAX_EDGE_WIDTH_PIXELS = 8;
const MAX_SECTION_HEIGHT_EM = 12;
const MAX_FOOTNOTE_GAP_EM = 3;
const MAX_SUPERSCRIPT_RATIO = 0.8;
const MIN_FORM_BLANK_COUNT = 3;
const MAX_FORM_WORDS_PER_BLANK = 80;

/** The text tells a check box from a letter O more surely than the pixels do. */
function isLetterOfWord(blank, words) {
  const [x, y] = [(blank.left + blank.right) / 2, (blank.top + blank.bottom) / 2];
  return (
    getWidth(blank) < 2 * getHeight(blank) &&
    words.some(
      word =>
        y < word.y &&
        y > word.y - word.fontSize &&
        x > word.x &&
        x < word.x + word.width &&
        LETTERS_PATTERN.test(word.text),
    )
  );
}

/** A footnote starts with a number that is smaller than its text. */
function isAboveFootnote({ span, left, bottom }, words) {
  const isFootnoteNumber = (word, index) =>
    Math.abs(word.x - left) < word.fontSize &&
    inRange(word.y - bottom, MAX_FOOTNOTE_GAP_EM * word.fontSize) &&
    word.fontSize < MAX_SUPERSCRIPT_RATIO * words[index + 1]?.fontSize &&
    /^\d+$/.test(word.text);
  return span?.kind === 'line' && words.some(isFootnoteNumber);
}

/** Over other fields, "Signature" is the heading of a section instead. */
function hasSigningCaption(line, blanks, phrases) {
  const { below } = findNeighborPhrases(line, phrases);
  const isInSection = blank =>
    !blank.needsLabel && inRange(blank.top - line.bottom, MAX_SECTION_HEIGHT_EM * below.fontSize);
  return Boolean(below && classifyLabel(below.text)) && !blanks.some(isInSection);
}

const isUnderPrint = ({ span }) => span?.kind === 'under-caption';
const isBesidePrint = ({ span }) =>
  span &&
  span.kind !== 'under-caption' &&
  getWidth(span) - getWidth(span.blank) > MAX_EDGE_WIDTH_PIXELS;

/**
 * Removes letters, separators and, on a page that is no form, the room left around the text of a
 * table. Room after a prompt comes back through prompt-blanks.js.
 */
export function removeFalseBlanks(allBlanks, { words, phrases }) {
  const blanks = allBlanks.filter(blank =>
    blank.needsLabel
      ? hasSigningCaption(blank, allBlanks, phrases)
      : !isLetterOfWord(blank, words) && !isAboveFootnote(blank, words),
  );
  const fullWidthBlanks = blanks.filter(blank => !isBesidePrint(blank));
  const unambiguousBlanks = fullWidthBlanks.filter(blank => !isUnderPrint(blank));
  const mayBeForm =
    words.length === 0 ||
    unambiguousBlanks.length >= MIN_FORM_BLANK_COUNT ||
    fullWidthBlanks.length >=
      Math.max(MIN_FORM_BLANK_COUNT, words.length / MAX_FORM_WORDS_PER_BLANK);
  return mayBeForm ? blanks : unambiguousBlanks;
}
