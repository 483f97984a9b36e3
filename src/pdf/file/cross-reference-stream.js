import chunk from 'lodash/chunk';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { parseIndirectObject } from '../objects/indirect-object';
import { ObjectParser } from '../objects/object-parser';
import { getName, getNumber, getNumbers } from '../objects/pdf-values';
import { decodeStreamBytes } from '../objects/stream-decoding';
import { assertWithinLimit } from '../pdf-errors';

const UNCOMPRESSED_TYPE = 1;
const COMPRESSED_TYPE = 2;
// A row takes less time than a step of a task does, so each step reads a batch.
const MAX_BATCH_ROWS = 1000;

/** Returns the rows in order, as batches `{ firstNumber, count }` of consecutive objects. */
function listRowBatches(dict) {
  const index = getNumbers(dict, 'Index');
  const bounds = index.length > 0 ? index : [0, getNumber(dict, 'Size')];
  const subsections = chunk(bounds.map(Math.floor), 2);
  assertWithinLimit(
    'objectCount',
    sumBy(subsections, ([, count = 0]) => Math.abs(count)),
  );
  return subsections.flatMap(([firstNumber, count = 0]) =>
    range(0, count, MAX_BATCH_ROWS).map(rowIndex => ({
      firstNumber: firstNumber + rowIndex,
      count: Math.min(count - rowIndex, MAX_BATCH_ROWS),
    })),
  );
}

function readBigEndian(bytes, start, end) {
  let value = 0;
  for (let index = start; index < end; index++) {
    value = value * 256 + bytes[index];
  }
  return value;
}

/** Parses the cross-reference stream at the start of text: see cross-reference-section.js. */
export async function parseCrossReferenceStream(text, task) {
  const parser = new ObjectParser(text);
  const stream = parseIndirectObject({ parser, start: 0, end: text.length });
  const [typeWidth, locationWidth, indexWidth] = getNumbers(stream.dict, 'W').map(Math.abs);
  const rowLength = typeWidth + locationWidth + indexWidth;
  const batches = listRowBatches(stream.dict);
  const rows = decodeStreamBytes(stream);
  const hasAllRows = sumBy(batches, 'count') * rowLength <= rows.length;
  if (getName(stream.dict, 'Type') !== 'XRef' || !hasAllRows) {
    throw new SyntaxError('the object is not a complete cross-reference stream');
  }

  const entries = [];
  const freeNumbers = [];
  let rowStart = 0;
  await task.forEach(batches, ({ firstNumber, count }) => {
    for (let index = 0; index < count; index++) {
      const objectNumber = firstNumber + index;
      const typeEnd = rowStart + typeWidth;
      const type = typeWidth === 0 ? UNCOMPRESSED_TYPE : readBigEndian(rows, rowStart, typeEnd);
      const location = readBigEndian(rows, typeEnd, typeEnd + locationWidth);
      if (type === COMPRESSED_TYPE) {
        entries.push({ objectNumber, streamNumber: location });
      } else if (type === UNCOMPRESSED_TYPE && location > 0) {
        entries.push({ objectNumber, offset: location });
      } else {
        freeNumbers.push(objectNumber);
      }
      rowStart += rowLength;
    }
  });
  return { trailer: stream.dict, entries, freeNumbers };
}
