import partition from 'lodash/partition';
import { applyOptionalContent } from '../drawing/appearance';
import { listPageAnnotations } from '../pages/page-annotations';
import { exportComment } from './export-comments';
import { getFlatAppearance, keepWidget, shouldFlattenWidget } from './export-widgets';
import { addPlacementAnnotation, getPlacementAppearance } from './placement-appearance';

/**
 * Sorts all that lies over a page's content into two layers: `appearances`, which are drawn into
 * the page, and `annotationRefs`, which stay annotations.
 */
export async function buildPageLayers(source, { page, placements, signatures }) {
  const { revision, task, mode } = source;
  const isFlat = placement => mode === 'flat' || placement.signerId;
  const { commentNodes, annotations } = listPageAnnotations(source.pdf, page);
  const [flatAnnotations, keptAnnotations] = partition(annotations, annotation =>
    shouldFlattenWidget(source, annotation, placements),
  );
  const flatBoxes = [
    ...flatAnnotations.filter(({ isVisible }) => isVisible).map(({ widget }) => widget.rect),
    ...placements.filter(isFlat),
  ];
  const appearances = [];
  const annotationRefs = [];
  const drawAnnotation = ({ dict }, appearance) =>
    appearances.push(appearance && applyOptionalContent(revision, appearance, dict));

  await task.forEach(commentNodes, node => {
    drawAnnotation(node, exportComment(source, node, { page, flatBoxes }));
    annotationRefs.push(revision.getNodeRef(node));
  });
  await task.forEach(flatAnnotations, annotation =>
    drawAnnotation(annotation.node, getFlatAppearance(source, annotation)),
  );
  await task.forEach(keptAnnotations, annotation =>
    annotationRefs.push(keepWidget(source, annotation)),
  );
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
    annotationRefs: annotationRefs.filter(ref => !revision.isRemoved(ref)),
  };
}
