// The blanks for the date of signing. A doubtful one is left out: no date is better than a wrong one.
import uniq from 'lodash/uniq';
import { foldText } from '../model/text-normalization';
import { areOverlapping, getWidth } from './box';
import { isNextSegment, isOnSameRow } from './neighbor-phrases';

const MIN_WIDTH_POINTS = 40;
const TOKENS_BY_WORD = {
  dd: 'dd',
  day: 'dd',
  dia: 'dd',
  mm: 'MM',
  month: 'MM',
  mes: 'MM',
  mmm: 'MMM',
  yyyy: 'yyyy',
  aaaa: 'yyyy',
  year: 'yyyy',
  ano: 'yyyy',
  yy: 'yy',
  aa: 'yy',
};
const WORD_GROUP = `(${Object.keys(TOKENS_BY_WORD).join('|')})`;
const FORMAT_PATTERN = new RegExp(
  `\\b${WORD_GROUP}([ ,/.-]{0,3})${WORD_GROUP}[ ,/.-]{0,3}${WORD_GROUP}\\b`,
);
const OTHER_DATE_PATTERN = /birth|\bdob\b|expir|nacimiento|vencimiento|caducidad/i;

/** Returns the date-fns pattern that text prescribes with words such as 'DD/MM/AAAA', or null. */
function parseDateFormat(text) {
  const [match, first, gap, second, third] = FORMAT_PATTERN.exec(foldText(text)) ?? [];
  if (!match) {
    return null;
  }
  const tokens = [first, second, third].map(word => TOKENS_BY_WORD[word]);
  const separator = gap && (/[.-]/.exec(gap)?.[0] ?? '/');
  const hasDistinctUnits = uniq(tokens.map(token => token[0])).length === tokens.length;
  return hasDistinctUnits ? tokens.join(separator) : null;
}

const listDateFormats = texts => uniq(texts.map(parseDateFormat).filter(Boolean));

/** Returns box and the blanks that continue it, as in "__/__/____". */
function listSegments(box, boxes, label = box.label) {
  const nextBox = boxes.find(
    other =>
      other.type === 'text' && ['', label].includes(other.label) && isNextSegment(box, other),
  );
  return nextBox ? [box, ...listSegments(nextBox, boxes, label)] : [box];
}

/** Slashes that touch the rule leave it one blank, which is cut where the text has them. */
function splitAtSlashes(box, phrases) {
  const slashes = phrases.filter(
    phrase =>
      phrase.text === '/' &&
      phrase.left > box.left &&
      phrase.right < box.right &&
      isOnSameRow(phrase, box),
  );
  const lefts = [box.left, ...slashes.map(slash => slash.right)];
  return lefts.map((left, index) => ({ ...box, left, right: slashes[index]?.left ?? box.right }));
}

/** Returns `{ box, dateFormat }` for each of segments, or null if dateFormat does not fit them. */
function splitDateFormat(dateFormat, segments) {
  const tokens = dateFormat?.match(/d+|M+|y+/g) ?? [];
  const fitsToken = ({ combCellCount }, index) =>
    !combCellCount || combCellCount === tokens[index].length;
  return tokens.length === segments.length && segments.every(fitsToken)
    ? segments.map((box, index) => ({ box, dateFormat: tokens[index] }))
    : null;
}

/**
 * Returns those of boxes that take the date of signing, each with `fieldName`, `dateFormat` and
 * `parts`, which can be null. The format is that of the label, else of the tooltip, else of the page.
 */
export function listDateLines(boxes, { widgetBoxes, phrases }) {
  const dateBoxes = boxes.filter(box => box.purpose === 'date');
  const firstBoxes = dateBoxes.filter(box => !dateBoxes.some(other => isNextSegment(other, box)));
  const pageFormats = listDateFormats(phrases.map(phrase => phrase.text));

  return firstBoxes.flatMap(box => {
    const widget = widgetBoxes.find(other => other.type === 'text' && areOverlapping(other, box));
    const descriptions = [box.label, widget?.tooltip, widget?.fieldName].filter(Boolean);
    const [ownFormat] = listDateFormats(descriptions);
    const isFormatAmbiguous = !ownFormat && pageFormats.length > 1;
    if (isFormatAmbiguous || descriptions.some(text => OTHER_DATE_PATTERN.test(text))) {
      return [];
    }
    const dateFormat = ownFormat ?? pageFormats[0] ?? null;
    const segments = listSegments(box, boxes).flatMap(segment => splitAtSlashes(segment, phrases));
    if (segments.length > 1) {
      const parts = splitDateFormat(dateFormat, segments);
      return parts
        ? { ...box, right: segments.at(-1).right, fieldName: null, dateFormat, parts }
        : [];
    }
    return getWidth(box) >= MIN_WIDTH_POINTS
      ? { ...box, fieldName: widget?.fieldName ?? null, dateFormat, parts: null }
      : [];
  });
}
