import { getCenter } from '../../page-layout/box-geometry';
import { transformPoint } from '../../page-layout/matrix';
import { getDisplaySize, getPageToDisplayMatrix } from '../../page-layout/page-geometry';

/** Says in words where the center of box is on page, as the user sees it. */
export function describePosition(t, page, box) {
  const { x, y } = transformPoint(getPageToDisplayMatrix(page), getCenter(box));
  const { width, height } = getDisplaySize(page);
  return t('editor.fields.position', {
    left: Math.round((100 * x) / width),
    top: Math.round((100 * y) / height),
  });
}
