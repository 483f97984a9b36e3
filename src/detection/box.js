// A box is `{ left, top, right, bottom }`. In pixels, right and bottom are exclusive.

const MIN_OVERLAP_RATIO = 0.4;

export const getWidth = box => box.right - box.left;
export const getHeight = box => box.bottom - box.top;
const getArea = box => getWidth(box) * getHeight(box);

/** A negative result is the horizontal gap between the boxes. */
export function getOverlapWidth(first, second) {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

/** A negative result is the vertical gap between the boxes. */
export function getOverlapHeight(first, second) {
  return Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
}

function getOverlapArea(first, second) {
  const height = getOverlapHeight(first, second);
  return height > 0 ? height * Math.max(0, getOverlapWidth(first, second)) : 0;
}

/** Returns whether the boxes share a substantial part of the smaller one. */
export function areOverlapping(first, second) {
  const area = getOverlapArea(first, second);
  return area > 0 && area > MIN_OVERLAP_RATIO * Math.min(getArea(first), getArea(second));
}

export function toBox({ x, y, width, height }) {
  return { left: x, top: y, right: x + width, bottom: y + height };
}

export function toRect(box) {
  return { x: box.left, y: box.top, width: getWidth(box), height: getHeight(box) };
}
