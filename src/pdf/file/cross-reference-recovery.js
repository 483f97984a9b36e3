// Rebuilds a damaged cross-reference table by scanning the file for object headers.
import range from 'lodash/range';
import { PDFDict } from 'pdf-lib';
import { ObjectParser } from '../objects/object-parser';
import { assertWithinLimit, createDamagedError, tryParse } from '../pdf-errors';

const SCAN_BYTES = 96 * 1024;
// Longer than any marker, so that one that spans two reads is still seen whole.
const OVERLAP_BYTES = 64;
const TRAILER_BYTES = 8 * 1024;
const MAX_TRAILER_COUNT = 16;
const MARKER_PATTERN =
  /(\d{1,9})\s{1,9}\d{1,5}\s{1,9}obj|>>\s{0,9}(stream)|endstream|endobj|trailer|startxref|%%EOF|\/ObjStm|\/XRef\b|\/Catalog\b/g;
const FILE_END_KEYWORDS = ['trailer', 'startxref', '%%EOF'];

/** Calls visitMarker with each `{ offset, keyword, objectNumber }` outside of stream data. */
async function scanMarkers(file, task, visitMarker) {
  let isInStream = false;
  await task.forEach(range(0, file.size, SCAN_BYTES), async start => {
    const textStart = Math.max(0, start - OVERLAP_BYTES);
    const text = await file.readText(textStart, start + SCAN_BYTES + OVERLAP_BYTES);
    for (const match of text.matchAll(MARKER_PATTERN)) {
      const offset = textStart + match.index;
      const keyword = match[1] ? 'obj' : (match[2] ?? match[0]);
      if (offset < start || offset >= start + SCAN_BYTES) {
        continue;
      }
      if (!isInStream) {
        visitMarker({ offset, keyword, objectNumber: Number(match[1]) });
      }
      isInStream = isInStream ? keyword !== 'endstream' : keyword === 'stream';
    }
  });
}

async function readTrailer(file, { offset, keyword }) {
  const parser = new ObjectParser(await file.readText(offset, offset + TRAILER_BYTES));
  return tryParse(() =>
    keyword === 'trailer' ? parser.parseObjectAt(keyword.length) : parser.parseIndirectObjectAt(0),
  );
}

/**
 * Returns `entries` and `trailers` as readCrossReference does, except for compressed objects: their
 * streams are in `objectStreamEntries`. Throws 'damaged-pdf' for a truncated file, which would
 * otherwise open with content missing.
 */
export async function scanCrossReference(file, task) {
  const scan = { entries: new Map(), objectStreamEntries: [], catalogNumber: undefined };
  const trailerMarkers = [];
  let entry = { objectNumber: 0, offset: 0 };
  let isComplete = false;
  await scanMarkers(file, task, marker => {
    const { offset, keyword, objectNumber } = marker;
    isComplete = keyword !== 'obj' && (isComplete || FILE_END_KEYWORDS.includes(keyword));
    if (keyword === 'obj') {
      entry = { objectNumber, offset };
      scan.entries.set(objectNumber, entry);
      assertWithinLimit('objectCount', scan.entries.size);
    } else if (keyword === '/ObjStm') {
      scan.objectStreamEntries.push(entry);
    } else if (keyword === '/Catalog') {
      scan.catalogNumber = entry.objectNumber;
    } else if (keyword === '/XRef' || keyword === 'trailer') {
      trailerMarkers.push(keyword === 'trailer' ? marker : entry);
    }
  });
  if (!isComplete) {
    throw createDamagedError(`the file is truncated after object ${entry.objectNumber}`);
  }
  const newestMarkers = trailerMarkers.slice(-MAX_TRAILER_COUNT).reverse();
  const trailers = await Promise.all(newestMarkers.map(marker => readTrailer(file, marker)));
  return { ...scan, trailers: trailers.filter(trailer => trailer instanceof PDFDict) };
}

/** Adds the objects of each object stream to store. Of two definitions, the later in the file wins. */
export function addCompressedEntries(store, objectStreamEntries, task) {
  return task.forEach(objectStreamEntries, ({ objectNumber: streamNumber, offset }) => {
    for (const objectNumber of store.getObjectStreamLocations(streamNumber).keys()) {
      const isRedefinedLater = store.entries.get(objectNumber)?.offset >= offset;
      if (!isRedefinedLater) {
        store.entries.set(objectNumber, { objectNumber, streamNumber });
      }
    }
    assertWithinLimit('objectCount', store.entries.size);
  });
}
