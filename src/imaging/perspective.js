// A homography is a row-major 3 × 3 matrix, as Skia takes it.

// The main camera of a phone is close to a 26 mm lens on a frame with a 43 mm diagonal.
const FOCAL_LENGTH_PER_DIAGONAL = 26 / 43;

/** Returns the assumed focal length, in pixels, of the camera that took a photo of this size. */
export function getFocalLength({ width, height }) {
  return FOCAL_LENGTH_PER_DIAGONAL * Math.hypot(width, height);
}

function getUnitSquareToQuadHomography([topLeft, topRight, bottomRight, bottomLeft]) {
  const subtract = (first, second) => ({ x: first.x - second.x, y: first.y - second.y });
  const cross = (first, second) => first.x * second.y - first.y * second.x;
  const rightSide = subtract(topRight, bottomRight);
  const bottomSide = subtract(bottomLeft, bottomRight);
  const skew = subtract(subtract(topLeft, bottomLeft), rightSide);
  const g = cross(skew, bottomSide) / cross(rightSide, bottomSide);
  const h = cross(rightSide, skew) / cross(rightSide, bottomSide);
  const getRow = axis => [
    topRight[axis] * (g + 1) - topLeft[axis],
    bottomLeft[axis] * (h + 1) - topLeft[axis],
    topLeft[axis],
  ];
  return [...getRow('x'), ...getRow('y'), g, h, 1];
}

/** Returns the homography that maps quad onto a width × height rectangle at the origin. */
export function getQuadToRectHomography(quad, { width, height }) {
  const [a, b, c, d, e, f, g, h] = getUnitSquareToQuadHomography(quad);
  const adjugateRows = [
    [e - f * h, c * h - b, b * f - c * e],
    [f * g - d, a - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ];
  const determinant = a * adjugateRows[0][0] + b * adjugateRows[1][0] + c * adjugateRows[2][0];
  return [width, height, 1].flatMap((scale, rowIndex) =>
    adjugateRows[rowIndex].map(value => (value * scale) / determinant),
  );
}

/**
 * Returns the width / height of the real rectangle that appears as quad in a photo of that size.
 * The lengths of the quad's sides would understate the dimension that slopes away from the camera.
 */
export function estimateAspectRatio(quad, { width, height }) {
  const centeredQuad = quad.map(({ x, y }) => ({ x: x - width / 2, y: y - height / 2 }));
  const [a, b, , d, e, , g, h] = getUnitSquareToQuadHomography(centeredQuad);
  const focalLength = getFocalLength({ width, height });
  return Math.hypot(a, d, g * focalLength) / Math.hypot(b, e, h * focalLength);
}
