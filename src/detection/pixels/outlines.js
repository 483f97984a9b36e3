// Finds small closed outlines with nothing inside: squares and circles.
import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import { getHeight, getWidth } from '../box';

const MIN_HOLE_PIXELS = 5;
const MIN_ROUND_HOLE_PIXELS = 7;
const MAX_HOLE_PIXELS = 32;
const MAX_ASPECT_RATIO = 1.55;
const MAX_ROUGHNESS_PIXELS = 2;
const CORNER_SIZE_RATIO = 1 / 8;
const ROUNDNESS_TOLERANCE_RATIO = 1 / 3;
const MAX_ROUND_ASPECT_RATIO = 1.2;
const MIN_CORNER_DARKNESS_RATIO = 0.45;
const LETTER_SPACING_PIXELS = 3;
// More than this are a pattern, such as graph paper.
const MAX_OUTLINE_COUNT = 800;

/** Counts the consecutive pixels of value from (x, y) in a direction, up to just over a hole's size. */
function countPixels({ width, ink }, value, x, y, stepX, stepY) {
  const step = stepY * width + stepX;
  let count = 0;
  for (let index = y * width + x; count <= MAX_HOLE_PIXELS && ink[index] === value; index += step) {
    count++;
  }
  return count;
}

const getMiddle = (start, end) => Math.floor((start + end - 1) / 2);

/** Returns the paper between left and right as a box, if row y passes through its middle. */
function findHole(mask, left, right, y) {
  const x = getMiddle(left, right);
  const countAbove = countPixels(mask, 0, x, y - 1, 0, -1);
  const aspectRatio = (2 * countAbove + 1.5) / (right - left);
  if (aspectRatio > MAX_ASPECT_RATIO || aspectRatio < 1 / MAX_ASPECT_RATIO) {
    return null;
  }
  const countBelow = countPixels(mask, 0, x, y + 1, 0, 1);
  const isCentered = countBelow === countAbove || countBelow === countAbove + 1;
  const hole = { left, top: y - countAbove, right, bottom: y + 1 + countBelow };
  return isCentered && getHeight(hole) >= MIN_HOLE_PIXELS ? hole : null;
}

/** Returns, for each pixel of each side of the hole's box, how far inside it the ink is. */
function measureInsets(mask, { left, top, right, bottom }) {
  const [x, y] = [getMiddle(left, right), getMiddle(top, bottom)];
  const [rows, columns] = [range(top, bottom), range(left, right)];
  return [
    rows.map(row => x + 1 - left - countPixels(mask, 0, x, row, -1, 0)),
    rows.map(row => right - x - countPixels(mask, 0, x, row, 1, 0)),
    columns.map(column => y + 1 - top - countPixels(mask, 0, column, y, 0, -1)),
    columns.map(column => bottom - y - countPixels(mask, 0, column, y, 0, 1)),
  ];
}

function isStraight(insets) {
  const cornerSize = Math.round(CORNER_SIZE_RATIO * insets.length);
  return insets
    .slice(cornerSize, -cornerSize)
    .every(inset => Math.abs(inset) <= Math.min(cornerSize, MAX_ROUGHNESS_PIXELS));
}

function isRound(insets) {
  const radius = insets.length / 2;
  return insets.every((inset, index) => {
    const distanceFromCenter = Math.hypot(index + 0.5 - radius, radius - inset);
    return Math.abs(distanceFromCenter - radius) <= ROUNDNESS_TOLERANCE_RATIO * radius;
  });
}

function getOuterBox(mask, { left, top, right, bottom }) {
  const [x, y] = [getMiddle(left, right), getMiddle(top, bottom)];
  // A side may touch other print, so the thinner of two opposite sides gives the stroke's width.
  const strokeX = Math.min(
    countPixels(mask, 1, left - 1, y, -1, 0),
    countPixels(mask, 1, right, y, 1, 0),
  );
  const strokeY = Math.min(
    countPixels(mask, 1, x, top - 1, 0, -1),
    countPixels(mask, 1, x, bottom, 0, 1),
  );
  return {
    left: left - strokeX,
    top: top - strokeY,
    right: right + strokeX,
    bottom: bottom + strokeY,
  };
}

/** Returns whether the stroke is still dark where the center lines of its sides meet. */
function hasCorners({ width, pixels, paperLevel }, hole, box) {
  const getDarkness = (x, y) => paperLevel - pixels[y * width + x];
  const [middleX, middleY] = [getMiddle(hole.left, hole.right), getMiddle(hole.top, hole.bottom)];
  const sideColumns = [range(box.left, hole.left), range(hole.right, box.right)].map(columns =>
    maxBy(columns, x => getDarkness(x, middleY)),
  );
  const sideRows = [range(box.top, hole.top), range(hole.bottom, box.bottom)].map(rows =>
    maxBy(rows, y => getDarkness(middleX, y)),
  );
  const isCorner = (x, y) =>
    getDarkness(x, y) >=
    MIN_CORNER_DARKNESS_RATIO * Math.min(getDarkness(x, middleY), getDarkness(middleX, y));
  return sideColumns.every(x => sideRows.every(y => isCorner(x, y)));
}

/** Counts the sides, of left and right, on which the next print is farther than a next letter is. */
function countFreeSides(mask, box) {
  const rows = range(box.top + 1, box.bottom - 1);
  const isFree = (x, stepX) =>
    rows.every(y => countPixels(mask, 0, x, y, stepX, 0) >= LETTER_SPACING_PIXELS);
  return [isFree(box.left - 2, -1), isFree(box.right + 1, 1)].filter(Boolean).length;
}

/** The letters O and D have holes too, but they are upright, curved and close to other letters. */
function isLetter(mask, hole, box) {
  const [width, height] = [getWidth(hole), getHeight(hole)];
  if (getWidth(box) > 2 * width || getHeight(box) > 2 * height) {
    return true;
  }
  if (hasCorners(mask, hole, box)) {
    return width < MIN_ROUND_HOLE_PIXELS && countFreeSides(mask, box) === 0;
  }
  return (
    width < MIN_ROUND_HOLE_PIXELS ||
    height > MAX_ROUND_ASPECT_RATIO * width ||
    countFreeSides(mask, box) < 2
  );
}

function findOutline(mask, hole) {
  const sides = measureInsets(mask, hole);
  const box = (sides.every(isStraight) || sides.every(isRound)) && getOuterBox(mask, hole);
  return box && !isLetter(mask, hole, box) ? box : null;
}

/** Returns the outer boxes of the mask's outlines, from top to bottom. One may be listed twice. */
export async function findOutlines(mask, task) {
  const outlines = [];
  await task.forEach(mask.runsByRow, (runs, y) => {
    for (let index = 1; index < runs.length; index++) {
      const left = runs[index - 1].right;
      const right = runs[index].left;
      if (right - left >= MIN_HOLE_PIXELS && right - left <= MAX_HOLE_PIXELS) {
        const hole = findHole(mask, left, right, y);
        const outline = hole && findOutline(mask, hole);
        if (outline) {
          outlines.push(outline);
        }
      }
    }
  });
  return outlines.length <= MAX_OUTLINE_COUNT ? outlines : [];
}
