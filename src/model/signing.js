import { getBoxBounds } from '../page-layout/box-geometry';
import { getPage } from './pages';
import { addPlacements, addSignature, createPlacement, removePlacements } from './placements';
import { getLineBox } from './signature-lines';
import { dateLine } from './signing-dates';
import {
  computeNaturalSize,
  createBoxAround,
  DEFAULT_BOX_SIZES,
  fitSignatureToLine,
  measureClearance,
} from './signing-geometry';

/** Returns `{ line, page, fields }`. sources maps each source id to `{ fields }`. */
export function getLineContext(draft, line, sources) {
  const page = getPage(draft, line.pageId);
  return { line, page, fields: sources[page.sourceId]?.fields ?? [] };
}

/** Returns line's box with its `clearance` from the fields, entries and print above it. */
export function getSigningBox(draft, { line, page, fields }) {
  const widgetRects = fields
    .flatMap(field => field.widgets)
    .filter(widget => widget.pageIndex === page.sourcePageIndex)
    .map(widget => widget.rect);
  const entryRects = draft.placements.filter(({ pageId }) => pageId === page.id).map(getBoxBounds);
  const box = getLineBox(line);
  const occupiedRects = [...widgetRects, ...entryRects, ...(line.printedRectsAbove ?? [])];
  return { ...box, clearance: measureClearance(box, occupiedRects) };
}

function createSignaturePlacement({ id, kind, color }, page, box) {
  return createPlacement({ pageId: page.id, kind, color, signatureId: id, ...box });
}

/** Signs and dates each of lines. Returns `{ draft, placements, isDated }`. */
export function signLines(draft, { signature, lines, sources, dateContext }) {
  const contexts = lines.map(line => getLineContext(draft, line, sources));
  const datedDraft = contexts.reduce(
    (nextDraft, context) => dateLine(nextDraft, { ...context, dateContext }),
    draft,
  );
  const placements = contexts.map(context => {
    const box = fitSignatureToLine(signature, getSigningBox(draft, context), context.page);
    return createSignaturePlacement(signature, context.page, box);
  });
  const emptyBoxIds = new Set(lines.map(line => line.emptyBoxId));
  const clearedDraft = removePlacements(datedDraft, ({ id }) => emptyBoxIds.has(id));
  return {
    draft: addPlacements(addSignature(clearedDraft, signature), placements),
    placements,
    isDated: datedDraft !== draft,
  };
}

/** Centers signature on point, in page's space. Returns what signLines returns. */
export function signAtPoint(draft, { signature, page, point }) {
  const size = computeNaturalSize(signature, DEFAULT_BOX_SIZES[signature.kind]);
  const placements = [
    createSignaturePlacement(signature, page, createBoxAround(page, point, size)),
  ];
  return {
    draft: addPlacements(addSignature(draft, signature), placements),
    placements,
    isDated: false,
  };
}
