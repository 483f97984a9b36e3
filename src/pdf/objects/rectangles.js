// A rect is `{ x, y, width, height }`. In user space, x and y are its bottom left corner.
import { getNumbers, getValue } from './pdf-values';
import { roundNumber } from './round-number';

// The parser gives equal arrays one object, so a box that every page repeats is read once.
const rectsByArray = new WeakMap();

function convertCornersToRect([x1, y1, x2, y2]) {
  if (y2 === undefined) {
    return undefined;
  }
  return {
    x: Math.min(x1, x2),
    y: Math.min(y1, y2),
    width: Math.abs(x2 - x1),
    height: Math.abs(y2 - y1),
  };
}

/** Reads a PDF rectangle, whose corners may be in any order. */
export function getRect(dict, key) {
  const array = getValue(dict, key);
  if (array && !rectsByArray.has(array)) {
    rectsByArray.set(array, convertCornersToRect(getNumbers(dict, key)));
  }
  return rectsByArray.get(array);
}

export function toCorners({ x, y, width, height }) {
  return [x, y, x + width, y + height].map(roundNumber);
}

export function hasArea(rect) {
  return rect !== undefined && rect.width > 0 && rect.height > 0;
}

/** Returns the common part of two rects, or undefined if it has no area. */
export function intersectRects(first, second) {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : undefined;
}

export function insetRect({ x, y, width, height }, inset) {
  return { x: x + inset, y: y + inset, width: width - 2 * inset, height: height - 2 * inset };
}
