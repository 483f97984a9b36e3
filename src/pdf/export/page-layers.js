// Sorts all that lies over a page's content into two layers: `appearances`, which are drawn into
// the page, and `annotationRefs`, which stay annotations.
import { transformRect } from '../../page-layout/matrix';
import { getBoxToPageMatrix } from '../../page-layout/page-geometry';
import { completeAppearance, storeValue } from '../forms/store-value';
import { getOriginalAppearance, getValueAppearance } from '../forms/widget-appearance';
import { getNodes } from '../objects/pdf-values';
import { intersectRects } from '../objects/rectangles';
import { isPersonalAnnotation, isPersonalText, markAsPersonal } from './personal-marker';
import { addPlacementAnnotation, getPlacementAppearance } from './placement-appearance';

const MIN_SIGNED_OVERLAP_RATIO = 0.5;

/** Returns the value to write into a field, or undefined to leave the field as it is. */
function getNewValue({ fieldValues, removesSignatures }, field) {
  if (field.type === 'signature') {
    return removesSignatures && field.isSigned ? '' : undefined;
  }
  return Object.hasOwn(fieldValues, field.name) ? fieldValues[field.name] : undefined;
}

function isSignedByPlacement({ rect }, placement) {
  if (!placement.signatureId) {
    return false;
  }
  const { width, height } = placement;
  const bounds = transformRect(getBoxToPageMatrix(placement), { x: 0, y: 0, width, height });
  const overlap = intersectRects(rect, bounds) ?? { width: 0, height: 0 };
  const maxArea = Math.min(rect.width, bounds.width) * Math.min(rect.height, bounds.height);
  return overlap.width * overlap.height > maxArea * MIN_SIGNED_OVERLAP_RATIO;
}

/**
 * Rewriting a file breaks its digital signatures, so only their look is kept. A field under a
 * placed signature goes too, or viewers would still ask for it to be signed.
 */
function shouldFlatten({ mode, removesSignatures }, { field, widget }, placements) {
  if (mode === 'flat' || field.type !== 'signature' || removesSignatures) {
    return mode === 'flat';
  }
  return field.isSigned || placements.some(placement => isSignedByPlacement(widget, placement));
}

function getFlatAppearance(source, annotation) {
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

function keepWidget(source, annotation) {
  const value = getNewValue(source, annotation.field);
  if (value === undefined) {
    completeAppearance(source, annotation);
  } else {
    storeValue(source, annotation, value);
  }
  source.keptWidgets.push(annotation);
  return source.revision.getNodeRef(annotation.node);
}

export async function buildPageLayers(source, { page, placements, signatures }) {
  const { pdf, revision, task, mode, removesSignatures } = source;
  const appearances = [];
  const annotationRefs = [];

  await task.forEach(getNodes(page.dict, 'Annots'), node => {
    const annotation = pdf.widgetAnnotations.get(node.dict);
    if (annotation && shouldFlatten(source, annotation, placements)) {
      appearances.push(getFlatAppearance(source, annotation));
    } else if (annotation) {
      annotationRefs.push(keepWidget(source, annotation));
    } else if (removesSignatures && isPersonalAnnotation(node.dict)) {
      revision.removeObject(node.ref);
    } else if (!revision.isRemoved(revision.getNodeRef(node))) {
      annotationRefs.push(revision.getNodeRef(node));
    }
  });

  await task.forEach(placements, placement => {
    const appearance = getPlacementAppearance(source, { page, placement, signatures });
    if (mode === 'flat' || placement.signerId) {
      appearances.push(appearance);
    } else if (appearance) {
      const pageRef = revision.getNodeRef(page);
      annotationRefs.push(addPlacementAnnotation(revision, { pageRef, placement, appearance }));
    }
  });

  return { appearances: appearances.filter(Boolean), annotationRefs };
}
