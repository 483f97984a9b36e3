// Each compute function takes a drag, `{ placement, frame, startCamera, translation }`, where
// translation is the finger's movement in screen points, and a scene, `{ camera, frames, bounds }`,
// whose frames have snapping guides. It returns `{ frame, box, guides, snapKey }`. snapKey is ''
// while the item is free, and changes whenever it snaps to something else.
import {
  centerBox,
  clampValue,
  getBoxBounds,
  getCenter,
  keepBoxOnPage,
  normalizeDegrees,
  resizeBox,
} from './box-geometry';
import { getScreenBox, toDocumentPoint } from './camera';
import { findFrame, toPagePoint } from './document-layout';
import { createRotation, transformPoint } from './matrix';
import { getHandleCenter, getOutlineBox, HANDLE_CORNERS } from './selection-layout';
import { snapAngle, snapBox } from './snapping';

const MIN_SIZE_POINTS = 5;
const MAX_SNAP_DISTANCE_POINTS = 4;

// In screen points.
const SNAP_DISTANCE = 6;
const SCROLL_EDGE_SIZE = 64;
const MAX_SCROLL_SPEED = 700;

/** Limits factor so that placement stays legible and fits on page. */
export function limitScaleFactor(placement, page, factor) {
  'worklet';
  const { width, height } = getBoxBounds(placement);
  const minFactor = Math.min(1, MIN_SIZE_POINTS / (placement.fontSize ?? placement.height));
  return clampValue(factor, minFactor, Math.min(page.width / width, page.height / height));
}

function getDraggedCenter({ placement, frame, startCamera, translation }) {
  'worklet';
  const { x, y } = getCenter(getScreenBox(startCamera, frame, placement));
  return { x: x + translation.x, y: y + translation.y };
}

export function computeMove(drag, { camera, frames }) {
  'worklet';
  const { width, height, rotationDeg } = drag.placement;
  const point = toDocumentPoint(camera, getDraggedCenter(drag));
  const frame = findFrame(frames, point.y);
  const turnDegrees = drag.frame.page.rotation - frame.page.rotation;
  const freeBox = centerBox(
    { width, height, rotationDeg: normalizeDegrees(rotationDeg + turnDegrees) },
    toPagePoint(frame, point),
  );
  const tolerance = Math.min(
    MAX_SNAP_DISTANCE_POINTS,
    SNAP_DISTANCE / (camera.scale * frame.scale),
  );
  const { box, guides } = snapBox(freeBox, frame.guides, tolerance);
  const snapKey = guides.map(guide => guide.axis + guide.position).join();
  return { frame, box: keepBoxOnPage(box, frame.page), guides, snapKey };
}

function computeStretchedSize(placement, page, growth) {
  'worklet';
  const { kind, width, height } = placement;
  if (kind === 'line' || kind === 'detected') {
    const lengthBounds = getBoxBounds({
      x: 0,
      y: 0,
      width: 1,
      height: 0,
      rotationDeg: placement.rotationDeg,
    });
    const maxWidth = Math.min(page.width / lengthBounds.width, page.height / lengthBounds.height);
    return {
      width: clampValue(width + growth.x, MIN_SIZE_POINTS, maxWidth),
      height:
        kind === 'line' ? height : clampValue(height + growth.y, MIN_SIZE_POINTS, page.height),
    };
  }
  const diagonalGrowth = (growth.x * width + growth.y * height) / (width ** 2 + height ** 2);
  const factor = limitScaleFactor(placement, page, 1 + diagonalGrowth);
  return { width: width * factor, height: height * factor };
}

/** A line changes its length and a detected field either side. The rest keep their proportions. */
export function computeResize({ placement, frame, translation }, { camera }) {
  'worklet';
  const scale = camera.scale * frame.scale;
  const growth = transformPoint(createRotation(-placement.rotationDeg - frame.page.rotation), {
    x: translation.x / scale,
    y: translation.y / scale,
  });
  const box = resizeBox(placement, computeStretchedSize(placement, frame.page, growth));
  return { frame, box: keepBoxOnPage(box, frame.page), guides: [], snapKey: '' };
}

export function computeRotation({ placement, frame, translation }, { camera, bounds }) {
  'worklet';
  const outline = getOutlineBox(getScreenBox(camera, frame, placement));
  const handle = getHandleCenter(outline, HANDLE_CORNERS.rotate, bounds);
  const x = handle.x - getCenter(outline).x;
  const y = handle.y - getCenter(outline).y;
  const radians = Math.atan2(y + translation.y, x + translation.x) - Math.atan2(y, x);
  const { degrees, isSnapped } = snapAngle(placement.rotationDeg + (radians * 180) / Math.PI);
  const { width, height } = placement;
  const box = centerBox({ width, height, rotationDeg: degrees }, getCenter(placement));
  const snapKey = isSnapped ? String(degrees) : '';
  return { frame, box: keepBoxOnPage(box, frame.page), guides: [], snapKey };
}

function getEdgeSpeed(position, translation, length) {
  'worklet';
  // An item that starts near an edge scrolls only as it is dragged toward that edge.
  const edgeDistance = translation < 0 ? position : length - position;
  const depth = Math.min(SCROLL_EDGE_SIZE - edgeDistance, Math.abs(translation));
  return (
    Math.sign(translation) * clampValue(depth / SCROLL_EDGE_SIZE, 0, 1) ** 2 * MAX_SCROLL_SPEED
  );
}

/** Returns how fast the pages scroll under a moved item, in screen points a second. */
export function getEdgeScrollVelocity(drag, { width, height, topInset, bottomInset }) {
  'worklet';
  const { x, y } = getDraggedCenter(drag);
  return {
    x: getEdgeSpeed(x, drag.translation.x, width),
    y: getEdgeSpeed(y - topInset, drag.translation.y, height - topInset - bottomInset / 2),
  };
}
