import { PDFDict } from 'pdf-lib';
import { getNumber } from './pdf-values';
import { MemoryStream } from './streams';

export const KEYWORD_WINDOW_BYTES = 32;
export const STREAM_END_PATTERN = /^\s*endstream/;
const STREAM_START_PATTERN = /^\s*stream(?: *\r\n| *\n| *\r)?/;

const getKeywordWindow = (text, position) => text.slice(position, position + KEYWORD_WINDOW_BYTES);

/** Returns where the data starts if the dictionary that parser has just read begins a stream. */
export function findStreamStart(parser) {
  const { position } = parser;
  const match = STREAM_START_PATTERN.exec(getKeywordWindow(parser.text, position));
  return match ? position + match[0].length : undefined;
}

function sliceStreamData({ parser: { text }, end }, dict, dataStart) {
  const declaredEnd = dataStart + (getNumber(dict, 'Length') ?? 0);
  if (declaredEnd < end && STREAM_END_PATTERN.test(getKeywordWindow(text, declaredEnd))) {
    return text.slice(dataStart, declaredEnd);
  }
  return text.slice(dataStart, end).split(/\r?\n?(?:endstream|endobj)/, 1)[0];
}

/** Parses the object at location (`{ parser, start, end }`). A wrong /Length is tolerated. */
export function parseIndirectObject(location) {
  const object = location.parser.parseIndirectObjectAt(location.start);
  const dataStart = object instanceof PDFDict ? findStreamStart(location.parser) : undefined;
  return dataStart === undefined
    ? object
    : new MemoryStream(object, sliceStreamData(location, object, dataStart));
}
