// Lays out the controls around a selected item. Everything here is in screen points.
import { centerBox, clampValue, getBoxBounds, getCenter } from './box-geometry';
import { transformPoint } from './matrix';
import { getBoxToPageMatrix } from './page-geometry';

export const HANDLE_SIZE = 28;

/** Each handle's corner of the outline, as fractions of its size. */
export const HANDLE_CORNERS = {
  remove: { x: 0, y: 0 },
  rotate: { x: 1, y: 0 },
  edit: { x: 0, y: 1 },
  resize: { x: 1, y: 1 },
};

const OUTLINE_PADDING = 5;
const MIN_OUTLINE_SIZE = 36;
const HANDLE_OFFSET = 10;
const BAR_DISTANCE = 38;
const BAR_MARGIN = 4;

/** The outline is large enough to drag, however small the item is. */
export function getOutlineBox(screenBox) {
  'worklet';
  const width = Math.max(MIN_OUTLINE_SIZE, screenBox.width + 2 * OUTLINE_PADDING);
  const height = Math.max(MIN_OUTLINE_SIZE, screenBox.height + 2 * OUTLINE_PADDING);
  return centerBox({ width, height, rotationDeg: screenBox.rotationDeg }, getCenter(screenBox));
}

/** Keeps a handle in the viewport for as long as its item's center is. */
function clampHandlePosition(position, itemCenter, viewportStart, viewportEnd) {
  'worklet';
  const min = Math.min(viewportStart, itemCenter) + HANDLE_SIZE / 2;
  const max = Math.max(viewportEnd, itemCenter) - HANDLE_SIZE / 2;
  return clampValue(position, min, max);
}

/** A handle sits just outside its corner, and moves inward only to stay within reach. */
export function getHandleCenter(outline, corner, bounds) {
  'worklet';
  const { x, y } = transformPoint(getBoxToPageMatrix(outline), {
    x: corner.x * (outline.width + 2 * HANDLE_OFFSET) - HANDLE_OFFSET,
    y: corner.y * (outline.height + 2 * HANDLE_OFFSET) - HANDLE_OFFSET,
  });
  const center = getCenter(outline);
  return {
    x: clampHandlePosition(x, center.x, 0, bounds.width),
    y: clampHandlePosition(y, center.y, bounds.topInset, bounds.height),
  };
}

/** Returns the top left of the format bar: above the outline, or below when there is no room. */
export function getFormatBarPosition(outline, barSize, bounds) {
  'worklet';
  const { x, y, width, height } = getBoxBounds(outline);
  const aboveY = y - BAR_DISTANCE - barSize.height;
  const belowY = Math.min(y + height + BAR_DISTANCE, bounds.height - barSize.height - BAR_MARGIN);
  const maxX = bounds.width - barSize.width - BAR_MARGIN;
  return {
    x: clampValue(x + (width - barSize.width) / 2, BAR_MARGIN, maxX),
    y: aboveY >= bounds.topInset + BAR_MARGIN ? aboveY : belowY,
  };
}
