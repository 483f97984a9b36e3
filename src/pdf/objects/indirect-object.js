import { PDFDict, PDFRawStream } from 'pdf-lib';
import { getNumber } from './pdf-values';

export const KEYWORD_WINDOW_BYTES = 32;
export const STREAM_END_PATTERN = /^\s*endstream/;
const STREAM_START_PATTERN = /^\s*stream(?: *\r\n| *\n| *\r)?/;

/** Returns where the data starts if the dictionary that parser has just read begins a stream. */
export function findStreamStart(parser) {
  const position = parser.getPosition();
  const match = STREAM_START_PATTERN.exec(
    parser.readText(position, position + KEYWORD_WINDOW_BYTES),
  );
  return match ? position + match[0].length : undefined;
}

function findStreamEnd({ parser, end }, dict, dataStart) {
  const declaredEnd = dataStart + (getNumber(dict, 'Length') ?? 0);
  if (STREAM_END_PATTERN.test(parser.readText(declaredEnd, declaredEnd + KEYWORD_WINDOW_BYTES))) {
    return declaredEnd;
  }
  return dataStart + parser.readText(dataStart, end).search(/\r?\n?(?:endstream|endobj)|$/);
}

/** Parses the object at location (`{ parser, start, end }`). A wrong /Length is tolerated. */
export function parseIndirectObject(location) {
  const { parser, start } = location;
  const object = parser.parseIndirectObjectAt(start);
  const dataStart = object instanceof PDFDict ? findStreamStart(parser) : undefined;
  if (dataStart === undefined) {
    return object;
  }
  const dataEnd = findStreamEnd(location, object, dataStart);
  return PDFRawStream.of(object, parser.data.subarray(dataStart, dataEnd));
}
