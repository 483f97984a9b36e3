import minBy from 'lodash/minBy';
import { createBoxFromBounds, MAX_CLEARANCE_POINTS } from '../model/signing-geometry';
import { invertMatrix, transformRect } from '../page-layout/matrix';
import { getDisplaySize, getPageToDisplayMatrix } from '../page-layout/page-geometry';
import { getOverlapWidth, getWidth, toBox, toRect } from './box';
import { listDateLines } from './date-lines';
import { classifyLabel } from './label-text';
import { isOnSameRow } from './neighbor-phrases';
import { isInOfficeSection, namesOtherParty } from './other-parties';
import { groupPhrases } from './phrases';

const MIN_WIDTHS_POINTS = { signature: 70, initials: 12 };
const MAX_DATE_DISTANCE_BELOW_POINTS = 80;
const KEYWORD_PATTERN = /sign|firm|ini[tc]ial|unterschrift|^(?:by|fdo|x)\b/i;

/** Returns whether the page's text asks for a signature or initials. It needs no pixels. */
export function hasSignatureLabel(words) {
  const hasKeyword = ({ text }) => KEYWORD_PATTERN.test(text);
  const isLabel = phrase => hasKeyword(phrase) && classifyLabel(phrase.text) in MIN_WIDTHS_POINTS;
  // Grouping is the slow part, and a page with no keyword needs none.
  return words.some(hasKeyword) && groupPhrases(words).some(isLabel);
}

/** Prefers the nearest date on the same row, then one below it and above the next line. */
function findDateBox(line, lines, dateBoxes) {
  const isBelow = box => box.top > line.top && getOverlapWidth(box, line) > 0;
  const maxBottom = Math.min(
    line.bottom + MAX_DATE_DISTANCE_BELOW_POINTS,
    ...lines.filter(isBelow).map(other => other.top),
  );
  const rowBoxes = dateBoxes.filter(box => isOnSameRow(box, line));
  return (
    minBy(rowBoxes, box => -getOverlapWidth(box, line)) ??
    dateBoxes.find(box => isBelow(box) && box.bottom <= maxBottom)
  );
}

function isCloseAbove(box, line) {
  return (
    box.top < line.top &&
    line.top - box.bottom < MAX_CLEARANCE_POINTS &&
    getOverlapWidth(box, line) > 0
  );
}

function toPageRect(displayBox, page) {
  return transformRect(invertMatrix(getPageToDisplayMatrix(page)), toRect(displayBox));
}

function describeDateBox(dateBox, page) {
  if (!dateBox) {
    return { dateRect: null, dateFieldName: null };
  }
  return {
    dateRect: toPageRect(dateBox, page),
    dateFieldName: dateBox.fieldName,
    dateFormat: dateBox.dateFormat,
    dateParts: dateBox.parts?.map(({ box, dateFormat }) => ({
      rect: toPageRect(box, page),
      dateFormat,
    })),
  };
}

/**
 * Returns the signature and initials lines among detectedFields, each with the date line that goes
 * with it. The arguments are in page's display space, and the result is in page space.
 */
export function findSignatureLines({ page, detectedFields, widgetBoxes, words }) {
  const blanks = detectedFields.map(field => ({ ...field, ...toBox(field.rect) }));
  const phrases = groupPhrases(words);
  const lines = blanks.filter(box => getWidth(box) >= MIN_WIDTHS_POINTS[box.purpose]);
  const pageLabels = lines.map(line => line.label);
  const pageHeight = getDisplaySize(page).height;
  const freeDateBoxes = new Set(listDateLines(blanks, { widgetBoxes, phrases }));

  return lines.map((line, index) => {
    const dateBox = line.purpose === 'signature' && findDateBox(line, lines, [...freeDateBoxes]);
    freeDateBoxes.delete(dateBox);
    const rect = toPageRect(line, page);
    return {
      id: `${page.id}/printed/${index}`,
      pageId: page.id,
      kind: line.purpose,
      rect,
      box: createBoxFromBounds(rect, -page.rotation),
      ...describeDateBox(dateBox, page),
      printedRectsAbove: [...blanks, ...phrases]
        .filter(box => isCloseAbove(box, line))
        .map(box => toPageRect(box, page)),
      label: line.label,
      isForOtherParty:
        namesOtherParty(line.label, pageLabels) ||
        isInOfficeSection(line, { blanks, phrases, pageHeight }),
    };
  });
}
