import { centerBox, keepBoxOnPage, normalizeDegrees } from '../page-layout/box-geometry';
import { fitSize } from '../page-layout/fit-size';
import { createPlacement } from './placements';

const PAGE_FRACTION = 0.28;

/** Returns the box of a new stamp whose image has size: centered on point and upright on page. */
export function getStampBox(size, { page, point }) {
  const length = PAGE_FRACTION * Math.min(page.width, page.height);
  const box = {
    ...fitSize(size, { width: length, height: length }),
    rotationDeg: normalizeDegrees(-page.rotation),
  };
  return keepBoxOnPage(centerBox(box, point), page);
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
