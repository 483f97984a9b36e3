import { toCorners } from '../objects/rectangles';

/** Returns the entries that a source page may have inherited, plus userRotation in degrees. */
export function describePageEntries(page, userRotation = 0) {
  return {
    MediaBox: toCorners(page.mediaBox),
    CropBox: page.visibleBox === page.mediaBox ? undefined : toCorners(page.visibleBox),
    Rotate: (page.rotation + userRotation) % 360 || undefined,
    Resources: page.resourcesEntry ?? {},
  };
}

/** Starts a page tree of one level. finishTree returns its reference. */
export function addPageTree(rootRevision) {
  const treeRef = rootRevision.addObject();
  const pageRefs = [];
  return {
    /** Appends a node of revision as the next page, with the changes in entries. */
    addPage(revision, node, entries) {
      const ref = revision.updateNode(node, { ...entries, Type: 'Page', Parent: treeRef });
      pageRefs.push(revision.shareRef(ref));
    },
    finishTree() {
      rootRevision.setObject(treeRef, { Type: 'Pages', Kids: pageRefs, Count: pageRefs.length });
      return treeRef;
    },
  };
}
