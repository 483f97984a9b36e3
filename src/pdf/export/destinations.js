import chunk from 'lodash/chunk';
import { PDFArray, PDFDict, PDFName } from 'pdf-lib';
import { copyDict, filterDict } from '../objects/object-builders';
import {
  decodeName,
  decodeText,
  getDict,
  getEntries,
  getEntry,
  getName,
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

const decodeKey = key => (key instanceof PDFName ? decodeName(key) : decodeText(key));

/** Returns the array or the name that entry is, or that it holds if it is an action or a dictionary. */
function resolveDestination(store, entry) {
  const object = store.lookup(entry);
  return object instanceof PDFDict ? getValue(object, 'D') : object;
}

/** Returns the destinations of the name tree and of the older /Dests dictionary, by name. */
function readNamedDestinations({ catalog, store }) {
  const pairs = [
    ...readNameTree(getDict(getDict(catalog, 'Names'), 'Dests')),
    ...(getDict(catalog, 'Dests')?.entries() ?? []),
  ];
  return new Map(
    pairs
      .map(([key, entry]) => [decodeKey(store.lookup(key)), resolveDestination(store, entry)])
      .filter(([, destination]) => destination instanceof PDFArray),
  );
}

/** Returns the link annotations of a page, as nodes. */
export function listLinks(page) {
  return getNodes(page.dict, 'Annots').filter(({ dict }) => getName(dict, 'Subtype') === 'Link');
}

/** Returns what a link or a bookmark leads to: a destination or an action. */
export function getTargetEntry(dict) {
  return getEntry(dict, 'Dest') ?? getEntry(dict, 'A');
}

/**
 * A destination is dangling if the revision has removed its page. Returns `catalog`, a copy without
 * such destinations, and `isDangling`, which tests a destination, its name or an action.
 */
export function removeDanglingDestinations({ pdf, revision }) {
  const { catalog, store } = pdf;
  const destinationsByName = readNamedDestinations(pdf);

  function isDangling(entry) {
    const destination = resolveDestination(store, entry);
    const name = decodeKey(destination);
    const array = name === undefined ? destination : destinationsByName.get(name);
    return array instanceof PDFArray && revision.isRemoved(array.get(0));
  }

  const names = getDict(catalog, 'Names');
  const pairs = readNameTree(getDict(names, 'Dests'));
  const legacyDestinations = getDict(catalog, 'Dests');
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

/**
 * Replaces the destination names in an added source's links with their arrays. The output has only
 * the main source's names, among which "section.1" would lead to a page of the wrong file.
 */
export function inlineNamedDestinations({ pdf, revision, task, pageIndexes }) {
  const destinationsByName = readNamedDestinations(pdf);
  const links = pageIndexes.flatMap(pageIndex => listLinks(pdf.pages[pageIndex]));
  return task.forEach(links, link => {
    const isLocal = (getName(getDict(link.dict, 'A'), 'S') ?? 'GoTo') === 'GoTo';
    const name = decodeKey(resolveDestination(pdf.store, getTargetEntry(link.dict)));
    if (isLocal && name !== undefined && !revision.isRemoved(revision.getNodeRef(link))) {
      revision.updateNode(link, { Dest: destinationsByName.get(name), A: undefined });
    }
  });
}
