// Typed access to dictionaries. Real files hold any type under any key, so each getter follows an
// indirect reference and treats a missing dictionary or a value of another type as absent.
import { utf8toString } from '@exodus/bytes/utf8.js';
import { PDFArray, PDFDict, PDFHexString, PDFName, PDFNumber, PDFStream, PDFString } from 'pdf-lib';
import { tryParse } from '../pdf-errors';

// Printable ASCII without the backslash, which needs no decoding.
const PLAIN_ASCII_PATTERN = /^[ -[\]-~]*$/;
const UTF8_BYTE_ORDER_MARK = 'ï»¿';

const namesByText = new Map();

/** Returns the name that is written as `/text`. pdf-lib alone misreads lowercase `#xx` escapes. */
export function toName(text) {
  let name = namesByText.get(text);
  if (!name) {
    name = PDFName.of(text.replace(/#[\da-f]{2}/gi, escape => escape.toUpperCase()));
    namesByText.set(text, name);
  }
  return name;
}

export function decodeName(name) {
  const text = name.asString().slice(1);
  return text.includes('#')
    ? (tryParse(() => utf8toString(name.asBytes())) ?? name.decodeText())
    : text;
}

/** Returns the text of a string object, or undefined for any other object. */
export function decodeText(object) {
  if (!(object instanceof PDFString || object instanceof PDFHexString)) {
    return undefined;
  }
  if (object instanceof PDFString && PLAIN_ASCII_PATTERN.test(object.asString())) {
    return object.asString();
  }
  const text = object.decodeText();
  return text.startsWith(UTF8_BYTE_ORDER_MARK)
    ? tryParse(() => utf8toString(object.asBytes().subarray(UTF8_BYTE_ORDER_MARK.length)))
    : text;
}

/** Returns the entry as it is stored, which may be an indirect reference. */
export function getEntry(dict, key) {
  return dict?.get(toName(key));
}

export function getValue(dict, key) {
  const entry = dict?.get(toName(key));
  return entry && dict.context.lookup(entry);
}

export function getDict(dict, key) {
  const value = getValue(dict, key);
  return value instanceof PDFDict ? value : undefined;
}

export function getStream(dict, key) {
  const value = getValue(dict, key);
  return value instanceof PDFStream ? value : undefined;
}

export function getNumber(dict, key) {
  const value = getValue(dict, key);
  return value instanceof PDFNumber ? value.asNumber() : undefined;
}

/** Returns a name's text, without the slash. */
export function getName(dict, key) {
  const value = getValue(dict, key);
  return value instanceof PDFName ? decodeName(value) : undefined;
}

export function getText(dict, key) {
  return decodeText(getValue(dict, key));
}

/** Returns an array's items as they are stored. A single value counts as an array of one. */
export function getEntries(dict, key) {
  const value = getValue(dict, key);
  if (value instanceof PDFArray) {
    return value.asArray();
  }
  return value ? [getEntry(dict, key)] : [];
}

/** Returns an array's resolved items. A single value counts as an array of one. */
export function getValues(dict, key) {
  return getEntries(dict, key).map(entry => dict.context.lookup(entry));
}

export function getNumbers(dict, key) {
  return getValues(dict, key)
    .filter(value => value instanceof PDFNumber)
    .map(value => value.asNumber());
}

/** Returns the node for an entry that is a dictionary: `{ ref, dict }`, with no ref if direct. */
export function resolveNode(context, entry) {
  const dict = context.lookup(entry);
  return dict instanceof PDFDict ? { ref: dict === entry ? undefined : entry, dict } : undefined;
}

/** Returns the nodes of the dictionaries under key. */
export function getNodes(dict, key) {
  return getEntries(dict, key)
    .map(entry => resolveNode(dict.context, entry))
    .filter(Boolean);
}

/** bitPosition counts from 1, as in the PDF specification's tables of flags. */
export function hasFlag(flags, bitPosition) {
  // eslint-disable-next-line no-bitwise
  return (flags & (1 << (bitPosition - 1))) !== 0;
}
