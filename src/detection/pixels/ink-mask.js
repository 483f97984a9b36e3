// Separates print from paper. A pixel is ink if it is dark, or darker than its neighbors, so that
// faint rules and the edges of shaded cells count, and the uneven light of a photo does not.
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { removeSpecks } from './specks';

const NEIGHBOR_DISTANCE_PIXELS = 2;
const MIN_CONTRAST = 8;
const NOISE_CONTRAST_RATIO = 3;
const DARK_LEVEL_RATIO = 0.45;
const SAMPLE_COUNT = 1000;

function getPercentile(values, fraction) {
  return sortBy(values)[Math.floor(fraction * values.length)];
}

/** Returns the paper's gray level, and the typical difference between two nearby pixels. */
function measurePaper({ pixels }) {
  const [levels, differences] = [[], []];
  for (let sample = 0; sample < SAMPLE_COUNT; sample++) {
    const index = Math.floor((sample / SAMPLE_COUNT) * (pixels.length - NEIGHBOR_DISTANCE_PIXELS));
    levels.push(pixels[index]);
    differences.push(Math.abs(pixels[index] - pixels[index + NEIGHBOR_DISTANCE_PIXELS]));
  }
  return { paperLevel: getPercentile(levels, 0.75), noise: getPercentile(differences, 0.5) };
}

function markRow({ width, height, pixels, ink, transposedInk }, y, { contrast, darkLevel }) {
  const stepX = NEIGHBOR_DISTANCE_PIXELS;
  const stepY = NEIGHBOR_DISTANCE_PIXELS * width;
  const maxLevel = 255 - contrast;
  const rowStart = y * width;
  for (let index = rowStart + stepX, end = rowStart + width - stepX; index < end; index++) {
    const level = pixels[index];
    if (level < maxLevel) {
      const minNeighborSum = 2 * (level + contrast);
      if (
        level < darkLevel ||
        pixels[index - stepY] + pixels[index + stepY] >= minNeighborSum ||
        pixels[index - stepX] + pixels[index + stepX] >= minNeighborSum
      ) {
        ink[index] = 1;
        transposedInk[(index - rowStart) * height + y] = 1;
      }
    }
  }
}

function listRuns({ width, ink }, y) {
  const row = ink.subarray(y * width, (y + 1) * width);
  const runs = [];
  let left = row.indexOf(1);
  while (left !== -1) {
    const right = row.indexOf(0, left);
    runs.push({ left, right });
    left = row.indexOf(1, right);
  }
  return runs;
}

/**
 * Adds to a gray bitmap: paperLevel, noise, ink (1 or 0 a pixel, by rows), transposedInk (the same by
 * columns) and runsByRow (each row's `{ left, right }` stretches of ink).
 * The bitmap's edge is never ink.
 */
export async function createInkMask(bitmap, task) {
  const { paperLevel, noise } = measurePaper(bitmap);
  const thresholds = {
    contrast: MIN_CONTRAST + NOISE_CONTRAST_RATIO * noise,
    darkLevel: Math.round(DARK_LEVEL_RATIO * paperLevel),
  };
  const mask = {
    ...bitmap,
    paperLevel,
    noise,
    ink: new Uint8Array(bitmap.pixels.length),
    transposedInk: new Uint8Array(bitmap.pixels.length),
    runsByRow: Array(bitmap.height).fill([]),
  };
  const rows = range(NEIGHBOR_DISTANCE_PIXELS, bitmap.height - NEIGHBOR_DISTANCE_PIXELS, 1);
  await task.forEach(rows, y => {
    markRow(mask, y, thresholds);
    mask.runsByRow[y] = listRuns(mask, y);
  });
  await task.forEach(rows, y => removeSpecks(mask, y));
  return mask;
}

export function isInk({ width, ink }, x, y) {
  return ink[y * width + x] === 1;
}

/** Counts the consecutive paper pixels from (x, y) upward. */
export function countPaperAbove({ height, transposedInk }, x, y) {
  return y - transposedInk.subarray(x * height, x * height + y + 1).lastIndexOf(1);
}

/** Counts the consecutive ink pixels from (x, y) upward. */
export function countInkAbove({ height, transposedInk }, x, y) {
  return x * height + y - transposedInk.lastIndexOf(0, x * height + y);
}

/** Counts the consecutive ink pixels from (x, y) downward. */
export function countInkBelow({ height, transposedInk }, x, y) {
  return transposedInk.indexOf(0, x * height + y) - (x * height + y);
}

/** Returns the bounds of the ink inside box, or null if it has none. */
export function findInkBounds({ width, height, ink }, box) {
  const left = Math.max(0, box.left);
  const right = Math.max(left, Math.min(width, box.right));
  let bounds = null;
  for (let y = Math.max(0, box.top); y < Math.min(height, box.bottom); y++) {
    const row = ink.subarray(y * width + left, y * width + right);
    const firstIndex = row.indexOf(1);
    if (firstIndex !== -1) {
      bounds ??= { left: right, top: y, right: left };
      bounds.left = Math.min(bounds.left, left + firstIndex);
      bounds.right = Math.max(bounds.right, left + row.lastIndexOf(1) + 1);
      bounds.bottom = y + 1;
    }
  }
  return bounds;
}
