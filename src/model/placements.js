import pickBy from 'lodash/pickBy';
import { measurePlacedText } from '../page-layout/placed-text-layout';
import { createId } from './create-id';

export const INK_COLORS = { black: '#000000', blue: '#1c3fa0' };
export const DEFAULT_FONT_SIZE_POINTS = 11;

/** properties has at least pageId, kind, x, y, width and height, in page space. */
export function createPlacement(properties) {
  return { id: createId(), rotationDeg: 0, color: INK_COLORS.black, signerId: null, ...properties };
}

/** Creates a 'text' or 'date' placement whose box fits content. */
export function createTextPlacement({
  content,
  fontSize = DEFAULT_FONT_SIZE_POINTS,
  ...properties
}) {
  return createPlacement({
    kind: 'text',
    content,
    fontSize,
    ...measurePlacedText(content, fontSize),
    ...properties,
  });
}

export function findPlacement(draft, placementId) {
  return draft.placements.find(placement => placement.id === placementId);
}

/** Replaces the placements and drops the draft's copy of each signature that none of them uses. */
export function setPlacements(draft, placements) {
  const usedSignatureIds = new Set(placements.map(placement => placement.signatureId));
  const isUsed = signature => usedSignatureIds.has(signature.id);
  const signatures = Object.values(draft.signatures).every(isUsed)
    ? draft.signatures
    : pickBy(draft.signatures, isUsed);
  return { ...draft, placements, signatures };
}

/** Stores the draft's own copy of signature. Follow it with the placements that use it. */
export function addSignature(draft, signature) {
  return { ...draft, signatures: { ...draft.signatures, [signature.id]: signature } };
}

export function addPlacements(draft, placements) {
  return setPlacements(draft, [...draft.placements, ...placements]);
}

export function updatePlacement(draft, placementId, changes) {
  return setPlacements(
    draft,
    draft.placements.map(placement =>
      placement.id === placementId ? { ...placement, ...changes } : placement,
    ),
  );
}

export function removePlacements(draft, shouldRemove) {
  return setPlacements(
    draft,
    draft.placements.filter(placement => !shouldRemove(placement)),
  );
}
