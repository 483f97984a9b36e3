// Chooses the four straight edges that best enclose a sheet of paper. Lines: edge-lines.js.
import clamp from 'lodash/clamp';
import sum from 'lodash/sum';
import { findEdgeLines, findEdgePoints } from './edge-lines';
import {
  estimateHiddenSide,
  getCorners,
  getOffset,
  getPosition,
  intersectLines,
} from './paper-sides';
import { createRectQuad, isConvexQuad } from './quad';

// The normals of the top, right, bottom and left sides. They point into the paper.
const SIDE_ANGLES = [Math.PI / 2, Math.PI, -Math.PI / 2, 0];
const LINES_PER_SIDE = 6;

const MIN_SIDE_FRACTION = 0.2;
const MAX_OVERHANG_FRACTION = 0.25;
const MAX_ESTIMATED_OVERHANG_FRACTION = 0.5;
const MIN_SIDE_WEIGHT = 0.25;
const SIDE_COST_PER_PIXEL = 0.2;
const OVERRUN_START_PIXELS = 4;
const OVERRUN_END_PIXELS = 24;
const OVERRUN_COST = 4;
const CORNER_LENGTH_PIXELS = 40;
const MIN_CORNER_WEIGHT = 22;
const CORNER_GAP_COST = 8;
const FRAME_MEASUREMENT = { score: -20, startWeight: 0, endWeight: 0 };
// Keeps the desk out of the crop where an edge is blurred or slightly curved.
const INSET_PIXELS = 1;

/** Returns `[start, end]`: the positions between which line is inside the frame. */
function getVisibleRange(line, frameSides) {
  const positions = frameSides.map(side => getPosition(line.angle, intersectLines(line, side)));
  const getSine = index => Math.sin(line.angle - frameSides[index].angle);
  return [
    Math.max(...positions.filter((_, index) => getSine(index) > 0)),
    Math.min(...positions.filter((_, index) => getSine(index) < 0)),
  ];
}

/** Adds sumWeights(start, end): the weight of the line's edge points between two positions. */
function createEdgeSide(line, frameSides, maxPosition) {
  const sums = new Float32Array(2 * maxPosition + 1);
  const getIndex = position => maxPosition + clamp(Math.round(position), -maxPosition, maxPosition);
  for (const point of line.points) {
    sums[getIndex(getPosition(line.angle, point))] = point.weight;
  }
  for (let index = 1; index < sums.length; index++) {
    sums[index] += sums[index - 1];
  }
  return {
    ...line,
    visibleRange: getVisibleRange(line, frameSides),
    sumWeights: (start, end) => sums[getIndex(end)] - sums[getIndex(start)],
  };
}

/** A paper's edge ends at its corners. A shadow's edge or the grain of a desk runs past them. */
function scoreEdge(sumWeights, start, end) {
  const weight = sumWeights(start, end);
  if (weight <= MIN_SIDE_WEIGHT * (end - start)) {
    return -Infinity;
  }
  const overrunWeight =
    sumWeights(start - OVERRUN_END_PIXELS, start - OVERRUN_START_PIXELS) +
    sumWeights(end + OVERRUN_START_PIXELS, end + OVERRUN_END_PIXELS);
  return weight - SIDE_COST_PER_PIXEL * (end - start) - OVERRUN_COST * overrunWeight;
}

/** Returns the side's score, and the weights of its edge points next to each of its corners. */
function measureSide({ angle, isFrame, visibleRange, sumWeights }, startCorner, endCorner) {
  if (isFrame) {
    return FRAME_MEASUREMENT;
  }
  const start = clamp(getPosition(angle, startCorner), ...visibleRange);
  const end = clamp(getPosition(angle, endCorner), ...visibleRange);
  return {
    score: scoreEdge(sumWeights, start, end),
    startWeight: sumWeights(start, start + CORNER_LENGTH_PIXELS),
    endWeight: sumWeights(end - CORNER_LENGTH_PIXELS, end),
  };
}

function isPlausibleQuad(corners, { width, height }, maxOverhangFraction) {
  const isNearFrame = ({ x, y }) =>
    Math.max(Math.abs(x / width - 0.5), Math.abs(y / height - 0.5)) <= 0.5 + maxOverhangFraction;
  return (
    corners.every(isNearFrame) && isConvexQuad(corners, MIN_SIDE_FRACTION * Math.min(width, height))
  );
}

function scoreSides(sides, image) {
  const corners = getCorners(sides);
  if (!isPlausibleQuad(corners, image, MAX_OVERHANG_FRACTION)) {
    return -Infinity;
  }
  const measurements = sides.map((side, index) =>
    measureSide(side, corners[index], corners[(index + 1) % 4]),
  );
  // An edge that neither adjacent side reaches belongs to some other object on the desk.
  const scores = measurements.map(({ score }, index) => {
    const cornerWeight =
      measurements.at(index - 1).endWeight + measurements[(index + 1) % 4].startWeight;
    return score - CORNER_GAP_COST * Math.max(0, MIN_CORNER_WEIGHT - cornerWeight);
  });
  return sum(scores);
}

/** Returns every choice of four sides in which the photo's frame stands in for at most one. */
function listSideCombinations(image) {
  const points = findEdgePoints(image);
  const diagonal = Math.ceil(Math.hypot(image.width, image.height));
  const frameSides = createRectQuad(image).map((corner, index) => ({
    angle: SIDE_ANGLES[index],
    offset: getOffset(SIDE_ANGLES[index], corner),
    isFrame: true,
  }));
  const candidatesBySide = frameSides.map(frameSide => [
    frameSide,
    ...findEdgeLines(points, {
      sectorAngle: frameSide.angle,
      maxOffset: diagonal,
      maxLineCount: LINES_PER_SIDE,
    }).map(line => createEdgeSide(line, frameSides, diagonal)),
  ]);
  return candidatesBySide
    .reduce(
      (combinations, candidates) =>
        combinations.flatMap(sides => candidates.map(side => [...sides, side])),
      [[]],
    )
    .filter(sides => sides.filter(side => side.isFrame).length <= 1);
}

/**
 * Returns the quad of a sheet that is brighter than its surroundings and shows at least three
 * edges, or null. Corners can lie outside the image. image is `{ width, height, pixels }`, with one
 * byte a pixel, about 300 pixels long, and with the print removed.
 */
export function findPaperQuad(image) {
  let best = { sides: null, score: 0 };
  for (const sides of listSideCombinations(image)) {
    const score = scoreSides(sides, image);
    if (score > best.score) {
      best = { sides, score };
    }
  }
  if (!best.sides) {
    return null;
  }
  const corners = getCorners(
    best.sides.map((side, index) =>
      side.isFrame
        ? estimateHiddenSide(best.sides, index, image)
        : { angle: side.angle, offset: side.offset + INSET_PIXELS },
    ),
  );
  // Sides that converge sharply put the estimate of a hidden side far outside the photo.
  return isPlausibleQuad(corners, image, MAX_ESTIMATED_OVERHANG_FRACTION)
    ? corners
    : getCorners(best.sides);
}
