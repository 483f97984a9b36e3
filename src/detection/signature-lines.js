import minBy from 'lodash/minBy';
import { areOverlapping, getOverlapWidth, getWidth, toBox, toRect } from './box';
import { classifyLabel } from './label-text';
import { isOnSameRow } from './neighbor-phrases';
import { namesOtherParty } from './other-parties';
import { groupPhrases } from './phrases';

const MIN_WIDTHS_POINTS = { signature: 70, initials: 12 };
const MIN_DATE_WIDTH_POINTS = 40;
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

/**
 * Returns the signature and initials lines among detectedFields, each with the date line that goes
 * with it. A line that has a signature widget is left to that field.
 */
export function findSignatureLines({ pageId, detectedFields, widgetBoxes }) {
  const boxes = detectedFields.map(field => ({ ...field, ...toBox(field.rect) }));
  const findWidget = (box, type) =>
    widgetBoxes.find(widget => widget.type === type && areOverlapping(widget, box));
  const lines = boxes.filter(box => getWidth(box) >= MIN_WIDTHS_POINTS[box.purpose]);
  const pageLabels = lines.map(line => line.label);
  const freeDateBoxes = new Set(
    boxes.filter(box => box.purpose === 'date' && getWidth(box) >= MIN_DATE_WIDTH_POINTS),
  );

  return lines.flatMap((line, index) => {
    const dateBox = line.purpose === 'signature' && findDateBox(line, lines, [...freeDateBoxes]);
    freeDateBoxes.delete(dateBox);
    if (findWidget(line, 'signature')) {
      return [];
    }
    return {
      id: `${pageId}/printed/${index}`,
      pageId,
      kind: line.purpose,
      rect: line.rect,
      dateRect: dateBox ? toRect(dateBox) : null,
      dateFieldName: (dateBox && findWidget(dateBox, 'text')?.fieldName) || null,
      label: line.label,
      isForOtherParty: namesOtherParty(line.label, pageLabels),
    };
  });
}
