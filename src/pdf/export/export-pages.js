import groupBy from 'lodash/groupBy';
import { createObject, getEntry } from '../objects/pdf-values';
import { drawAppearances } from '../pages/draw-appearances';
import { addPageTree, describePageEntries } from '../pages/output-page-tree';
import { describePage } from '../pages/page-tree';
import { buildPageLayers } from './page-layers';
import { erasePersonalXObjects } from './placement-appearance';

function createBlankPage({ width, height }) {
  const mediaBox = { x: 0, y: 0, width, height };
  return describePage({ dict: createObject({ Type: 'Page' }) }, { mediaBox, rotate: 0 });
}

async function applyPageLayers(source, { page, placements, signatures }) {
  const layers = await buildPageLayers(source, { page, placements, signatures });
  const { appearances, annotationRefs } = layers;
  source.revision.updateNode(page, {
    Annots: annotationRefs.length > 0 ? annotationRefs : undefined,
    ...(appearances.length > 0 && (await drawAppearances(source, page, appearances))),
  });
}

/**
 * Applies the draft to each of its pages and returns the reference of the new page tree.
 * getSource maps a sourceId, or null for a blank page, to its source.
 */
export async function exportPages(draft, { getSource, mainSource }) {
  const placementsByPageId = groupBy(draft.placements, 'pageId');
  const pageTree = addPageTree(mainSource.revision);

  await mainSource.task.forEach(draft.pages, draftPage => {
    const source = getSource(draftPage.sourceId);
    const { revision, pdf } = source;
    const page = pdf.pages[draftPage.sourcePageIndex] ?? createBlankPage(draftPage);
    const entries = describePageEntries(page, draftPage.rotation);
    if (source !== mainSource) {
      // The key indexes a tag tree, and only the main source's is kept.
      entries.StructParents = undefined;
    }
    pageTree.addPage(revision, page, entries);
    if (source.removesSignatures) {
      erasePersonalXObjects(revision, page);
    }
    const placements = placementsByPageId[draftPage.id] ?? [];
    const hasLayers = placements.length > 0 || getEntry(page.dict, 'Annots');
    return hasLayers && applyPageLayers(source, { page, placements, signatures: draft.signatures });
  });
  return pageTree.finishTree();
}
