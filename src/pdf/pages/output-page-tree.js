import { toCorners } from '../objects/rectangles';
import { getResourcesEntry } from '../page-content';

/** Returns the entries that a source page may have inherited, plus userRotation in degrees. */
export function describePageEntries(page, userRotation = 0) {
  return {
    MediaBox: toCorners(page.mediaBox),
    CropBox: page.visibleBox === page.mediaBox ? undefined : toCorners(page.visibleBox),
    Rotate: (page.rotation + userRotation) % 360 || undefined,
    Resources: getResourcesEntry(page) ?? {},
  };
}

/**
 * Adds a page tree of one level, and returns its reference. Each of pages is
 * `{ revision, node, entries }`, where entries are changes to the node.
 */
export async function addPageTree(rootRevision, pages, task) {
  const treeRef = rootRevision.addObject();
  const pageRefs = [];
  await task.forEach(pages, ({ revision, node, entries }) => {
    const ref = revision.updateNode(node, { ...entries, Type: 'Page', Parent: treeRef });
    pageRefs.push(revision.shareRef(ref));
  });
  rootRevision.setObject(treeRef, { Type: 'Pages', Kids: pageRefs, Count: pageRefs.length });
  return treeRef;
}
