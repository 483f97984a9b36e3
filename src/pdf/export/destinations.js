import chunk from 'lodash/chunk';
import { PDFArray, PDFDict, PDFName } from 'pdf-lib';
import {
  copyDict,
  decodeName,
  decodeText,
  filterDict,
  getDict,
  getEntries,
  getEntry,
  getNodes,
  getValue,
} from '../objects/pdf-values';
import { assertNestingDepth } from '../pdf-errors';

/** Returns the `[key, value]` pairs of a name tree, in order. */
function readNameTree(dict, visitedDicts = new Set(), depth = 1) {
  assertNestingDepth('a name tree', depth);
  visitedDicts.add(dict);
  const readKid = kid =>
    visitedDicts.has(kid.dict) ? [] : readNameTree(kid.dict, visitedDicts, depth + 1);
  return chunk(getEntries(dict, 'Names'), 2).concat(getNodes(dict, 'Kids').flatMap(readKid));
}

/** Returns what a link or a bookmark leads to: a destination or an action. */
export function getTargetEntry(dict) {
  return getEntry(dict, 'Dest') ?? getEntry(dict, 'A');
}

/**
 * A destination is dangling if the revision has removed its page. Returns `catalog`, a copy without
 * such destinations, and `isDangling`, which tests a destination, its name or an action.
 */
export function removeDanglingDestinations({ pdf: { catalog, store }, revision }) {
  const danglingNames = new Set();
  const decodeKey = key => (key instanceof PDFName ? decodeName(key) : decodeText(key));

  function isDangling(entry) {
    const object = store.lookup(entry);
    const destination = object instanceof PDFDict ? getValue(object, 'D') : object;
    return destination instanceof PDFArray
      ? revision.isRemoved(destination.get(0))
      : destination !== undefined && danglingNames.has(decodeKey(destination));
  }

  const names = getDict(catalog, 'Names');
  const pairs = readNameTree(getDict(names, 'Dests'));
  const legacyDestinations = getDict(catalog, 'Dests');
  [...pairs, ...(legacyDestinations?.entries() ?? [])]
    .filter(([, destination]) => isDangling(destination))
    .forEach(([key]) => danglingNames.add(decodeKey(store.lookup(key))));

  const keptPairs = pairs.filter(([, destination]) => !isDangling(destination));
  const tree = keptPairs.length > 0 ? revision.addObject({ Names: keptPairs.flat() }) : undefined;
  const openAction = getEntry(catalog, 'OpenAction');
  const changes = {
    Names: names && copyDict(names, { Dests: tree }),
    Dests: legacyDestinations && filterDict(legacyDestinations, entry => !isDangling(entry)),
    OpenAction: isDangling(openAction) ? undefined : openAction,
  };
  return { catalog: copyDict(catalog, changes), isDangling };
}
