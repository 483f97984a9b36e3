import sumBy from 'lodash/sumBy';
import { getNodes, getNumber } from '../objects/pdf-values';
import { assertNestingDepth } from '../pdf-errors';
import { getTargetEntry } from './destinations';

function listChildNodes(dict, visitedDicts) {
  const nodes = [];
  let [node] = getNodes(dict, 'First');
  while (node && !visitedDicts.has(node.dict)) {
    visitedDicts.add(node.dict);
    nodes.push(node);
    [node] = getNodes(node.dict, 'Next');
  }
  return nodes;
}

/** Links items under a parent. Returns the item for the parent: `{ node, visibleCount }`. */
function linkItems(revision, node, items) {
  const refs = items.map(item => revision.getNodeRef(item.node));
  const descendantCount = sumBy(items, 'visibleCount');
  const isClosed = getNumber(node.dict, 'Count') < 0;
  const parentRef = revision.updateNode(node, {
    First: refs[0],
    Last: refs[refs.length - 1],
    Count: (isClosed ? -descendantCount : descendantCount) || undefined,
  });
  items.forEach((item, index) => {
    revision.updateNode(item.node, {
      Parent: parentRef,
      Prev: refs[index - 1],
      Next: refs[index + 1],
    });
  });
  return { node, visibleCount: 1 + (isClosed ? 0 : descendantCount) };
}

/** Removes the bookmarks whose destination isDangling. Their remaining children move up a level. */
export function pruneOutline({ pdf, revision }, isDangling) {
  const visitedDicts = new Set(pdf.pageTreeDicts);

  function pruneNode(node, depth) {
    assertNestingDepth('the outline', depth);
    const items = listChildNodes(node.dict, visitedDicts).flatMap(child =>
      pruneNode(child, depth + 1),
    );
    if (isDangling(getTargetEntry(node.dict))) {
      revision.removeObject(node.ref);
      return items;
    }
    return [linkItems(revision, node, items)];
  }

  getNodes(pdf.catalog, 'Outlines').forEach(root => pruneNode(root, 0));
}
