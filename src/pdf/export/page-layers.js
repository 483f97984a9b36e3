import { applyOptionalContent } from '../drawing/appearance';
import { getNodes } from '../objects/pdf-values';
import { exportComment } from './export-comments';
import { getFlatAppearance, keepWidget, shouldFlattenWidget } from './export-widgets';
import { addPlacementAnnotation, getPlacementAppearance } from './placement-appearance';

/** Returns the `appearance` to draw into the page, the `ref` to keep in /Annots, or neither. */
function exportAnnotation(source, node, { page, placements, flatPlacements }) {
  const annotation = source.pdf.widgetAnnotations.get(node.dict);
  if (annotation) {
    return shouldFlattenWidget(source, annotation, placements)
      ? { appearance: getFlatAppearance(source, annotation) }
      : { ref: keepWidget(source, annotation) };
  }
  const appearance = exportComment(source, node, { page, flatPlacements });
  return { appearance, ref: source.revision.getNodeRef(node) };
}

/**
 * Sorts all that lies over a page's content into two layers: `appearances`, which are drawn into
 * the page, and `annotationRefs`, which stay annotations.
 */
export async function buildPageLayers(source, { page, placements, signatures }) {
  const { revision, task, mode } = source;
  const isFlat = placement => mode === 'flat' || placement.signerId;
  const flatPlacements = placements.filter(isFlat);
  const appearances = [];
  const annotationRefs = [];

  await task.forEach(getNodes(page.dict, 'Annots'), node => {
    const { appearance, ref } = exportAnnotation(source, node, {
      page,
      placements,
      flatPlacements,
    });
    appearances.push(appearance && applyOptionalContent(revision, appearance, node.dict));
    annotationRefs.push(ref);
  });

  await task.forEach(placements, placement => {
    const appearance = getPlacementAppearance(source, { page, placement, signatures });
    if (isFlat(placement)) {
      appearances.push(appearance);
    } else if (appearance) {
      const pageRef = revision.getNodeRef(page);
      annotationRefs.push(addPlacementAnnotation(revision, { pageRef, placement, appearance }));
    }
  });

  return {
    appearances: appearances.filter(Boolean),
    annotationRefs: annotationRefs.filter(ref => ref && !revision.isRemoved(ref)),
  };
}
