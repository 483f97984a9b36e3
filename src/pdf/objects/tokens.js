// The lexical syntax of PDF objects, as sticky patterns.
import { PDFBool, PDFHexString, PDFNull, PDFNumber, PDFRef } from 'pdf-lib';
import { toName } from './pdf-values';

const SPACE = '[\\0\\t\\n\\f\\r ]';
const REGULAR = '[^\\0\\t\\n\\f\\r ()<>[\\]/%]';
const SEPARATOR = `${SPACE}*(?:%[^\\r\\n]*[\\r\\n]${SPACE}*)*`;

const NAME = `/${REGULAR}*(?!${REGULAR})`;
const REFERENCE = `\\d+${SPACE}+\\d+${SPACE}+R`;
// An array or a dictionary that reaches the end of its object is an error.
const NUMBER_OR_KEYWORD = `(?!endobj|stream)${REGULAR}+`;
const DELIMITER = '<<|>>|[[\\](]';
const HEX_STRING = '<[^<>]*>';
// Each match is slow without a JIT, so these two are single tokens. A simple array has only numbers
// and references. A simple dictionary has no string or comment, and at most one level of
// dictionaries inside it.
const SIMPLE_ARRAY = '\\[[-.\\dR \\r\\n]*\\]';
const SIMPLE_DICT = '<<[^<>(%]*(?:<<[^<>(%]*>>[^<>(%]*)*>>';
const WHOLE_OBJECT = [NAME, REFERENCE, SIMPLE_ARRAY, NUMBER_OR_KEYWORD, HEX_STRING].join('|');
const ENTRY = `(${NAME})${SEPARATOR}(?:(${WHOLE_OBJECT}|${SIMPLE_DICT})|(${DELIMITER}))`;
const STRAY_TOKEN = `${NUMBER_OR_KEYWORD}|[)\\]]`;

/** Captures a token. */
export const TOKEN_PATTERN = new RegExp(`${SEPARATOR}(${WHOLE_OBJECT}|${DELIMITER})`, 'y');
/**
 * Captures a key with its whole value or with the delimiter that follows it, or the end of a
 * dictionary, or nothing.
 */
export const ENTRY_PATTERN = new RegExp(`${SEPARATOR}(?:${ENTRY}|(>>)|${STRAY_TOKEN})`, 'y');
/** Matches each item of a simple array. */
export const SIMPLE_ITEM_PATTERN = new RegExp(`${REFERENCE}|[-.\\d]+|R`, 'g');
/** The keyword that follows a stream's dictionary, up to the first byte of data. */
export const STREAM_START_PATTERN = new RegExp(`${SEPARATOR}stream(?: *\\r\\n| *\\n| *\\r)?`, 'y');

const BOOLEANS_BY_KEYWORD = new Map([
  ['true', PDFBool.True],
  ['false', PDFBool.False],
]);

/** Parses a name, a hexadecimal string, a number, a reference or a keyword. An unknown one is null. */
export function parseScalar(token) {
  if (token[0] === '/') {
    return toName(token.slice(1));
  }
  if (token[0] === '<') {
    return PDFHexString.of(token.replace(/[^\da-f]/gi, ''));
  }
  const number = parseFloat(token);
  if (Number.isFinite(number)) {
    return token.endsWith('R') ? PDFRef.of(Math.abs(number)) : PDFNumber.of(number);
  }
  if (token === '>>' || token === ']') {
    throw new SyntaxError(`unexpected token '${token}'`);
  }
  return BOOLEANS_BY_KEYWORD.get(token) ?? PDFNull;
}
