// A quad is four `{ x, y }` corners in pixels, clockwise from the top left.
import { clampValue } from '../page-layout/box-geometry';
import { getDistance } from '../page-layout/distance';

const MIN_TURN_SINE = 0.2;
const MIN_SIDE_FRACTION = 0.06;

export function createRectQuad({ width, height }) {
  return [
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: width, y: height },
    { x: 0, y: height },
  ];
}

/** Maps quad from an image of fromSize to the same image at toSize. */
export function scaleQuad(quad, fromSize, toSize) {
  return quad.map(({ x, y }) => ({
    x: (x * toSize.width) / fromSize.width,
    y: (y * toSize.height) / fromSize.height,
  }));
}

/** Reorders the corners so that the cropped image turns clockwise by rotation, a multiple of 90. */
export function rotateQuad(quad, rotation) {
  return quad.map((_, index) => quad.at(index - rotation / 90));
}

export function getBoundingRect(points) {
  const xs = points.map(point => point.x);
  const ys = points.map(point => point.y);
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/** Returns whether quad turns clockwise at every corner and has no side under minSideLength. */
export function isConvexQuad(quad, minSideLength) {
  'worklet';
  return quad.every((start, index) => {
    const corner = quad[(index + 1) % 4];
    const end = quad[(index + 2) % 4];
    const sideLength = getDistance(start, corner);
    const crossProduct =
      (corner.x - start.x) * (end.y - corner.y) - (corner.y - start.y) * (end.x - corner.x);
    return (
      sideLength >= minSideLength &&
      crossProduct >= MIN_TURN_SINE * sideLength * getDistance(corner, end)
    );
  });
}

/** Moves a corner as near to point as bounds allows. A move that would fold quad changes nothing. */
export function moveCorner(quad, { index, point, bounds }) {
  'worklet';
  const movedCorner = {
    x: clampValue(point.x, bounds.x, bounds.x + bounds.width),
    y: clampValue(point.y, bounds.y, bounds.y + bounds.height),
  };
  const movedQuad = quad.map((corner, cornerIndex) =>
    cornerIndex === index ? movedCorner : corner,
  );
  const minSideLength = MIN_SIDE_FRACTION * Math.min(bounds.width, bounds.height);
  return isConvexQuad(movedQuad, minSideLength) ? movedQuad : quad;
}
