import { getEntry, getNodes } from '../objects/pdf-values';

function groupByParent(widgetNodes) {
  const kidsByParent = new Map();
  const keptDicts = new Set();
  for (const widgetNode of widgetNodes) {
    for (let node = widgetNode; node && !keptDicts.has(node.dict); node = node.parent) {
      keptDicts.add(node.dict);
      if (!kidsByParent.has(node.parent)) {
        kidsByParent.set(node.parent, []);
      }
      kidsByParent.get(node.parent).push(node);
    }
  }
  return { kidsByParent, keptDicts };
}

/** Tags and actions refer to fields too, and would otherwise keep a dropped one in the file. */
function removeOtherNodes({ pdf, revision, task }, keptDicts) {
  const visitedDicts = new Set(pdf.pageTreeDicts);
  const nodes = [...pdf.widgetAnnotations.values()].map(({ node }) => node);
  nodes.push(...getNodes(pdf.acroForm, 'Fields'));
  return task.forEach(nodes, ({ ref, dict, parent }) => {
    if (!visitedDicts.has(dict)) {
      visitedDicts.add(dict);
      nodes.push(...getNodes(dict, 'Kids'), ...(parent ? [parent] : []));
      if (!keptDicts.has(dict)) {
        revision.removeObject(ref);
      }
    }
  });
}

/**
 * Rebuilds a source's field tree upward from the widgets that stay in the output, and removes
 * every other field and widget. Returns the root nodes.
 */
export async function rebuildFieldTree(source, widgetNodes) {
  const { revision } = source;
  const { kidsByParent, keptDicts } = groupByParent(widgetNodes);
  await removeOtherNodes(source, keptDicts);
  await source.task.forEach([...kidsByParent], ([parent, kids]) => {
    if (parent) {
      const Parent = revision.updateNode(parent, {
        Kids: kids.map(kid => revision.getNodeRef(kid)),
      });
      kids
        .filter(kid => getEntry(kid.dict, 'Parent') !== Parent)
        .forEach(kid => revision.updateNode(kid, { Parent }));
    }
  });
  return kidsByParent.get(undefined) ?? [];
}
