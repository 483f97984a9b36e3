import { fitSize } from '../page-layout/fit-size';
import { createPlacement } from './placements';
import { createBoxAround } from './signing-geometry';

const PAGE_FRACTION = 0.28;

/** Returns the box of a new stamp whose image has size: centered on point and upright on page. */
export function getStampBox(size, { page, point }) {
  const length = PAGE_FRACTION * Math.min(page.width, page.height);
  return createBoxAround(page, point, fitSize(size, { width: length, height: length }));
}

/** stamp is `{ id, size }`, and target is `{ page, point }`. */
export function createStampPlacement(stamp, target) {
  return createPlacement({
    kind: 'stamp',
    pageId: target.page.id,
    imageId: stamp.id,
    ...getStampBox(stamp.size, target),
  });
}
