// A signature line is `{ id, pageId, kind, rect, dateRect, dateFieldName, label, isForOtherParty }`.
// It can also have a box, if it is turned, and the emptyBoxId of the placement that it stands for.
import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import { getBoxBounds } from '../page-layout/box-geometry';
import { getWidgetBox } from '../page-layout/field-shapes';
import { SIGNATURE_KINDS } from './signatures';
import { getOverlapFraction, pickBox } from './signing-geometry';

const MIN_OVERLAP_FRACTION = 0.25;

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
      match.dateRect ??= line.dateRect;
      match.dateFieldName ??= line.dateFieldName;
      match.label ??= line.label;
      match.emptyBoxId ??= line.emptyBoxId;
      match.isSigned ||= line.isSigned;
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
  const taxLineIds = new Set(taxLines.map(line => line.id));
  const linesByPageId = groupBy([...taxLines, ...otherLines], 'pageId');
  return pages.flatMap(page => {
    const lines = mergeOverlappingLines(linesByPageId[page.id] ?? []);
    const mappedLines = lines.filter(line => taxLineIds.has(line.id));
    const pageLines = mappedLines.length > 0 ? mappedLines : lines;
    return sortBy(
      pageLines.filter(line => !line.isSigned),
      ['rect.y', 'rect.x'],
    );
  });
}

// A signature can overflow onto the line above, so the line nearest its bottom edge counts.
function findLineUnder(lines, bounds) {
  return minBy(
    lines.filter(({ rect }) => isOverlapping(rect, bounds)),
    ({ rect }) => Math.abs(rect.y + rect.height - (bounds.y + bounds.height)),
  );
}

/** Returns the signature, or the signer's box, that lies on each line, by line id. */
export function matchPlacementsToLines(lines, placements) {
  const linesByPageId = groupBy(lines, 'pageId');
  const placementsByLineId = {};
  for (const placement of placements) {
    const { kind, pageId, signatureId, signerId } = placement;
    const canOccupyLine = SIGNATURE_KINDS.includes(kind) && Boolean(signatureId ?? signerId);
    const line =
      canOccupyLine && findLineUnder(linesByPageId[pageId] ?? [], getBoxBounds(placement));
    if (line) {
      placementsByLineId[line.id] = placement;
    }
  }
  return placementsByLineId;
}
