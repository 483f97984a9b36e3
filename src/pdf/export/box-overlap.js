import { getBoxBounds } from '../../page-layout/box-geometry';
import { intersectRects } from '../objects/rectangles';

/** Returns the overlap of box and rect (in page space), as a fraction of the largest possible. */
export function computeOverlapRatio(box, rect) {
  const bounds = getBoxBounds(box);
  const overlap = intersectRects(rect, bounds);
  const maxArea = Math.min(rect.width, bounds.width) * Math.min(rect.height, bounds.height);
  return overlap ? (overlap.width * overlap.height) / maxArea : 0;
}
