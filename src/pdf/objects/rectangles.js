// A rect is `{ x, y, width, height }`. In user space, x and y are its bottom left corner.
import { getNumbers, roundNumber } from './pdf-values';

/** Reads a PDF rectangle, whose corners may be in any order. */
export function getRect(dict, key) {
  const corners = getNumbers(dict, key);
  if (corners.length < 4) {
    return undefined;
  }
  return {
    x: Math.min(corners[0], corners[2]),
    y: Math.min(corners[1], corners[3]),
    width: Math.abs(corners[2] - corners[0]),
    height: Math.abs(corners[3] - corners[1]),
  };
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
