// A camera is `{ x, y, scale }`: the point of document space at the viewport's top left, and the
// screen points per document unit. bounds is the viewport's `width` and `height` in screen points,
// with the `documentHeight` and the `topInset` and `bottomInset`, in screen points, that other views
// cover and scrolling can clear.
import { centerBox, clampValue, getCenter } from './box-geometry';
import { DOCUMENT_WIDTH } from './document-layout';
import { composeMatrices, invertMatrix, transformPoint, transformRect } from './matrix';

const MAX_ZOOM = 10;

/** Returns the camera's scale when pages are fitted to the viewport's width. */
export function getFittedScale(bounds) {
  'worklet';
  return bounds.width / DOCUMENT_WIDTH;
}

export function clampScale(scale, bounds) {
  'worklet';
  return clampValue(scale, getFittedScale(bounds), MAX_ZOOM * getFittedScale(bounds));
}

/** Returns the `[min, max]` of the camera's x and y at scale. */
export function getCameraLimits(scale, bounds) {
  'worklet';
  const minY = -bounds.topInset / scale;
  const maxY = bounds.documentHeight - (bounds.height - bounds.bottomInset) / scale;
  return {
    x: [0, Math.max(0, DOCUMENT_WIDTH - bounds.width / scale)],
    y: [minY, Math.max(minY, maxY)],
  };
}

export function clampCamera({ x, y, scale }, bounds) {
  'worklet';
  const limits = getCameraLimits(scale, bounds);
  return {
    x: clampValue(x, limits.x[0], limits.x[1]),
    y: clampValue(y, limits.y[0], limits.y[1]),
    scale,
  };
}

/** Returns camera for new bounds. One that showed the top of the first page still does. */
export function refitCamera({ x, y, scale }, bounds) {
  'worklet';
  return clampCamera({ x, y: y > 0 ? y : -bounds.topInset / scale, scale }, bounds);
}

export function getInitialCamera(bounds) {
  return refitCamera({ x: 0, y: 0, scale: getFittedScale(bounds) }, bounds);
}

export function toDocumentPoint({ x, y, scale }, screenPoint) {
  'worklet';
  return { x: x + screenPoint.x / scale, y: y + screenPoint.y / scale };
}

/** Changes the scale and keeps the document still under focalPoint, which is on the screen. */
export function zoomCamera(camera, { scale: requestedScale, focalPoint }, bounds) {
  'worklet';
  const scale = clampScale(requestedScale, bounds);
  const { x, y } = toDocumentPoint(camera, focalPoint);
  return clampCamera({ x: x - focalPoint.x / scale, y: y - focalPoint.y / scale, scale }, bounds);
}

/**
 * The large offsets of a long document cancel here, in double precision. Native views and Skia
 * hold 32-bit floats, so they receive only this result and never a document offset.
 */
export function getPageToScreenMatrix({ x, y, scale }, frame) {
  'worklet';
  return composeMatrices(frame.matrix, [scale, 0, 0, scale, -x * scale, -y * scale]);
}

/** Converts a box or rectangle on the frame's page to a box on the screen. */
export function getScreenBox(camera, frame, box) {
  'worklet';
  const scale = camera.scale * frame.scale;
  return centerBox(
    {
      width: box.width * scale,
      height: box.height * scale,
      rotationDeg: (box.rotationDeg ?? 0) + frame.page.rotation,
    },
    transformPoint(getPageToScreenMatrix(camera, frame), getCenter(box)),
  );
}

/** Returns the part of the frame's page that is in the viewport, in page space, or null. */
export function getVisiblePageRect(camera, frame, bounds) {
  const screenToPage = invertMatrix(getPageToScreenMatrix(camera, frame));
  const view = transformRect(screenToPage, { ...bounds, x: 0, y: 0 });
  const x = Math.max(0, view.x);
  const y = Math.max(0, view.y);
  const width = Math.min(frame.page.width, view.x + view.width) - x;
  const height = Math.min(frame.page.height, view.y + view.height) - y;
  return width >= 1 && height >= 1 ? { x, y, width, height } : null;
}
