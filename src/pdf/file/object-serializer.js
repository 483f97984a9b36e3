// Both functions take formatRef, which maps a source object number to its text in the output.
import { PDFArray, PDFDict, PDFRef } from 'pdf-lib';

const REFERENCE_PATTERN = /\b\d+\s+\d+\s+R/g;
const DIRECT_LENGTH_PATTERN = /\/Length (\d+)\s*[/>]/;
const STREAM_START_PATTERN = />>\s*stream\r?\n/;

export function serializeObject(object, formatRef) {
  if (object instanceof PDFRef) {
    return formatRef(object.objectNumber);
  }
  if (object instanceof PDFDict) {
    let text = '<<';
    object.asMap().forEach((value, key) => {
      text += `${key.asString()} ${serializeObject(value, formatRef)}`;
    });
    return `${text} >>`;
  }
  if (object instanceof PDFArray) {
    const items = object.asArray().map(item => serializeObject(item, formatRef));
    return `[${items.join(' ')}]`;
  }
  return object.toString();
}

function renumberReferences(text, formatRef) {
  // In a string or a comment, text that looks like a reference is not one. NUL is white space.
  const needsParsing = text.includes('(') || text.includes('%') || text.includes('\0');
  if (needsParsing || text.trim() === '') {
    return undefined;
  }
  return text.includes('R')
    ? text.replace(REFERENCE_PATTERN, reference => formatRef(parseInt(reference, 10)))
    : text;
}

function copyStreamText(text, formatRef) {
  const start = STREAM_START_PATTERN.exec(text);
  const head = start ? text.slice(0, start.index + start[0].length) : '';
  const length = DIRECT_LENGTH_PATTERN.exec(head)?.[1];
  const hasCorrectLength =
    length && text.slice(head.length + Number(length)).trim() === 'endstream';
  const newHead = hasCorrectLength && renumberReferences(head, formatRef);
  return newHead ? newHead + text.slice(head.length) : undefined;
}

/**
 * Renumbers the references in an object's source text, or returns undefined if that is not safe.
 * A tagged form has thousands of such objects, and parsing them would take most of an export.
 */
export function copyObjectText(text, formatRef) {
  return text.includes('stream')
    ? copyStreamText(text, formatRef)
    : renumberReferences(text, formatRef);
}
