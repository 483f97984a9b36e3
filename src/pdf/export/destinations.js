import chunk from 'lodash/chunk';
import { PDFArray, PDFDict, PDFName } from 'pdf-lib';
import {
  decodeName,
  decodeText,
  getDict,
  getEntries,
  getNodes,
  getValue,
} from '../objects/pdf-values';

/** Returns the nodes of the name tree of destinations, each with its `[name, destination]` pairs. */
function readNameTree(catalog) {
  const nodesByDict = new Map();
  const addNodes = nodes => nodes.forEach(node => nodesByDict.set(node.dict, node));
  addNodes(getNodes(getDict(catalog, 'Names'), 'Dests'));
  // A Map's forEach also visits what is added to it meanwhile, and each key only once.
  nodesByDict.forEach(({ dict }) => addNodes(getNodes(dict, 'Kids')));
  return [...nodesByDict.values()].map(node => ({
    node,
    pairs: chunk(getEntries(node.dict, 'Names'), 2),
  }));
}

/**
 * Removes the named destinations that lead to pages which the revision has removed. Returns a
 * function that tells whether a destination, or an action with one, leads to such a page.
 */
export function removeDeadDestinations({ pdf, revision }) {
  const deadNames = new Set();

  function isDead(entry) {
    const object = pdf.store.lookup(entry);
    const destination = object instanceof PDFDict ? getValue(object, 'D') : object;
    if (destination instanceof PDFArray) {
      return revision.isRemoved(destination.get(0));
    }
    const name = destination instanceof PDFName ? decodeName(destination) : decodeText(destination);
    return name !== undefined && deadNames.has(name);
  }

  for (const { node, pairs } of readNameTree(pdf.catalog)) {
    const deadPairs = new Set(pairs.filter(([, destination]) => isDead(destination)));
    deadPairs.forEach(([name]) => deadNames.add(decodeText(pdf.store.lookup(name))));
    if (deadPairs.size > 0) {
      revision.updateNode(node, { Names: pairs.filter(pair => !deadPairs.has(pair)).flat() });
    }
  }
  for (const node of getNodes(pdf.catalog, 'Dests')) {
    const names = node.dict.keys().filter(name => isDead(node.dict.get(name)));
    names.forEach(name => deadNames.add(decodeName(name)));
    const changes = names.map(name => [name.asString().slice(1), undefined]);
    revision.updateNode(node, Object.fromEntries(changes));
  }
  return isDead;
}
