// A signature line is `{ id, pageId, kind, rect, dateRect, dateFieldName, label, isForOtherParty }`.
// It can also have a rotated box, the emptyBoxId of the placement that it stands for, a prescribed
// dateFormat, dateParts (`{ rect, dateFormat }` for each blank of a split date) and printedRectsAbove.
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import minBy from 'lodash/minBy';
import pick from 'lodash/pick';
import { getBoxBounds } from '../page-layout/box-geometry';
import { getWidgetBox } from '../page-layout/field-shapes';
import { invertMatrix, transformRect } from '../page-layout/matrix';
import { getBoxToPageMatrix } from '../page-layout/page-geometry';
import { SIGNATURE_KINDS } from './signatures';
import { getOverlapFraction, pickBox, sortInReadingOrder } from './signing-geometry';

const MIN_OVERLAP_FRACTION = 0.25;
const DATE_LOCATION_KEYS = ['dateRect', 'dateFieldName', 'dateParts'];

const hasDate = line => DATE_LOCATION_KEYS.some(key => line[key]);
const isOverlapping = (first, second) => getOverlapFraction(first, second) >= MIN_OVERLAP_FRACTION;

export const getLineBox = line => line.box ?? { ...line.rect, rotationDeg: 0 };

function createLine(box, properties) {
  return {
    kind: 'signature',
    rect: getBoxBounds(box),
    box: pickBox(box),
    dateRect: null,
    dateFieldName: null,
    label: null,
    isForOtherParty: false,
    ...properties,
  };
}

/** Returns a line for each signature field's widget, with the field's isSigned. */
export function listFieldLines(pages, sources) {
  return Object.entries(sources).flatMap(([sourceId, { fields }]) =>
    fields
      .filter(field => field.type === 'signature')
      .flatMap(({ name, tooltip, isSigned, widgets }) =>
        widgets.flatMap((widget, widgetIndex) =>
          pages
            .filter(page => page.sourceId === sourceId && page.sourcePageIndex === widget.pageIndex)
            .map(page =>
              createLine(getWidgetBox(widget), {
                id: `${page.id}/${name}/${widgetIndex}`,
                pageId: page.id,
                label: tooltip || null,
                isSigned,
              }),
            ),
        ),
      ),
  );
}

/** Returns a line for each detected signature box, and each empty box that a template kept. */
export function listPlacementLines(placements) {
  return placements.flatMap(placement => {
    const { id, pageId, kind, fieldType, purpose, label } = placement;
    if (kind === 'detected' && (fieldType === 'signature' || purpose === 'initials')) {
      return createLine(placement, { id, pageId, label, kind: purpose ?? 'signature' });
    }
    if (placement.signatureId === null && placement.signerId === null) {
      return createLine(placement, { id, pageId, kind, emptyBoxId: id });
    }
    return [];
  });
}

/** Of overlapping lines, keeps the first and adds what only the others know. */
function mergeOverlappingLines(lines) {
  const mergedLines = [];
  for (const line of lines) {
    const match = mergedLines.find(({ rect }) => isOverlapping(rect, line.rect));
    if (match) {
      if (!hasDate(match)) {
        Object.assign(match, pick(line, DATE_LOCATION_KEYS));
        match.dateFormat ??= line.dateFormat;
      }
      match.printedRectsAbove ??= line.printedRectsAbove;
      match.label ??= line.label;
      match.emptyBoxId ??= line.emptyBoxId;
      match.isSigned ||= line.isSigned;
      match.isForOtherParty ||= line.isForOtherParty;
    } else {
      mergedLines.push({ ...line });
    }
  }
  return mergedLines;
}

/**
 * Returns each distinct line that the PDF has not had signed already, in reading order. A tax form's
 * map is complete, so a page that has taxLines gets no other line.
 */
export function mergeSignatureLines({ pages, taxLines, otherLines }) {
  const taxLinesById = keyBy(taxLines, 'id');
  const linesByPageId = groupBy([...taxLines, ...otherLines], 'pageId');
  const distinctLines = Object.values(linesByPageId).flatMap(pageLines => {
    const lines = mergeOverlappingLines(pageLines);
    const mappedLines = lines
      .filter(line => line.id in taxLinesById)
      .map(line => ({ ...line, isForOtherParty: taxLinesById[line.id].isForOtherParty }));
    return mappedLines.length > 0 ? mappedLines : lines;
  });
  return sortInReadingOrder(
    distinctLines.filter(line => !line.isSigned),
    pages,
    getLineBox,
  );
}

/** Returns the distance between the bottom edges of line and of bounds, in the line's own space. */
function getBottomEdgeDistance(line, bounds) {
  const lineBox = getLineBox(line);
  const { y, height } = transformRect(invertMatrix(getBoxToPageMatrix(lineBox)), bounds);
  return Math.abs(y + height - lineBox.height);
}

// A signature can overflow onto the line above, so the line nearest its bottom edge counts.
function findLineUnder(lines, bounds) {
  return minBy(
    lines.filter(({ rect }) => isOverlapping(rect, bounds)),
    line => getBottomEdgeDistance(line, bounds),
  );
}

/** Returns the signature, or the signer's box, that lies on each line, by line id. */
export function matchPlacementsToLines(lines, placements) {
  const linesByPageId = groupBy(lines, 'pageId');
  const placementsByLineId = {};
  for (const placement of placements.filter(({ pageId }) => pageId in linesByPageId)) {
    const { kind, pageId, signatureId, signerId } = placement;
    const canOccupyLine = SIGNATURE_KINDS.includes(kind) && Boolean(signatureId ?? signerId);
    const line = canOccupyLine && findLineUnder(linesByPageId[pageId], getBoxBounds(placement));
    if (line) {
      placementsByLineId[line.id] = placement;
    }
  }
  return placementsByLineId;
}
