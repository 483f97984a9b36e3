// Reads the bytes of all objects, so that they can be parsed synchronously, except for the data of
// large streams. Images and fonts stay on disk, and so memory does not grow with them.
import { FileStream } from '../objects/streams';
import {
  findStreamStart,
  KEYWORD_WINDOW_BYTES,
  STREAM_END_PATTERN,
} from '../objects/indirect-object';
import { ObjectParser } from '../objects/object-parser';
import { getName, getNumber } from '../objects/pdf-values';
import { tryParse } from '../pdf-errors';
import { CHUNK_BYTES } from './input-file';

const LARGE_OBJECT_BYTES = 16 * 1024;
const STREAM_HEAD_BYTES = 1024;

const isLargeEntry = entry => entry.end - entry.offset > LARGE_OBJECT_BYTES;

/** Returns the entries that have an offset, in file order. Each ends where the next starts. */
function orderEntries(entries, fileSize) {
  const orderedEntries = [...entries.values()]
    .filter(entry => entry?.offset !== undefined)
    .sort((first, second) => first.offset - second.offset);
  orderedEntries.forEach((entry, index) => {
    entry.end = orderedEntries[index + 1]?.offset ?? fileSize;
  });
  return orderedEntries;
}

/** Groups adjacent entries into reads. A read stops after the head of a large object. */
function planReads(orderedEntries) {
  const reads = [];
  let read;
  for (const entry of orderedEntries) {
    const end = isLargeEntry(entry) ? entry.offset + STREAM_HEAD_BYTES : entry.end;
    if (read?.end !== entry.offset || end - read.start > CHUNK_BYTES) {
      read = { start: entry.offset, end, entries: [] };
      reads.push(read);
    }
    read.end = end;
    read.entries.push(entry);
  }
  return reads;
}

async function loadEntries({ file, store, task }, { start, end, entries }) {
  const parser = new ObjectParser(await file.readText(start, end), store);
  await task.forEach(entries, entry => {
    entry.location = { parser, start: entry.offset - start, end: entry.end - start };
    if (parser.parseHeaderAt(entry.location.start) !== entry.objectNumber) {
      throw new SyntaxError(`object ${entry.objectNumber} is not at offset ${entry.offset}`);
    }
  });
}

function parseStreamHead(file, { offset, location }) {
  const dict = location.parser.parseIndirectObjectAt(location.start);
  const dataStart = findStreamStart(location.parser);
  if (dataStart === undefined || getName(dict, 'Type') === 'ObjStm') {
    return undefined;
  }
  const start = offset + dataStart - location.start;
  return new FileStream(dict, { file, start, end: start + getNumber(dict, 'Length') });
}

async function hasCorrectLength({ file, start, end }) {
  return (
    end >= start &&
    file.hasPosition(end) &&
    STREAM_END_PATTERN.test(await file.readText(end, end + KEYWORD_WINDOW_BYTES))
  );
}

/** Leaves a stream with a correct /Length on disk, and reads any other large object whole. */
async function loadLargeEntry(loader, entry) {
  const stream = tryParse(() => parseStreamHead(loader.file, entry));
  if (stream && (await hasCorrectLength(stream))) {
    entry.fileStream = stream;
    entry.location = undefined;
  } else {
    await loadEntries(loader, { start: entry.offset, end: entry.end, entries: [entry] });
  }
}

/** Makes the entries of store readable. Throws a SyntaxError if an offset is wrong. */
export async function loadObjects(file, store, task) {
  const loader = { file, store, task };
  const orderedEntries = orderEntries(store.entries, file.size);
  await task.forEach(planReads(orderedEntries), read => loadEntries(loader, read));
  await task.forEach(orderedEntries.filter(isLargeEntry), entry => loadLargeEntry(loader, entry));
}
