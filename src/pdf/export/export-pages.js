import groupBy from 'lodash/groupBy';
import { createObject } from '../objects/object-builders';
import { getEntry } from '../objects/pdf-values';
import { drawAppearances } from '../pages/draw-appearances';
import { addPageTree, describePageEntries } from '../pages/output-page-tree';
import { describePage } from '../pages/page-tree';
import { buildPageLayers } from './page-layers';
import { erasePersonalXObjects } from './personal-marker';

function createBlankPage({ width, height }) {
  const mediaBox = { x: 0, y: 0, width, height };
  return describePage({ dict: createObject({ Type: 'Page' }) }, { mediaBox, rotate: 0 });
}

async function applyPageLayers(source, { page, placements, signatures }) {
  const layers = await buildPageLayers(source, { page, placements, signatures });
  const { appearances, annotationRefs } = layers;
  source.revision.updateNode(page, {
    Annots: annotationRefs.length > 0 ? annotationRefs : undefined,
    // A thumbnail would show the values that the page had before.
    Thumb: undefined,
    ...(appearances.length > 0 && (await drawAppearances(source, page, appearances))),
  });
}

/** Whether each page has the number that it has in the source. */
export function hasOriginalPageNumbers({ sourceId }, draftPages) {
  return draftPages.every(
    (page, index) => page.sourceId === sourceId && page.sourcePageIndex === index,
  );
}

function canKeepPageTree(source, draftPages) {
  return (
    hasOriginalPageNumbers(source, draftPages) &&
    source.pdf.pages.every((page, index) => page.ref && draftPages[index]?.rotation === 0)
  );
}

function rebuildPageTree(mainSource, outputPages) {
  const pages = outputPages.map(({ source, page, draftPage }) => ({
    revision: source.revision,
    node: page,
    entries: {
      ...describePageEntries(page, draftPage.rotation),
      // The key indexes a tag tree, and only the main source's is kept.
      ...(source !== mainSource && { StructParents: undefined }),
    },
  }));
  return addPageTree(mainSource.revision, pages, mainSource.task);
}

/** Applies the draft to each of its pages and returns the catalog's entry for the page tree. */
export async function exportPages(draft, { sources, mainSource }) {
  const sourcesById = new Map(sources.map(source => [source.sourceId, source]));
  const outputPages = draft.pages.map(draftPage => {
    const source = sourcesById.get(draftPage.sourceId);
    const isBlank = draftPage.sourceId === null;
    const page = isBlank ? createBlankPage(draftPage) : source.pdf.pages[draftPage.sourcePageIndex];
    return { source, page, draftPage };
  });
  const pageTreeEntry = canKeepPageTree(mainSource, draft.pages)
    ? getEntry(mainSource.pdf.catalog, 'Pages')
    : await rebuildPageTree(mainSource, outputPages);

  const placementsByPageId = new Map(Object.entries(groupBy(draft.placements, 'pageId')));
  await mainSource.task.forEach(outputPages, ({ source, page, draftPage }) => {
    if (source.removesSignatures) {
      erasePersonalXObjects(source.revision, page);
    }
    const placements = placementsByPageId.get(draftPage.id) ?? [];
    const hasLayers = placements.length > 0 || page.annotationEntries.length > 0;
    return hasLayers && applyPageLayers(source, { page, placements, signatures: draft.signatures });
  });
  return pageTreeEntry;
}
