export function getDistance(from, to) {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
}
