// A section is `{ trailer, entries, freeNumbers }`. An entry is `{ objectNumber, offset }` or, for
// an object in an object stream, `{ objectNumber, streamNumber }`.
import { ObjectParser } from '../objects/object-parser';
import { parseCrossReferenceStream } from './cross-reference-stream';

const FIRST_READ_BYTES = 8 * 1024;
// Without \b, a long run of digits would be searched from each of its positions.
const TABLE_LINE_PATTERN = /\b\d+ +\d+(?: +[nf])?/g;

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
      return isTable ? parseTable(text, task) : parseCrossReferenceStream(text, task);
    }
  }
}
