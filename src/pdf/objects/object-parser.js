// Parses Latin-1 text into pdf-lib's objects. pdf-lib's own parser makes several calls for each
// byte, which is most of the time to open a file without a JIT, and it has no nesting limit.
import {
  PDFArray,
  PDFBool,
  PDFDict,
  PDFHexString,
  PDFNull,
  PDFNumber,
  PDFRef,
  PDFString,
} from 'pdf-lib';
import { assertNestingDepth } from '../pdf-errors';
import { toName } from './pdf-values';

const SPACE = '[\\0\\t\\n\\f\\r ]';
const REGULAR = '[^\\0\\t\\n\\f\\r ()<>[\\]/%]';
const COMMENT = '%[^\\r\\n]*[\\r\\n]';
const TOKEN_SOURCES = {
  name: `/${REGULAR}*`,
  reference: `\\d+${SPACE}+\\d+${SPACE}+R`,
  numberOrKeyword: `${REGULAR}+`,
  delimiter: '<<|>>|[[\\](]',
  hexString: '<[^<>]*>',
};
const TOKEN_PATTERN = new RegExp(
  `${SPACE}*(?:${COMMENT}${SPACE}*)*(${Object.values(TOKEN_SOURCES).join('|')})`,
  'y',
);
const OBJECT_HEADER_PATTERN = /[\s\0]*(\d+)\s+\d+\s*obj/y;
const STRING_DELIMITER_PATTERN = /(\\[^]|[()])/g;

const OBJECTS_BY_KEYWORD = new Map([
  ['true', PDFBool.True],
  ['false', PDFBool.False],
  ['null', PDFNull],
]);

function parseScalar(token) {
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
  if (!OBJECTS_BY_KEYWORD.has(token)) {
    throw new SyntaxError(`unexpected token '${token.slice(0, 20)}'`);
  }
  return OBJECTS_BY_KEYWORD.get(token);
}

/** Reads objects at any position in text. It stops before a stream's data. */
export class ObjectParser {
  /** Parsed dictionaries and arrays resolve their references through `context.lookup`. */
  constructor(text, context = { lookup: object => object }) {
    this.text = text;
    this.context = context;
    this.position = 0;
    this.scalarsByToken = new Map();
  }

  /** Parses the `12 0 obj` at position, and returns the object number. */
  parseHeaderAt(position) {
    this.position = position;
    return Number(this.readMatch(OBJECT_HEADER_PATTERN));
  }

  parseObjectAt(position) {
    this.position = position;
    return this.parseObject(this.readMatch(TOKEN_PATTERN), 1);
  }

  parseIndirectObjectAt(position) {
    this.parseHeaderAt(position);
    return this.parseObjectAt(this.position);
  }

  /** Advances past the next match of pattern, and returns its first group. */
  readMatch(pattern) {
    pattern.lastIndex = this.position;
    const match = pattern.exec(this.text);
    if (!match) {
      throw new SyntaxError(`unexpected text or end at position ${this.position}`);
    }
    this.position = pattern.lastIndex;
    return match[1];
  }

  parseObject(token, depth) {
    switch (token) {
      case '<<':
        return this.parseDict(depth);
      case '[':
        return this.parseArray(depth);
      case '(':
        return this.parseString();
      default:
        return this.scalarsByToken.get(token) ?? this.addScalar(token);
    }
  }

  /** pdf-lib's scalars are slow to construct and never change, so equal tokens share one. */
  addScalar(token) {
    const scalar = parseScalar(token);
    this.scalarsByToken.set(token, scalar);
    return scalar;
  }

  parseArray(depth) {
    assertNestingDepth('an array', depth);
    const array = PDFArray.withContext(this.context);
    let token;
    while ((token = this.readMatch(TOKEN_PATTERN)) !== ']') {
      array.push(this.parseObject(token, depth + 1));
    }
    return array;
  }

  parseDict(depth) {
    assertNestingDepth('a dictionary', depth);
    const entries = new Map();
    let key;
    while ((key = this.readMatch(TOKEN_PATTERN)) !== '>>') {
      if (key[0] !== '/') {
        throw new SyntaxError(`a dictionary key before position ${this.position} is not a name`);
      }
      const name = this.scalarsByToken.get(key) ?? this.addScalar(key);
      entries.set(name, this.parseObject(this.readMatch(TOKEN_PATTERN), depth + 1));
    }
    return PDFDict.fromMapWithContext(entries, this.context);
  }

  parseString() {
    const start = this.position;
    for (let depth = 1; depth > 0;) {
      const delimiter = this.readMatch(STRING_DELIMITER_PATTERN);
      depth += Number(delimiter === '(') - Number(delimiter === ')');
    }
    return PDFString.of(this.text.slice(start, this.position - 1));
  }
}
