// A field node is a widget or one of its ancestors:
// `{ ref, dict, parent, partialName, name, defaultAppearance }`.
import memoize from 'lodash/memoize';
import { PDFString } from 'pdf-lib';
import { createObject } from '../objects/object-builders';
import { getEntry, getText, resolveNode } from '../objects/pdf-values';
import { assertNestingDepth } from '../pdf-errors';

const getSubstituteParent = memoize(ref => ({
  dict: createObject({ T: PDFString.of(`Parent${ref.objectNumber}`) }),
}));

/**
 * Some producers replace a parent with its first kid, which is then its own parent. A substitute
 * keeps the kids' names, often just "0" and "1", apart from those under other such parents.
 */
function findParent(dict) {
  const parent = resolveNode(dict.context, getEntry(dict, 'Parent'));
  const isOwnParent = parent?.ref && getEntry(parent.dict, 'Parent') === parent.ref;
  return isOwnParent ? getSubstituteParent(parent.ref) : parent;
}

/** Links a node to its ancestors. nodesByDict holds those already read, which widgets share. */
export function readFieldNode({ ref, dict }, nodesByDict, depth = 1) {
  if (!nodesByDict.has(dict)) {
    assertNestingDepth('the field tree', depth);
    const parentNode = findParent(dict);
    const parent = parentNode && readFieldNode(parentNode, nodesByDict, depth + 1);
    const partialName = getText(dict, 'T');
    const name = [parent?.name, partialName].filter(Boolean).join('.');
    const defaultAppearance = getText(dict, 'DA') ?? parent?.defaultAppearance;
    nodesByDict.set(dict, { ref, dict, parent, partialName, name, defaultAppearance });
  }
  return nodesByDict.get(dict);
}

/** Reads an inheritable entry with getter, such as getText, from the nearest node that has it. */
export function getInherited(node, key, getter) {
  return node && (getter(node.dict, key) ?? getInherited(node.parent, key, getter));
}

/** Returns the node that holds a widget's value: the nearest one with a name. */
export function getTerminalNode(node) {
  return node.partialName || !node.parent ? node : getTerminalNode(node.parent);
}
