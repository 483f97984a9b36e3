// A section is `{ trailer, entries, freeNumbers }`. An entry is `{ objectNumber, offset }` or, for
// an object in an object stream, `{ objectNumber, streamNumber }`.
import chunk from 'lodash/chunk';
import flatMap from 'lodash/flatMap';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { parseIndirectObject } from '../objects/indirect-object';
import { ObjectParser } from '../objects/object-parser';
import { getName, getNumber, getNumbers } from '../objects/pdf-values';
import { decodeStreamBytes } from '../objects/stream-decoding';
import { assertWithinLimit } from '../pdf-errors';

const FIRST_READ_BYTES = 8 * 1024;
// Without \b, a long run of digits would be searched from each of its positions.
const TABLE_LINE_PATTERN = /\b\d+ +\d+(?: +[nf])?/g;
const ENTRY_TYPES = { uncompressed: 1, compressed: 2 };

async function parseTable(text, task) {
  const trailerIndex = text.indexOf('trailer');
  const trailer = new ObjectParser(text).parseObjectAt(trailerIndex + 'trailer'.length);
  const section = { trailer, entries: [], freeNumbers: [] };
  let objectNumber = 0;
  await task.forEach(text.slice(0, trailerIndex).match(TABLE_LINE_PATTERN), line => {
    const firstNumber = parseInt(line, 10);
    // Quartz lists unused object numbers as in use, at offset 0.
    if (line.endsWith('n') && firstNumber > 0) {
      section.entries.push({ objectNumber: objectNumber++, offset: firstNumber });
    } else if (line.endsWith('n') || line.endsWith('f')) {
      section.freeNumbers.push(objectNumber++);
    } else {
      objectNumber = firstNumber;
    }
  });
  return section;
}

function listStreamObjectNumbers(dict) {
  const index = getNumbers(dict, 'Index');
  const subsections = index.length > 0 ? chunk(index, 2) : [[0, getNumber(dict, 'Size')]];
  assertWithinLimit(
    'objectCount',
    sumBy(subsections, ([, count = 0]) => Math.abs(count)),
  );
  return flatMap(subsections, ([first, count = 0]) => range(first, first + count));
}

async function parseStream(text, task) {
  const stream = parseIndirectObject({
    parser: new ObjectParser(text),
    start: 0,
    end: text.length,
  });
  const [typeWidth, locationWidth, indexWidth] = getNumbers(stream.dict, 'W').map(Math.abs);
  const objectNumbers = listStreamObjectNumbers(stream.dict);
  const data = decodeStreamBytes(stream);
  const hasAllRows = objectNumbers.length * (typeWidth + locationWidth + indexWidth) <= data.length;
  if (getName(stream.dict, 'Type') !== 'XRef' || !hasAllRows) {
    throw new SyntaxError('the object is not a complete cross-reference stream');
  }

  let position = 0;
  function readField(width) {
    let value = 0;
    for (let index = 0; index < width; index++) {
      value = value * 256 + data[position++];
    }
    return value;
  }

  const section = { trailer: stream.dict, entries: [], freeNumbers: [] };
  await task.forEach(objectNumbers, objectNumber => {
    const type = typeWidth === 0 ? ENTRY_TYPES.uncompressed : readField(typeWidth);
    const location = readField(locationWidth);
    position += indexWidth;
    if (type === ENTRY_TYPES.compressed) {
      section.entries.push({ objectNumber, streamNumber: location });
    } else if (type === ENTRY_TYPES.uncompressed && location > 0) {
      section.entries.push({ objectNumber, offset: location });
    } else {
      section.freeNumbers.push(objectNumber);
    }
  });
  return section;
}

/** Reads the cross-reference table or stream at offset. Its length is unknown until its end is seen. */
export async function readSection(file, offset, task) {
  if (!file.hasPosition(offset)) {
    throw new SyntaxError(`cross-reference offset ${offset} is outside the file`);
  }
  for (let length = FIRST_READ_BYTES; ; length *= 8) {
    const text = await file.readText(offset, offset + length);
    const isTable = /^\s*xref/.test(text);
    if (!isTable && !/^\s*\d+\s+\d+\s+obj/.test(text)) {
      throw new SyntaxError(`no cross-reference section starts at offset ${offset}`);
    }
    if (text.includes(isTable ? 'startxref' : 'endstream') || text.length < length) {
      return isTable ? parseTable(text, task) : parseStream(text, task);
    }
  }
}
