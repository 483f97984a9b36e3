// Both functions take formatRef, which maps a source object number to its text in the output.
import { PDFArray, PDFDict, PDFRef } from 'pdf-lib';

const REFERENCE_PATTERN = /(\d+)\s+\d+\s+R/g;
// In a string, a comment or stream data, text that looks like a reference is not one.
const NEEDS_PARSING_PATTERN = /[(%\0]|stream/;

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

/**
 * Renumbers the references in an object's source text, or returns undefined if that is not safe.
 * A tagged form has thousands of such objects, and parsing them would take most of an export.
 */
export function copyObjectText(text, formatRef) {
  return !text?.trim() || NEEDS_PARSING_PATTERN.test(text)
    ? undefined
    : text.replace(REFERENCE_PATTERN, (_, objectNumber) => formatRef(Number(objectNumber)));
}
