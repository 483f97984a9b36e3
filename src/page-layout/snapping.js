// A guide is `{ axis, position, anchor, start, end }` in page space. It attracts the point of a box
// that is at anchor (0 to 1) along axis, while the box overlaps start to end on the other axis.
import { centerBox, getBoxBounds, getCenter, normalizeDegrees } from './box-geometry';

const ANGLE_STEP_DEGREES = 45;
const ANGLE_TOLERANCE_DEGREES = 5;

/**
 * Items rest on lines (`{ x, y, width }`), center in checkRects, and align with the left edge,
 * center and bottom edge of neighbors, which are boxes.
 */
export function createGuides({ page, lines, checkRects, neighbors }) {
  const createGuide = (axis, anchor, rect, [start, end]) => {
    const length = axis === 'x' ? rect.width : rect.height;
    return { axis, anchor, position: rect[axis] + anchor * length, start, end };
  };
  const getSpanX = rect => [rect.x, rect.x + rect.width];
  return [
    ...lines.map(line => createGuide('y', 1, { ...line, height: 0 }, getSpanX(line))),
    ...checkRects.flatMap(rect => [
      createGuide('x', 0.5, rect, [rect.y, rect.y + rect.height]),
      createGuide('y', 0.5, rect, getSpanX(rect)),
    ]),
    ...neighbors
      .map(getBoxBounds)
      .flatMap(rect => [
        createGuide('x', 0, rect, [0, page.height]),
        createGuide('x', 0.5, rect, [0, page.height]),
        createGuide('y', 1, rect, [0, page.width]),
      ]),
  ];
}

function findNearestGuide(bounds, guides, { axis, tolerance }) {
  'worklet';
  const length = axis === 'x' ? bounds.width : bounds.height;
  const crossStart = axis === 'x' ? bounds.y : bounds.x;
  const crossEnd = crossStart + (axis === 'x' ? bounds.height : bounds.width);
  let nearest = { guide: null, offset: 0, distance: tolerance };
  for (const guide of guides) {
    if (guide.axis === axis && guide.start <= crossEnd && guide.end >= crossStart) {
      const offset = guide.position - bounds[axis] - guide.anchor * length;
      if (Math.abs(offset) < nearest.distance) {
        nearest = { guide, offset, distance: Math.abs(offset) };
      }
    }
  }
  return nearest;
}

/** Moves box by less than tolerance on each axis. Returns `{ box, guides }`: the guides it met. */
export function snapBox(box, guides, tolerance) {
  'worklet';
  const bounds = getBoxBounds(box);
  const snapX = findNearestGuide(bounds, guides, { axis: 'x', tolerance });
  const snapY = findNearestGuide(bounds, guides, { axis: 'y', tolerance });
  const { x, y } = getCenter(box);
  return {
    box: centerBox(box, { x: x + snapX.offset, y: y + snapY.offset }),
    guides: [snapX.guide, snapY.guide].filter(guide => guide !== null),
  };
}

/** Returns `{ degrees, isSnapped }`, with degrees from 0 up to 360. */
export function snapAngle(degrees) {
  'worklet';
  const nearestStep = Math.round(degrees / ANGLE_STEP_DEGREES) * ANGLE_STEP_DEGREES;
  const isSnapped = Math.abs(degrees - nearestStep) <= ANGLE_TOLERANCE_DEGREES;
  return { degrees: normalizeDegrees(isSnapped ? nearestStep : degrees), isSnapped };
}
