import { getEntries, getEntry, getNodes, resolveNode } from '../objects/pdf-values';

/** Returns the tree's elements, parents first. A kid with no `element` is marked content. */
async function listElements({ pdf, task }) {
  const roots = getNodes(pdf.catalog, 'StructTreeRoot').filter(
    root => !pdf.pageTreeDicts.has(root.dict),
  );
  const elements = roots.map(node => ({ node }));
  const visitedDicts = new Set([...pdf.pageTreeDicts, ...roots.map(root => root.dict)]);
  await task.forEach(elements, parent => {
    parent.kids = getEntries(parent.node.dict, 'K').map(entry => {
      const node = resolveNode(pdf.store, entry);
      if (!node || visitedDicts.has(node.dict)) {
        return { entry };
      }
      visitedDicts.add(node.dict);
      const element = { node, pageRef: getEntry(node.dict, 'Pg') ?? parent.pageRef };
      elements.push(element);
      return { entry, element };
    });
  });
  return elements;
}

/** Removes the tags of removed pages. Their /Alt and /ActualText repeat the pages' text. */
export async function pruneStructureTree(source) {
  const { revision, task } = source;
  const elements = await listElements(source);
  await task.forEach(elements.reverse(), element => {
    const { node, pageRef, kids } = element;
    const isOnKeptPage = !revision.isRemoved(pageRef);
    const keptKids = kids.filter(kid => kid.element?.isKept ?? isOnKeptPage);
    element.isKept = kids.length === 0 ? isOnKeptPage : keptKids.length > 0;
    element.isPruned = keptKids.length < kids.length || kids.some(kid => kid.element?.isPruned);
    if (!element.isKept) {
      revision.removeObject(node.ref);
    } else if (element.isPruned) {
      revision.updateNode(node, {
        K: keptKids.map(kid =>
          kid.element?.isPruned ? revision.getNodeRef(kid.element.node) : kid.entry,
        ),
        Alt: undefined,
        ActualText: undefined,
      });
    }
  });
}
