/* eslint-disable no-bitwise -- `| 0` truncates without a call, which is slow without a JIT. */
import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { composeMatrices, createRotation, createTranslation } from '../../page-layout/matrix';

const MAX_SKEW_DEGREES = 5;
const MIN_SKEW_DEGREES = 0.05;
const COARSE_STEP_DEGREES = 0.25;
const FINE_STEP_DEGREES = 0.025;
const SAMPLE_STEP_PIXELS = 24;
const MIN_EDGE_CONTRAST = 40;

/** Returns points where the page gets darker downward: the top edges of rules and letters. */
function sampleEdgePoints({ width, height, pixels }) {
  const points = [];
  for (let x = 0; x < width; x += SAMPLE_STEP_PIXELS) {
    for (let y = 1; y < height; y++) {
      if (pixels[(y - 1) * width + x] - pixels[y * width + x] >= MIN_EDGE_CONTRAST) {
        points.push({ x, y });
      }
    }
  }
  return points;
}

/** Counts the pairs of points that share a line of the given slope. */
function countAlignedPairs(points, degrees, { width, height }) {
  const slope = Math.tan((degrees * Math.PI) / 180);
  const pointCounts = new Uint16Array(height + 2 * width);
  let pairCount = 0;
  for (let index = 0; index < points.length; index++) {
    const { x, y } = points[index];
    pairCount += pointCounts[(width + y - slope * x + 0.5) | 0]++;
  }
  return pairCount;
}

/** Returns the clockwise angle of the bitmap's lines of print, in degrees. */
export function estimateSkew(bitmap) {
  const points = sampleEdgePoints(bitmap);
  function findBestAngle(center, radius, step) {
    const offsets = sortBy(range(-radius, radius + step, step), Math.abs);
    return center + maxBy(offsets, offset => countAlignedPairs(points, center + offset, bitmap));
  }
  const coarseDegrees = findBestAngle(0, MAX_SKEW_DEGREES, COARSE_STEP_DEGREES);
  const degrees = findBestAngle(coarseDegrees, COARSE_STEP_DEGREES / 2, FINE_STEP_DEGREES);
  return Math.abs(degrees) < MIN_SKEW_DEGREES ? 0 : degrees;
}

/** Maps the pixels of removeSkew's result back to those of the skewed bitmap. */
export function getSkewMatrix({ width, height }, skewDeg) {
  return composeMatrices(
    createTranslation(-width / 2, -height / 2),
    createRotation(skewDeg),
    createTranslation(width / 2, height / 2),
  );
}

function interpolateRow({ width, height, pixels }, [a, b, c, d, e, f], y, outputPixels) {
  const [lastX, lastY] = [width - 1, height - 1];
  let [sourceX, sourceY] = [c * y + e, d * y + f];
  for (let index = y * width, end = index + width; index < end; index++) {
    if (sourceX >= 0 && sourceX < lastX && sourceY >= 0 && sourceY < lastY) {
      const upperIndex = (sourceY | 0) * width + (sourceX | 0);
      const upperLeft = pixels[upperIndex];
      const lowerLeft = pixels[upperIndex + width];
      const fractionX = sourceX - (sourceX | 0);
      const upper = upperLeft + (pixels[upperIndex + 1] - upperLeft) * fractionX;
      const lower = lowerLeft + (pixels[upperIndex + width + 1] - lowerLeft) * fractionX;
      outputPixels[index] = upper + (lower - upper) * (sourceY - (sourceY | 0));
    }
    sourceX += a;
    sourceY += b;
  }
}

/** Rotates the bitmap about its center. The corners that this uncovers keep their pixels. */
export async function removeSkew(bitmap, skewDeg, task) {
  if (skewDeg === 0) {
    return bitmap;
  }
  const matrix = getSkewMatrix(bitmap, skewDeg);
  const pixels = new Uint8Array(bitmap.pixels);
  await task.forEach(range(bitmap.height), y => interpolateRow(bitmap, matrix, y, pixels));
  return { ...bitmap, pixels };
}
