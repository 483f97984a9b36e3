import { ObjectParser } from './object-parser';
import { getNumber } from './pdf-values';
import { decodeStreamText } from './stream-decoding';

/** Decodes an object stream. `locations` maps each object number to `{ parser, start, end }`. */
export function indexObjectStream(stream) {
  const text = decodeStreamText(stream);
  const parser = new ObjectParser(text, stream.dict.context);
  const firstOffset = getNumber(stream.dict, 'First');
  const header = text.slice(0, firstOffset).match(/\d+/g).map(Number);
  const locations = new Map();
  for (let index = 0; index + 1 < header.length; index += 2) {
    const start = firstOffset + header[index + 1];
    const end = index + 3 < header.length ? firstOffset + header[index + 3] : text.length;
    locations.set(header[index], { parser, start, end });
  }
  return { locations, decodedSize: text.length };
}

/** The writer copies the text from start to end, so an object that runs past end is an error. */
export function parseCompressedObject({ parser, start, end }) {
  const object = parser.parseObjectAt(start);
  if (end > start && parser.position > end) {
    throw new SyntaxError(`the object at position ${start} overlaps the next one`);
  }
  return object;
}
