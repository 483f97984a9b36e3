import { PDFContext, PDFDict } from 'pdf-lib';
import { toName } from './pdf-values';

const literalContext = PDFContext.create();

/** Builds a pdf-lib object from plain data. A string becomes a name; undefined is left out. */
export function createObject(literal) {
  return literalContext.obj(literal);
}

/** Returns a copy of dict (which may be absent) with changes. An undefined value deletes its key. */
export function copyDict(dict, changes) {
  const copy = dict?.clone() ?? createObject({});
  for (const key of Object.keys(changes)) {
    if (changes[key] === undefined) {
      copy.delete(toName(key));
    } else {
      copy.set(toName(key), createObject(changes[key]));
    }
  }
  return copy;
}

/** Returns a copy of dict with the entries that shouldKeep accepts. */
export function filterDict(dict, shouldKeep) {
  const entries = dict.entries().filter(([, entry]) => shouldKeep(entry));
  return PDFDict.fromMapWithContext(new Map(entries), dict.context);
}
