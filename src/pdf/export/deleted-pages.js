import { copyDict } from '../objects/object-builders';
import { getEntries, getNodes } from '../objects/pdf-values';
import { listDrawnResources } from '../pages/drawn-resources';
import { getTargetEntry, listLinks, removeDanglingDestinations } from './destinations';
import { pruneOutline } from './outline';
import { pruneStructureTree } from './structure-tree';

function listPageEntries({ ref, dict }) {
  return [ref, ...getEntries(dict, 'Contents'), ...getEntries(dict, 'Annots')];
}

async function removePageObjects({ revision, task }, { keptPages, deletedPages }) {
  const deletedResources = await listDrawnResources(deletedPages, task);
  const keptResources = deletedResources.size > 0 ? await listDrawnResources(keptPages, task) : [];
  const keptEntries = new Set([...keptPages.flatMap(listPageEntries), ...keptResources]);
  [...deletedPages.flatMap(listPageEntries), ...deletedResources]
    .filter(entry => !keptEntries.has(entry))
    .forEach(entry => revision.removeObject(entry));
}

function removeDanglingLinks({ revision, task }, keptPages, isDangling) {
  return task.forEach(keptPages, page => {
    listLinks(page)
      .filter(({ dict }) => isDangling(getTargetEntry(dict)))
      .forEach(node => revision.removeObject(revision.getNodeRef(node)));
  });
}

/**
 * Removes the source's pages that are not in `source.pageIndexes`, with all that repeats their
 * content or leads to them. Returns the source's catalog as it is afterwards.
 */
export async function removeDeletedPages(source) {
  const { pdf, revision, pageIndexes } = source;
  const keptIndexes = new Set(pageIndexes);
  if (keptIndexes.size === pdf.pages.length) {
    return pdf.catalog;
  }
  const keptPages = pdf.pages.filter((_, index) => keptIndexes.has(index));
  const deletedPages = pdf.pages.filter((_, index) => !keptIndexes.has(index));
  await removePageObjects(source, { keptPages, deletedPages });
  await pruneStructureTree(source);
  const { catalog, isDangling } = removeDanglingDestinations(source);
  pruneOutline(source, isDangling);
  await removeDanglingLinks(source, keptPages, isDangling);
  // Pruning makes a direct root indirect.
  const getRootRef = key => getNodes(catalog, key).map(root => revision.getNodeRef(root))[0];
  return copyDict(catalog, {
    Outlines: getRootRef('Outlines'),
    StructTreeRoot: getRootRef('StructTreeRoot'),
    Threads: undefined,
    // XMP metadata can hold page thumbnails, and an authoring program's private data whole pages.
    Metadata: undefined,
    PieceInfo: undefined,
  });
}
