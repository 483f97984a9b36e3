// A box is `{ x, y, width, height, rotationDeg }`: see getBoxToPageMatrix.
import { invertMatrix, transformPoint, transformRect } from './matrix';
import { getBoxToPageMatrix } from './page-geometry';

/** Like lodash's clamp, which worklets cannot call. min wins if the bounds cross. */
export function clampValue(value, min, max) {
  'worklet';
  return Math.max(min, Math.min(max, value));
}

/** Returns the equivalent angle from 0 up to 360. */
export function normalizeDegrees(degrees) {
  'worklet';
  return ((degrees % 360) + 360) % 360;
}

export function getCenter({ x, y, width, height }) {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

export function centerBox({ width, height, rotationDeg }, center) {
  'worklet';
  return { x: center.x - width / 2, y: center.y - height / 2, width, height, rotationDeg };
}

/** Returns the unrotated rectangle that encloses box. */
export function getBoxBounds(box) {
  'worklet';
  const { width, height } = box;
  return transformRect(getBoxToPageMatrix(box), { x: 0, y: 0, width, height });
}

/** Returns 0 for a point inside box. */
export function getDistanceToBox(box, point) {
  const { x, y } = transformPoint(invertMatrix(getBoxToPageMatrix(box)), point);
  return Math.hypot(x - clampValue(x, 0, box.width), y - clampValue(y, 0, box.height));
}

/** Changes the size of box and keeps its own top left corner where it is on the page. */
export function resizeBox(box, { width, height }) {
  'worklet';
  const center = transformPoint(getBoxToPageMatrix(box), { x: width / 2, y: height / 2 });
  return centerBox({ width, height, rotationDeg: box.rotationDeg }, center);
}

/** Moves box by the least distance that puts it on page. */
export function keepBoxOnPage(box, page) {
  'worklet';
  const { x, y, width, height } = getBoxBounds(box);
  return centerBox(box, {
    x: clampValue(x, 0, page.width - width) + width / 2,
    y: clampValue(y, 0, page.height - height) + height / 2,
  });
}

export function isBoxOnPage(box, page) {
  const { x, y } = keepBoxOnPage(box, page);
  return Math.hypot(x - box.x, y - box.y) < 1;
}
