// Finds straight edges with a Hough transform. A line is `{ angle, offset }`: the points where
// x·cos(angle) + y·sin(angle) = offset. Its normal, at angle radians, points to the brighter side.
import sumBy from 'lodash/sumBy';

// Gradients are differences of logarithms, so an edge is as strong in a shadow as in full light.
const LOG_LEVELS = Float32Array.from({ length: 256 }, (_, level) => Math.log(level + 24));
const MIN_GRADIENT = 0.018;
const HALF_WEIGHT_GRADIENT = 0.04;

const ANGLE_STEP = Math.PI / 120;
const SECTOR_STEP_COUNT = 37;
const VOTE_STEP_COUNT = 3;
const OFFSET_STEP_PIXELS = 2;
const MIN_VOTE_WEIGHT = 8;
const MAX_POINT_DISTANCE_PIXELS = 2.5;
const MAX_POINT_ANGLE = 0.35;

function getAngleDifference(first, second) {
  const difference = first - second;
  return difference - 2 * Math.PI * Math.round(difference / (2 * Math.PI));
}

/** Returns `{ x, y, angle, weight }` for each pixel where the gradient peaks. weight is below 1. */
export function findEdgePoints({ width, height, pixels }) {
  const getGradient = (index, stride) =>
    LOG_LEVELS[pixels[index + stride]] - LOG_LEVELS[pixels[index - stride]];
  const points = [];
  for (let y = 2; y < height - 2; y++) {
    for (let x = 2; x < width - 2; x++) {
      const index = y * width + x;
      const gradientX = getGradient(index, 1);
      const gradientY = getGradient(index, width);
      if (gradientX * gradientX + gradientY * gradientY < MIN_GRADIENT * MIN_GRADIENT) {
        continue;
      }
      const stride = Math.abs(gradientX) > Math.abs(gradientY) ? 1 : width;
      const gradient = getGradient(index, stride);
      const isPeak =
        getGradient(index - stride, stride) / gradient < 1 &&
        getGradient(index + stride, stride) / gradient <= 1;
      if (isPeak) {
        const magnitude = Math.hypot(gradientX, gradientY);
        const weight = magnitude / (magnitude + HALF_WEIGHT_GRADIENT);
        points.push({ x: x + 0.5, y: y + 0.5, angle: Math.atan2(gradientY, gradientX), weight });
      }
    }
  }
  return points;
}

function createAccumulator(sectorAngle, maxOffset) {
  const angles = Array.from(
    { length: 2 * SECTOR_STEP_COUNT + 1 },
    (_, row) => sectorAngle + (row - SECTOR_STEP_COUNT) * ANGLE_STEP,
  );
  const [cosines, sines] = [angles.map(Math.cos), angles.map(Math.sin)];
  const columnCount = Math.ceil((2 * maxOffset) / OFFSET_STEP_PIXELS) + 1;
  const votes = new Float32Array(angles.length * columnCount);

  function addVotes({ x, y, angle }, weight) {
    const centerRow =
      SECTOR_STEP_COUNT + Math.round(getAngleDifference(angle, sectorAngle) / ANGLE_STEP);
    const lastRow = Math.min(centerRow + VOTE_STEP_COUNT, angles.length - 1);
    for (let row = Math.max(centerRow - VOTE_STEP_COUNT, 0); row <= lastRow; row++) {
      const offset = x * cosines[row] + y * sines[row];
      votes[row * columnCount + Math.round((offset + maxOffset) / OFFSET_STEP_PIXELS)] += weight;
    }
  }

  function findStrongestLine() {
    let bestIndex = -1;
    let bestWeight = MIN_VOTE_WEIGHT;
    for (let index = 0, { length } = votes; index < length; index++) {
      if (votes[index] > bestWeight) {
        bestIndex = index;
        bestWeight = votes[index];
      }
    }
    if (bestIndex === -1) {
      return null;
    }
    return {
      angle: angles[Math.floor(bestIndex / columnCount)],
      offset: (bestIndex % columnCount) * OFFSET_STEP_PIXELS - maxOffset,
    };
  }

  return { addVotes, findStrongestLine };
}

function selectPointsOnLine(points, line) {
  const [cosine, sine] = [Math.cos(line.angle), Math.sin(line.angle)];
  return points.filter(
    ({ x, y, angle }) =>
      Math.abs(x * cosine + y * sine - line.offset) <= MAX_POINT_DISTANCE_PIXELS &&
      Math.abs(getAngleDifference(angle, line.angle)) <= MAX_POINT_ANGLE,
  );
}

/** Returns the least-squares line through the points that lie on line. */
function refineLine(line, allPoints) {
  const points = selectPointsOnLine(allPoints, line);
  const getMean = getValue =>
    sumBy(points, point => point.weight * getValue(point)) / sumBy(points, 'weight');
  const [meanX, meanY] = [getMean(point => point.x), getMean(point => point.y)];
  const [cosine, sine] = [Math.cos(line.angle), Math.sin(line.angle)];
  const getAlong = ({ x, y }) => (x - meanX) * sine - (y - meanY) * cosine;
  const getAcross = ({ x, y }) => (x - meanX) * cosine + (y - meanY) * sine;
  const slope =
    getMean(point => getAlong(point) * getAcross(point)) / getMean(point => getAlong(point) ** 2);
  const angle = line.angle + Math.atan(slope);
  return { angle, offset: meanX * Math.cos(angle) + meanY * Math.sin(angle) };
}

/**
 * Returns the strongest lines, at most maxLineCount, whose angle is within about 55° of
 * sectorAngle. Each has `points`, the edge points that lie on it.
 */
export function findEdgeLines(allPoints, { sectorAngle, maxOffset, maxLineCount }) {
  const points = allPoints.filter(
    ({ angle }) =>
      Math.abs(getAngleDifference(angle, sectorAngle)) < SECTOR_STEP_COUNT * ANGLE_STEP,
  );
  const { addVotes, findStrongestLine } = createAccumulator(sectorAngle, maxOffset);
  const votingPoints = new Set(points);
  points.forEach(point => addVotes(point, point.weight));

  const lines = [];
  while (lines.length < maxLineCount) {
    const coarseLine = findStrongestLine();
    if (!coarseLine) {
      break;
    }
    const line = refineLine(refineLine(coarseLine, points), points);
    const linePoints = selectPointsOnLine(points, line);
    lines.push({ ...line, points: linePoints });
    for (const point of [...linePoints, ...selectPointsOnLine(points, coarseLine)]) {
      if (votingPoints.delete(point)) {
        addVotes(point, -point.weight);
      }
    }
  }
  return lines;
}
