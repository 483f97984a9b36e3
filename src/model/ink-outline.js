// Turns strokes into filled outlines. The pad runs these worklets on the UI thread for each frame,
// and a saved signature comes from the same calls, so it is exactly what the pad showed.
import { getDistance } from '../page-layout/distance';
import {
  composeMatrices,
  createRotation,
  invertMatrix,
  transformPoint,
} from '../page-layout/matrix';
import { getHeading, getTurnAngle } from './ink-strokes';
import { INK_STYLES } from './ink-styles';

/** Path coordinates are integers, which keeps path data short. */
export const PATH_UNITS_PER_PAD_UNIT = 8;

const NIB_ANGLE_DEG = -40;
// In pad units per millisecond.
const FULL_THINNING_SPEED = 1.1;
const MIN_TAPER_FRACTION = 0.3;
const MAX_RADIUS_SLOPE = 0.14;
const MIN_CORNER_RADIANS = 1.9;
const MAX_SMOOTH_TURN_RADIANS = 0.5;
const ROUNDING_PASS_COUNT = 3;
const CAP_ANGLES = [-Math.PI / 4, 0, Math.PI / 4];

/** Returns `{ x, y, radius }` for each sample. */
function computeDiscs(stroke, style, width) {
  'worklet';
  const distances = [0];
  for (let index = 1; index < stroke.length; index++) {
    distances.push(distances[index - 1] + getDistance(stroke[index - 1], stroke[index]));
  }
  const length = distances[stroke.length - 1];
  // A dot or an accent would vanish if it were tapered.
  const isTapered = style.taperLength > 0 && stroke.length > 2 && length > style.taperLength;

  return stroke.map((sample, index) => {
    const heading = getHeading(stroke[index - 1] ?? sample, stroke[index + 1] ?? sample);
    const upwardFraction = (1 - Math.sin(heading)) / 2;
    const speedFraction = Math.min(1, sample.speed / FULL_THINNING_SPEED);
    const endDistance = Math.min(distances[index], length - distances[index]);
    const taper = isTapered ? Math.min(1, MIN_TAPER_FRACTION + endDistance / style.taperLength) : 1;
    const thinning =
      (1 - style.speedThinning * speedFraction) * (1 - style.upstrokeThinning * upwardFraction);
    return { x: sample.x, y: sample.y, radius: (width / 2) * style.widthFactor * thinning * taper };
  });
}

/** An outline whose radius changes abruptly folds over itself and leaves holes. */
function limitRadiusGrowth(discs) {
  'worklet';
  let previous = discs[0];
  return discs.map(disc => {
    const maxRadius = previous.radius + MAX_RADIUS_SLOPE * getDistance(previous, disc);
    previous = { x: disc.x, y: disc.y, radius: Math.min(disc.radius, maxRadius) };
    return previous;
  });
}

/** Each run gets round caps, which join the runs without a spike. */
function splitAtCorners(discs) {
  'worklet';
  const runs = [[]];
  discs.forEach((disc, index) => {
    runs[runs.length - 1].push(disc);
    if (getTurnAngle(discs, index) > MIN_CORNER_RADIANS) {
      runs.push([disc]);
    }
  });
  return runs;
}

/** Chaikin's corner cutting, applied only where a run turns too sharply to offset. */
function roundTurns(run) {
  'worklet';
  let discs = run;
  for (let pass = 0; pass < ROUNDING_PASS_COUNT; pass++) {
    discs = discs.flatMap((disc, index, allDiscs) =>
      getTurnAngle(allDiscs, index) <= MAX_SMOOTH_TURN_RADIANS
        ? disc
        : [allDiscs[index - 1], allDiscs[index + 1]].map(neighbor => ({
            x: 0.75 * disc.x + 0.25 * neighbor.x,
            y: 0.75 * disc.y + 0.25 * neighbor.y,
            radius: 0.75 * disc.radius + 0.25 * neighbor.radius,
          })),
    );
  }
  return discs;
}

function getEdgePoint({ x, y, radius }, angle) {
  'worklet';
  return { x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle) };
}

/** Returns the points of a run's left edge, end cap, right edge and start cap. */
function outlineRun(discs) {
  'worklet';
  const lastIndex = discs.length - 1;
  const headings = discs.map((disc, index) =>
    getHeading(discs[index - 1] ?? disc, discs[index + 1] ?? disc),
  );
  return [
    discs.map((disc, index) => getEdgePoint(disc, headings[index] - Math.PI / 2)),
    CAP_ANGLES.map(angle => getEdgePoint(discs[lastIndex], headings[lastIndex] + angle)),
    discs.map((disc, index) => getEdgePoint(disc, headings[index] + Math.PI / 2)).reverse(),
    CAP_ANGLES.map(angle => getEdgePoint(discs[0], headings[0] + Math.PI + angle)),
  ].flat();
}

/** Returns closed outlines, each a list of control points in pad units. */
export function outlineStrokes(strokes, { styleId, width }) {
  'worklet';
  const style = INK_STYLES[styleId];
  // An elliptical nib is a circle in its own space.
  const nibToPad = composeMatrices([1, 0, 0, style.nibAspect, 0, 0], createRotation(NIB_ANGLE_DEG));
  const padToNib = invertMatrix(nibToPad);
  return strokes
    .filter(stroke => stroke.length > 0)
    .map(stroke => computeDiscs(stroke, style, width))
    .map(discs => limitRadiusGrowth(limitRadiusGrowth(discs).reverse()))
    .flatMap(splitAtCorners)
    .map(run => {
      const discs = run.map(disc => ({ ...transformPoint(padToNib, disc), radius: disc.radius }));
      return outlineRun(roundTurns(discs)).map(point => transformPoint(nibToPad, point));
    });
}

/** Returns SVG path data in path units from origin: quadratic curves between edge midpoints. */
export function formatOutlines(outlines, origin) {
  'worklet';
  const formatPoint = (x, y) =>
    `${Math.round((x - origin.x) * PATH_UNITS_PER_PAD_UNIT)} ${Math.round((y - origin.y) * PATH_UNITS_PER_PAD_UNIT)}`;
  const formatMidpoint = (from, to) => formatPoint((from.x + to.x) / 2, (from.y + to.y) / 2);

  return outlines
    .map(points => {
      const curves = points.map((point, index) => {
        const nextPoint = points[(index + 1) % points.length];
        return `Q${formatPoint(point.x, point.y)} ${formatMidpoint(point, nextPoint)}`;
      });
      return `M${formatMidpoint(points[points.length - 1], points[0])}${curves.join('')}Z`;
    })
    .join('');
}
