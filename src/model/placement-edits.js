import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import {
  centerBox,
  getBoxBounds,
  getCenter,
  keepBoxOnPage,
  normalizeDegrees,
  resizeBox,
} from '../page-layout/box-geometry';
import { createRotation, invertMatrix, transformPoint } from '../page-layout/matrix';
import { getDisplaySize, getPageToDisplayMatrix } from '../page-layout/page-geometry';
import { measurePlacedText } from '../page-layout/placed-text-layout';
import { limitScaleFactor } from '../page-layout/placement-drag';
import { createId } from './create-id';
import { isTextKind } from './placement-tools';
import { addPlacements, findPlacement, removePlacements, updatePlacement } from './placements';

const DUPLICATE_OFFSET_POINTS = 14;

/** Gives placement the geometry of box. Text scales with the box's height. */
export function applyBox(placement, { x, y, width, height, rotationDeg }) {
  const resized = { ...placement, x, y, width, height, rotationDeg };
  const fontSize = placement.fontSize * (height / placement.height);
  return isTextKind(placement.kind) ? { ...resized, fontSize } : resized;
}

/** Replaces the text of a 'text' or 'date' placement, whose first character stays where it is. */
export function applyText(placement, content) {
  const box = resizeBox(placement, measurePlacedText(content, placement.fontSize));
  return { ...placement, ...box, content };
}

/** Text grows from its start and the rest about their centers. A line changes only its weight. */
export function scalePlacement(placement, page, requestedFactor) {
  const isLine = placement.kind === 'line';
  const factor = limitScaleFactor(
    isLine ? { ...placement, width: 0 } : placement,
    page,
    requestedFactor,
  );
  const size = {
    width: placement.width * (isLine ? 1 : factor),
    height: placement.height * factor,
  };
  const box = isTextKind(placement.kind)
    ? resizeBox(placement, size)
    : centerBox({ ...placement, ...size }, getCenter(placement));
  return applyBox(placement, keepBoxOnPage(box, page));
}

/** offset is `{ x, y }` in points, as the user sees page. */
export function movePlacement(placement, page, offset) {
  const { x, y } = transformPoint(createRotation(-page.rotation), offset);
  const box = { ...placement, x: placement.x + x, y: placement.y + y };
  return applyBox(placement, keepBoxOnPage(box, page));
}

export function rotatePlacement(placement, page, degrees) {
  const rotationDeg = normalizeDegrees(placement.rotationDeg + degrees);
  return applyBox(placement, keepBoxOnPage({ ...placement, rotationDeg }, page));
}

export function duplicatePlacement(placement, page) {
  const offset = { x: DUPLICATE_OFFSET_POINTS, y: DUPLICATE_OFFSET_POINTS };
  return { ...movePlacement(placement, page, offset), id: createId() };
}

function shrinkBoxToPage(box, page) {
  const { width, height } = getBoxBounds(box);
  const factor = Math.min(1, page.width / width, page.height / height);
  return { ...box, width: box.width * factor, height: box.height * factor };
}

/** Returns a copy at the same relative position on targetPage, as the user sees both pages. */
function copyToPage(placement, page, targetPage) {
  const [size, targetSize] = [page, targetPage].map(getDisplaySize);
  const { x, y } = transformPoint(getPageToDisplayMatrix(page), getCenter(placement));
  const center = transformPoint(invertMatrix(getPageToDisplayMatrix(targetPage)), {
    x: x * (targetSize.width / size.width),
    y: y * (targetSize.height / size.height),
  });
  const rotationDeg = normalizeDegrees(placement.rotationDeg + page.rotation - targetPage.rotation);
  const fittedBox = shrinkBoxToPage({ ...placement, rotationDeg }, targetPage);
  const box = keepBoxOnPage(centerBox(fittedBox, center), targetPage);
  return { ...applyBox(placement, box), id: createId(), pageId: targetPage.id };
}

function isSameItem(first, second) {
  const isAtSamePoint = Math.hypot(first.x - second.x, first.y - second.y) < 1;
  return isAtSamePoint && isEqual(first, { ...second, id: first.id, x: first.x, y: first.y });
}

/** Returns a copy of placement for each page of draft that does not have one already. */
export function listRepeatedPlacements(draft, placement) {
  const page = draft.pages.find(({ id }) => id === placement.pageId);
  const placementsByPageId = groupBy(draft.placements, 'pageId');
  return draft.pages
    .filter(targetPage => targetPage !== page)
    .map(targetPage => copyToPage(placement, page, targetPage))
    .filter(copy => !placementsByPageId[copy.pageId]?.some(other => isSameItem(copy, other)));
}

/** A text placement is in the draft only while it has text, so an abandoned one leaves no trace. */
export function writePlacedText(draft, placement, content) {
  const stored = findPlacement(draft, placement.id);
  if (content.trim() === '') {
    return stored ? removePlacements(draft, candidate => candidate === stored) : draft;
  }
  return stored
    ? updatePlacement(draft, stored.id, applyText(stored, content))
    : addPlacements(draft, [applyText(placement, content)]);
}
