import { getEntries, getEntry, getName, getNodes } from '../objects/pdf-values';
import { listDrawnResources } from '../pages/drawn-resources';
import { removeDeadDestinations } from './destinations';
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

function removeDeadLinks({ revision, task }, keptPages, isDead) {
  return task.forEach(keptPages, page => {
    getNodes(page.dict, 'Annots')
      .filter(({ dict }) => getName(dict, 'Subtype') === 'Link')
      .filter(({ dict }) => isDead(getEntry(dict, 'Dest') ?? getEntry(dict, 'A')))
      .forEach(({ ref }) => revision.removeObject(ref));
  });
}

/**
 * Removes the source's pages that are not in `source.pageIndexes`, with all that repeats their
 * content or leads to them. Returns the changes that the source's catalog needs.
 */
export async function removeDeletedPages(source) {
  const { pdf, pageIndexes } = source;
  const keptIndexes = new Set(pageIndexes);
  if (keptIndexes.size === pdf.pages.length) {
    return {};
  }
  const keptPages = pdf.pages.filter((_, index) => keptIndexes.has(index));
  const deletedPages = pdf.pages.filter((_, index) => !keptIndexes.has(index));
  await removePageObjects(source, { keptPages, deletedPages });
  await pruneStructureTree(source);
  const isDead = removeDeadDestinations(source);
  pruneOutline(source, isDead);
  await removeDeadLinks(source, keptPages, isDead);
  const openAction = getEntry(pdf.catalog, 'OpenAction');
  return { Threads: undefined, OpenAction: isDead(openAction) ? undefined : openAction };
}
