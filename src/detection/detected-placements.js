import mapValues from 'lodash/mapValues';
import round from 'lodash/round';
import { createPlacement } from '../model/placements';
import { centerBox, getBoxBounds, getCenter, normalizeDegrees } from '../page-layout/box-geometry';
import { invertMatrix, transformPoint } from '../page-layout/matrix';
import { getPageToDisplayMatrix } from '../page-layout/page-geometry';
import { areOverlapping, toBox } from './box';

// These lie across a page without filling what is under them.
const OVERLAY_KINDS = ['line', 'stamp'];

function createDetectedPlacement({ type, purpose, rect, label, combCellCount }, page, skewDeg) {
  const center = transformPoint(invertMatrix(getPageToDisplayMatrix(page)), getCenter(rect));
  const box = centerBox(
    { ...rect, rotationDeg: normalizeDegrees(skewDeg - page.rotation) },
    center,
  );
  return createPlacement({
    ...mapValues(box, value => round(value, 2)),
    pageId: page.id,
    kind: 'detected',
    fieldType: type,
    purpose,
    label,
    content: type === 'checkbox' ? 'Off' : '',
    ...(combCellCount && { combCellCount }),
  });
}

/** Returns an empty placement for each of detectedFields that no widget or placement occupies. */
export function createDetectedPlacements(
  detectedFields,
  { page, skewDeg, widgetBoxes, placements },
) {
  const placementBoxes = placements
    .filter(({ pageId, kind }) => pageId === page.id && !OVERLAY_KINDS.includes(kind))
    .map(placement => toBox(getBoxBounds(placement)));
  const occupiedBoxes = [...widgetBoxes, ...placementBoxes];
  const isFree = box => !occupiedBoxes.some(occupiedBox => areOverlapping(occupiedBox, box));
  return detectedFields
    .map(field => createDetectedPlacement(field, page, skewDeg))
    .filter(placement => isFree(toBox(getBoxBounds(placement))));
}
