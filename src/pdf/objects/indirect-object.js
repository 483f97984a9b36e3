import { PDFDict } from 'pdf-lib';
import { getNumber } from './pdf-values';
import { MemoryStream } from './streams';
import { STREAM_START_PATTERN } from './tokens';

export const KEYWORD_WINDOW_BYTES = 32;
export const STREAM_END_PATTERN = /^\s*endstream/;

/** Returns where the data starts if the dictionary that parser has just read begins a stream. */
export function findStreamStart({ text, position }) {
  STREAM_START_PATTERN.lastIndex = position;
  return STREAM_START_PATTERN.test(text) ? STREAM_START_PATTERN.lastIndex : undefined;
}

function sliceStreamData({ parser: { text }, end }, dict, dataStart) {
  const declaredEnd = dataStart + (getNumber(dict, 'Length') ?? 0);
  const followingText = text.slice(declaredEnd, declaredEnd + KEYWORD_WINDOW_BYTES);
  if (declaredEnd < end && STREAM_END_PATTERN.test(followingText)) {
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
