import { getNumber } from '../objects/pdf-values';
import { assertWithinLimit, createDamagedError } from '../pdf-errors';
import { readSection } from './cross-reference-section';

const TAIL_BYTES = 1024;

async function readLastSectionOffset(file) {
  const tail = await file.readText(Math.max(0, file.size - TAIL_BYTES), file.size);
  const match = /startxref\s+(\d+)\s+%%EOF[\s\0]*$/.exec(tail);
  if (!match) {
    throw new SyntaxError('the file does not end with startxref and %%EOF');
  }
  return Number(match[1]);
}

/** A hybrid file lists its compressed objects in a stream that the table's trailer points to. */
async function readHybridSection(file, offset, task) {
  const section = await readSection(file, offset, task);
  const streamOffset = getNumber(section.trailer, 'XRefStm');
  if (streamOffset === undefined) {
    return section;
  }
  const { entries } = await readSection(file, streamOffset, task);
  return { ...section, entries: section.entries.concat(entries) };
}

function addOlderSection(entries, section) {
  section.entries.forEach(entry => {
    if (!entries.has(entry.objectNumber)) {
      entries.set(entry.objectNumber, entry);
    }
  });
  section.freeNumbers
    .filter(objectNumber => !entries.has(objectNumber))
    .forEach(objectNumber => entries.set(objectNumber, undefined));
}

/**
 * Follows the chain of sections from the newest. Returns their `trailers` in that order, and
 * `entries`: the newest entry by object number, which is undefined for a freed object.
 */
export async function readCrossReference(file, task) {
  const entries = new Map();
  const trailers = [];
  const visitedOffsets = new Set();
  let offset = await readLastSectionOffset(file);
  while (offset) {
    if (visitedOffsets.has(offset)) {
      throw createDamagedError(`the cross-reference chain returns to offset ${offset}`);
    }
    visitedOffsets.add(offset);
    const section = await readHybridSection(file, offset, task);
    addOlderSection(entries, section);
    assertWithinLimit('objectCount', entries.size);
    trailers.push(section.trailer);
    offset = getNumber(section.trailer, 'Prev');
  }
  return { entries, trailers };
}
