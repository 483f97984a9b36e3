import { clampValue, getCenter } from './box-geometry';
import { clampCamera, clampScale } from './camera';
import { PAGE_MARGIN } from './document-layout';
import { transformRect } from './matrix';

// Screen points kept free around a revealed rectangle. Printed labels are above it or to its left.
const MARGINS = { left: 64, right: 24, top: 96, bottom: 96 };

/** Returns the screen position nearest to start at which length is inside the margins. */
function fitSpan(start, length, viewportLength, [startMargin, endMargin]) {
  'worklet';
  const freeLength = viewportLength - length;
  if (freeLength < 0) {
    return Math.min(startMargin, viewportLength / 4);
  }
  const marginRatio = Math.min(1, freeLength / (startMargin + endMargin));
  return clampValue(start, startMargin * marginRatio, freeLength - endMargin * marginRatio);
}

/**
 * Returns the camera that shows rect, which is in page space, with the least movement; without a
 * rect it shows the top of the page. scaleRange limits the screen points per page point.
 */
export function computeRevealCamera(camera, { frame, rect, scaleRange }, bounds) {
  'worklet';
  const { topInset } = bounds;
  if (!rect) {
    const y = frame.y - PAGE_MARGIN - topInset / camera.scale;
    return clampCamera({ x: camera.x, y, scale: camera.scale }, bounds);
  }
  const [minScale, maxScale] = scaleRange ?? [0, Infinity];
  const requestedScale = clampValue(camera.scale, minScale / frame.scale, maxScale / frame.scale);
  const scale = clampScale(requestedScale, bounds);

  const target = transformRect(frame.matrix, rect);
  const width = target.width * scale;
  const height = target.height * scale;
  const centerX = (getCenter(target).x - camera.x) * camera.scale;
  const clearHeight = bounds.height - topInset;
  const currentCenterY = (getCenter(target).y - camera.y) * camera.scale - topInset;
  const isInView = currentCenterY >= 0 && currentCenterY <= clearHeight;
  const centerY = isInView ? currentCenterY : clearHeight / 2;

  const left = fitSpan(centerX - width / 2, width, bounds.width, [MARGINS.left, MARGINS.right]);
  const top =
    topInset + fitSpan(centerY - height / 2, height, clearHeight, [MARGINS.top, MARGINS.bottom]);
  return clampCamera({ x: target.x - left / scale, y: target.y - top / scale, scale }, bounds);
}
