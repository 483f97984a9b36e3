// What a finger can hit on a page, and what a dragged item can snap to.
import minBy from 'lodash/minBy';
import partition from 'lodash/partition';
import { isToggleField } from '../model/input-values';
import { getBoxBounds, getDistanceToBox } from '../page-layout/box-geometry';
import { toDetectedField } from '../page-layout/detected-field';
import { createGuides } from '../page-layout/snapping';
import { selectInputWidgetsByPageId } from './editor-inputs';
import { selectPlacements, selectWidgetsByPageId } from './editor-selectors';
import { selectPrintedRules } from './page-analysis-slice';
import { selectSignatureLines, selectUnsignedSignatureLines } from './signature-lines';

const filterByPage = (items, pageId) => items.filter(item => item.pageId === pageId);

/** Returns the target whose box is nearest to point and within tolerance. The first wins a tie. */
function findNearestTarget(targets, point, tolerance) {
  const getDistance = ({ box }) => getDistanceToBox(box, point);
  const target = minBy(targets, getDistance);
  return target && getDistance(target) <= tolerance ? target : null;
}

function listPlacementTargets(state, pageId) {
  return filterByPage(selectPlacements(state), pageId)
    .reverse()
    .map(placement => ({
      type: placement.signerId ? 'signerBox' : 'placement',
      placement,
      box: placement,
    }));
}

/** A detected field and an empty signature box take a tap as the field or line that they mark. */
function isMarker({ kind, signatureId, signerId }) {
  return kind === 'detected' || (signatureId === null && !signerId);
}

/**
 * Returns what a tap at point (`{ pageId, x, y }`) means, or null. A miss by up to tolerance points
 * goes to the nearest target. By type, a target has: 'placement' and 'signerBox' a placement;
 * 'input' an input, widget and locationIndex; 'signatureLine' a line; 'readOnly' nothing more.
 */
export function selectTapTarget(state, { point, tolerance, language }) {
  const { pageId } = point;
  const inputWidgets = selectInputWidgetsByPageId(state, language)[pageId] ?? [];
  const lines = filterByPage(selectUnsignedSignatureLines(state), pageId);
  const targets = [
    ...listPlacementTargets(state, pageId).filter(({ placement }) => !isMarker(placement)),
    ...inputWidgets.map(entry => ({ type: 'input', ...entry, box: entry.widget.rect })),
    ...lines.map(line => ({ type: 'signatureLine', line, box: line.rect })),
  ];
  const readOnlyTargets = selectWidgetsByPageId(state)
    [pageId].filter(({ field }) => field.isReadOnly)
    .map(({ widget }) => ({ type: 'readOnly', box: widget.rect }));
  return (
    findNearestTarget([...targets, ...readOnlyTargets], point, 0) ??
    findNearestTarget(targets, point, tolerance)
  );
}

/** Like selectTapTarget, for placements only, and for all of them. */
export function selectLongPressTarget(state, { point, tolerance }) {
  return findNearestTarget(listPlacementTargets(state, point.pageId), point, tolerance);
}

/** Returns the rectangles of the page's check boxes, and those of its other fields. */
function partitionFieldRects(state, pageId) {
  const detectedWidgets = filterByPage(selectPlacements(state), pageId)
    .filter(({ kind }) => kind === 'detected')
    .map(toDetectedField)
    .map(field => ({ field, widget: field.widgets[0] }));
  const widgets = [...selectWidgetsByPageId(state)[pageId], ...detectedWidgets];
  return partition(widgets, ({ field }) => isToggleField(field)).map(entries =>
    entries.map(({ widget }) => getBoxBounds(widget.rect)),
  );
}

/** Returns the `{ x, y, width }` of every line that is known to be written on. */
export function selectPageLines(state, pageId) {
  const [, textRects] = partitionFieldRects(state, pageId);
  const signatureRects = filterByPage(selectSignatureLines(state), pageId).map(line => line.rect);
  return [
    ...[...textRects, ...signatureRects].map(({ x, y, width, height }) => ({
      x,
      y: y + height,
      width,
    })),
    ...selectPrintedRules(state, pageId),
  ];
}

export function selectSnapGuides(state, page, draggedPlacement) {
  const [checkRects] = partitionFieldRects(state, page.id);
  return createGuides({
    page,
    lines: selectPageLines(state, page.id),
    checkRects: ['check', 'cross'].includes(draggedPlacement.kind) ? checkRects : [],
    neighbors: filterByPage(selectPlacements(state), page.id).filter(
      ({ id, kind }) => id !== draggedPlacement.id && kind !== 'detected',
    ),
  });
}
