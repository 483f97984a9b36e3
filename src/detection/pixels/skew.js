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
const MAX_DRIFT_PIXELS = 0.5;
const MAX_STRETCH_PIXELS = 32;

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

/**
 * Rotates the bitmap about its center. At a small angle a stretch of a row comes from one source
 * row, and copying it whole is many times faster than interpolating. Uncovered corners stay as they are.
 */
export async function removeSkew(bitmap, skewDeg, task) {
  if (skewDeg === 0) {
    return bitmap;
  }
  const { width, height, pixels: sourcePixels } = bitmap;
  const [a, b, c, d, e, f] = getSkewMatrix(bitmap, skewDeg);
  const stretchLength = Math.ceil(Math.min(MAX_DRIFT_PIXELS / Math.abs(b), MAX_STRETCH_PIXELS));
  const pixels = new Uint8Array(sourcePixels);
  await task.forEach(range(height), y => {
    for (let x = 0; x < width; x += stretchLength) {
      const sourceX = Math.round(a * x + c * y + e);
      const sourceY = Math.round(b * (x + stretchLength / 2) + d * y + f);
      if (sourceX >= 0 && sourceY >= 0 && sourceY < height) {
        const start = sourceY * width + sourceX;
        const length = Math.min(stretchLength, width - x, width - sourceX);
        pixels.set(sourcePixels.subarray(start, start + length), y * width + x);
      }
    }
  });
  return { width, height, pixels };
}
