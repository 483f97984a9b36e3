import minBy from 'lodash/minBy';
import { getDistanceToBox } from '../page-layout/box-geometry';

// In screen points. It brings a low box up to the size of a touch target.
const TAP_TOLERANCE = 15;

/** Returns the box nearest to a DocumentViewport tap, if it is near enough. Boxes have a pageId. */
export function findTappedBox(boxes, tap) {
  const getDistance = box => getDistanceToBox(box, tap) * tap.scale;
  return minBy(
    boxes.filter(box => box.pageId === tap.pageId && getDistance(box) <= TAP_TOLERANCE),
    getDistance,
  );
}
