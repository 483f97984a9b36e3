// Decides what becomes of a widget: it is drawn into the page, or stays a field.
import { showsOwnAppearance } from '../../page-layout/field-shapes';
import { isToggleType } from '../forms/read-widget';
import { completeAppearance, storeValue } from '../forms/store-value';
import { getOriginalAppearance, getValueAppearance } from '../forms/widget-appearance';
import { isPersonalText, markAsPersonal } from './personal-marker';
import { computeOverlapRatio } from './box-overlap';

const MIN_SIGNED_OVERLAP_RATIO = 0.5;

/** Returns the value to write into a field, or undefined to leave the field as it is. */
function getNewValue({ fieldValues, removesSignatures }, field) {
  if (field.type === 'signature') {
    return removesSignatures && field.isSigned ? '' : undefined;
  }
  const value = Object.hasOwn(fieldValues, field.name) ? fieldValues[field.name] : undefined;
  return showsOwnAppearance(field, value) ? undefined : value;
}

/**
 * Rewriting a file breaks its digital signatures, so only their appearance is kept. Under a placed
 * signature, a signature field would still ask to be signed, and an opaque field would hide
 * the signature, since viewers draw fields last.
 */
export function shouldFlattenWidget({ mode, removesSignatures }, { field, widget }, placements) {
  if (mode === 'flat' || (field.isSigned && !removesSignatures)) {
    return true;
  }
  const isOpaque = !isToggleType(field.type) && widget.backgroundColor !== null;
  const isSignedBy = placement =>
    placement.signatureId && computeOverlapRatio(placement, widget.rect) > MIN_SIGNED_OVERLAP_RATIO;
  return (field.type === 'signature' || isOpaque) && placements.some(isSignedBy);
}

export function getFlatAppearance(source, annotation) {
  if (!annotation.isVisible) {
    return undefined;
  }
  const { field } = annotation;
  const value = getNewValue(source, field);
  const appearance =
    value === undefined
      ? getOriginalAppearance(source, annotation)
      : getValueAppearance(source, annotation, value);
  const isPersonal =
    field.isSigned || (field.type === 'text' && isPersonalText(value ?? field.value));
  return appearance && isPersonal ? markAsPersonal(source.revision, appearance) : appearance;
}

/** Returns the reference for the page's /Annots. */
export function keepWidget(source, annotation) {
  const value = getNewValue(source, annotation.field);
  if (value === undefined) {
    completeAppearance(source, annotation);
  } else {
    storeValue(source, annotation, value);
  }
  source.keptWidgets.push(annotation);
  return source.revision.getNodeRef(annotation.node);
}
