// A stroke is a list of samples `{ x, y, timeMs, speed }`, in pad units from the pad's center.
// These functions are worklets, because the pad records strokes on the UI thread.
import { getDistance } from '../page-layout/distance';

const MIN_SAMPLE_DISTANCE = 3;
const MAX_MERGED_DISTANCE = 14;
const MAX_MERGED_TURN_RADIANS = 0.14;
// Touch events can arrive in bursts, which would read as a very high speed.
const MIN_SAMPLE_INTERVAL_MS = 4;
const SPEED_SMOOTHING = 0.3;

export function getHeading(from, to) {
  'worklet';
  return Math.atan2(to.y - from.y, to.x - from.x);
}

/** Returns the change of direction at points[index], from 0 to π radians. The ends have none. */
export function getTurnAngle(points, index) {
  'worklet';
  if (index <= 0 || index >= points.length - 1) {
    return 0;
  }
  const incoming = getHeading(points[index - 1], points[index]);
  const outgoing = getHeading(points[index], points[index + 1]);
  return Math.acos(Math.cos(outgoing - incoming));
}

/** Returns stroke extended to touch (`{ x, y, timeMs }`), without samples that add no shape. */
export function extendStroke(stroke, touch) {
  'worklet';
  if (stroke.length === 0) {
    return [{ ...touch, speed: 0 }];
  }
  const lastIndex = stroke.length - 1;
  const last = stroke[lastIndex];
  const distance = getDistance(last, touch);
  if (distance < MIN_SAMPLE_DISTANCE) {
    return stroke;
  }

  const touchSpeed = distance / Math.max(touch.timeMs - last.timeMs, MIN_SAMPLE_INTERVAL_MS);
  const speed = last.speed + SPEED_SMOOTHING * (touchSpeed - last.speed);
  const samples = stroke.concat({ ...touch, speed });
  const isLastRedundant =
    lastIndex > 0 &&
    getDistance(stroke[lastIndex - 1], touch) < MAX_MERGED_DISTANCE &&
    getTurnAngle(samples, lastIndex) < MAX_MERGED_TURN_RADIANS;
  return isLastRedundant ? samples.filter(sample => sample !== last) : samples;
}
