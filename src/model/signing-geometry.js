// Where a signature and its date go. A box is `{ x, y, width, height, rotationDeg }` in page space,
// and its bottom edge is the line that is signed.
import clamp from 'lodash/clamp';
import groupBy from 'lodash/groupBy';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import {
  centerBox,
  getBoxBounds,
  getCenter,
  keepBoxOnPage,
  normalizeDegrees,
} from '../page-layout/box-geometry';
import { invertMatrix, transformPoint, transformRect } from '../page-layout/matrix';
import {
  getBoxToPageMatrix,
  getDisplaySize,
  getPageToDisplayMatrix,
} from '../page-layout/page-geometry';
import { measurePlacedText } from '../page-layout/placed-text-layout';
import { DEFAULT_FONT_SIZE_POINTS } from './placements';

/** The size in points of a box that is not taken from a line. */
export const DEFAULT_BOX_SIZES = {
  signature: { width: 160, height: 32 },
  initials: { width: 46, height: 24 },
  date: { width: 76, height: 16 },
};

// Handwriting does not shrink into a low field: it overflows, as it would on paper.
const HEIGHT_RANGES_POINTS = { signature: [28, 40], initials: [18, 24] };
const HEIGHT_PER_BOX_HEIGHT = 1.5;
const WIDTH_RANGE_POINTS = [16, 190];
const SIDE_INSET_POINTS = 3;
const BASELINE_GAP_POINTS = 2;
// With less room above its line, a signature overflows rather than become illegible.
const MIN_CLEARANCE_POINTS = 16;
export const MAX_CLEARANCE_POINTS = HEIGHT_RANGES_POINTS.signature[1] + BASELINE_GAP_POINTS;

export const pickBox = box => pick(box, 'x', 'y', 'width', 'height', 'rotationDeg');

/** Returns the area that two rectangles share, as a fraction of the smaller one. */
export function getOverlapFraction(first, second) {
  const getOverlap = (start, length) =>
    Math.min(first[start] + first[length], second[start] + second[length]) -
    Math.max(first[start], second[start]);
  const area = Math.max(0, getOverlap('x', 'width')) * Math.max(0, getOverlap('y', 'height'));
  return area && area / Math.min(first.width * first.height, second.width * second.height);
}

/** Sorts items, which have a pageId, by page and then from the displayed top left of getBox(item). */
export function sortInReadingOrder(items, pages, getBox = item => item) {
  const itemsByPageId = groupBy(items, 'pageId');
  return pages.flatMap(page => {
    const pageItems = itemsByPageId[page.id] ?? [];
    if (pageItems.length < 2) {
      return pageItems;
    }
    const getRect = item => transformRect(getPageToDisplayMatrix(page), getBoxBounds(getBox(item)));
    return sortBy(pageItems, [item => getRect(item).y, item => getRect(item).x]);
  });
}

/** Returns a box of size around center, upright on the page as the user has rotated it. */
export function createBoxAround(page, center, size) {
  const rotationDeg = normalizeDegrees(-page.rotation);
  return keepBoxOnPage(centerBox({ ...size, rotationDeg }, center), page);
}

/** Returns the box that fills bounds when it turns by the quarter turn nearest to rotationDeg. */
export function createBoxFromBounds(bounds, rotationDeg) {
  const rotation = normalizeDegrees(Math.round(rotationDeg / 90) * 90);
  const size = getDisplaySize({ ...bounds, rotation });
  return centerBox({ ...size, rotationDeg: rotation }, getCenter(bounds));
}

/** Converts a rectangle in parentBox's own space to a box in page space. */
function createChildBox(parentBox, rect) {
  const center = transformPoint(getBoxToPageMatrix(parentBox), getCenter(rect));
  return centerBox({ ...rect, rotationDeg: parentBox.rotationDeg }, center);
}

/** Returns box with a height of at least minHeight and the same bottom edge. */
export function extendBoxUpward(box, minHeight) {
  const height = Math.max(box.height, minHeight);
  return createChildBox(box, { x: 0, y: box.height - height, width: box.width, height });
}

/** Returns the height in points that is free above lineBox's bottom edge, where a signature goes. */
export function measureClearance(lineBox, occupiedRects) {
  const pageToLine = invertMatrix(getBoxToPageMatrix(lineBox));
  const right = Math.min(lineBox.width - SIDE_INSET_POINTS, WIDTH_RANGE_POINTS[1]);
  const distances = occupiedRects
    .map(rect => transformRect(pageToLine, rect))
    .filter(
      rect => getCenter(rect).y < 0 && rect.x < right && rect.x + rect.width > SIDE_INSET_POINTS,
    )
    .map(rect => lineBox.height - rect.y - rect.height);
  return clamp(Math.min(...distances), MIN_CLEARANCE_POINTS, MAX_CLEARANCE_POINTS);
}

/**
 * Returns the size in points at which signature looks handwritten in a box of boxSize, within its
 * clearance (see measureClearance) if it has one.
 */
export function computeNaturalSize(signature, boxSize) {
  const height = clamp(
    boxSize.height * HEIGHT_PER_BOX_HEIGHT,
    ...HEIGHT_RANGES_POINTS[signature.kind],
  );
  const width = clamp(boxSize.width - 2 * SIDE_INSET_POINTS, ...WIDTH_RANGE_POINTS);
  const ascent = (boxSize.clearance ?? MAX_CLEARANCE_POINTS) - BASELINE_GAP_POINTS;
  const scale = Math.min(
    height / signature.height,
    width / signature.width,
    ascent / signature.baselineY,
  );
  return { width: signature.width * scale, height: signature.height * scale };
}

/** Returns the box of signature with its baseline on the bottom edge of lineBox. */
export function fitSignatureToLine(signature, lineBox, page) {
  const size = computeNaturalSize(signature, lineBox);
  const baselineY = (size.height * signature.baselineY) / signature.height;
  const x = signature.kind === 'initials' ? (lineBox.width - size.width) / 2 : SIDE_INSET_POINTS;
  const y = lineBox.height - BASELINE_GAP_POINTS - baselineY;
  return keepBoxOnPage(createChildBox(lineBox, { x, y, ...size }), page);
}

/** Returns the box and fontSize of text on the bottom edge of lineBox, shrunk to its width. */
export function fitTextToLine(text, lineBox) {
  const fontSize = Math.min(
    DEFAULT_FONT_SIZE_POINTS,
    lineBox.width / measurePlacedText(text, 1).width,
  );
  const size = measurePlacedText(text, fontSize);
  const x = Math.min(SIDE_INSET_POINTS, (lineBox.width - size.width) / 2);
  return { ...createChildBox(lineBox, { x, y: lineBox.height - size.height, ...size }), fontSize };
}
