// A matrix is [a, b, c, d, e, f], as in PDF: it maps (x, y) to (a·x + c·y + e, b·x + d·y + f).

export function createTranslation(x, y) {
  'worklet';
  return [1, 0, 0, 1, x, y];
}

/** Rotates about the origin: clockwise where y points down. */
export function createRotation(degrees) {
  'worklet';
  const radians = (degrees * Math.PI) / 180;
  return [Math.cos(radians), Math.sin(radians), -Math.sin(radians), Math.cos(radians), 0, 0];
}

/** Returns the matrix that applies each of matrices in the order given. */
export function composeMatrices(...matrices) {
  'worklet';
  return matrices.reduce((first, second) => [
    first[0] * second[0] + first[1] * second[2],
    first[0] * second[1] + first[1] * second[3],
    first[2] * second[0] + first[3] * second[2],
    first[2] * second[1] + first[3] * second[3],
    first[4] * second[0] + first[5] * second[2] + second[4],
    first[4] * second[1] + first[5] * second[3] + second[5],
  ]);
}

export function invertMatrix([a, b, c, d, e, f]) {
  'worklet';
  const determinant = a * d - b * c;
  return [d, -b, -c, a, c * f - d * e, b * e - a * f].map(value => value / determinant);
}

export function transformPoint(matrix, { x, y }) {
  'worklet';
  return {
    x: matrix[0] * x + matrix[2] * y + matrix[4],
    y: matrix[1] * x + matrix[3] * y + matrix[5],
  };
}

/** Returns the bounding rectangle of the transformed rectangle. */
export function transformRect(matrix, { x, y, width, height }) {
  'worklet';
  const center = transformPoint(matrix, { x: x + width / 2, y: y + height / 2 });
  const boundsWidth = Math.abs(matrix[0]) * width + Math.abs(matrix[2]) * height;
  const boundsHeight = Math.abs(matrix[1]) * width + Math.abs(matrix[3]) * height;
  return {
    x: center.x - boundsWidth / 2,
    y: center.y - boundsHeight / 2,
    width: boundsWidth,
    height: boundsHeight,
  };
}
