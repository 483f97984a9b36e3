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
const SEPARATOR = `${SPACE}*(?:%[^\\r\\n]*[\\r\\n]${SPACE}*)*`;
const TOKEN_SOURCES = {
  name: `/${REGULAR}*(?!${REGULAR})`,
  reference: `\\d+${SPACE}+\\d+${SPACE}+R`,
  // An array or dictionary that reaches the end of its object is an error.
  numberOrKeyword: `(?!endobj|stream)${REGULAR}+`,
  // Every page repeats these two, and as single tokens they are parsed only once.
  numberArray: '\\[[-.\\d ]*\\]',
  emptyDict: `<<${SPACE}*>>`,
  delimiter: '<<|>>|[[\\](]',
  hexString: '<[^<>]*>',
};
const TOKEN = `${SEPARATOR}(${Object.values(TOKEN_SOURCES).join('|')})`;
const TOKEN_PATTERN = new RegExp(TOKEN, 'y');
// A key and the first token of its value, the end of the dictionary, or a stray token.
const ENTRY_PATTERN = new RegExp(
  `${SEPARATOR}(?:(${TOKEN_SOURCES.name})${TOKEN}|(>>)|${TOKEN_SOURCES.numberOrKeyword}|[)\\]])`,
  'y',
);
const OBJECT_HEADER_PATTERN = /[\s\0]*(\d+)\s+\d+\s*obj/y;
const STRING_DELIMITER_PATTERN = /\\[^]|[()]/g;

const OBJECTS_BY_KEYWORD = new Map([
  ['true', PDFBool.True],
  ['false', PDFBool.False],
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
  if (token === '>>' || token === ']') {
    throw new SyntaxError(`unexpected token '${token}'`);
  }
  return OBJECTS_BY_KEYWORD.get(token) ?? PDFNull;
}

/** Reads objects at any position in text. It stops before a stream's data. */
export class ObjectParser {
  /** Parsed dictionaries and arrays resolve their references through `context.lookup`. */
  constructor(text, context = { lookup: object => object }) {
    this.text = text;
    this.context = context;
    this.position = 0;
    this.objectsByToken = new Map();
  }

  /** Parses the `12 0 obj` at position, and returns the object number. */
  parseHeaderAt(position) {
    this.position = position;
    return Number(this.readMatch(OBJECT_HEADER_PATTERN)[1]);
  }

  parseObjectAt(position) {
    this.position = position;
    return this.parseObject(this.readMatch(TOKEN_PATTERN)[1], 1);
  }

  parseIndirectObjectAt(position) {
    this.parseHeaderAt(position);
    return this.parseObjectAt(this.position);
  }

  /** Advances past the next match of pattern, and returns it. */
  readMatch(pattern) {
    pattern.lastIndex = this.position;
    const match = pattern.exec(this.text);
    if (!match) {
      throw new SyntaxError(`unexpected text or end at position ${this.position}`);
    }
    this.position = pattern.lastIndex;
    return match;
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
        return this.objectsByToken.get(token) ?? this.parseToken(token);
    }
  }

  /** pdf-lib's objects are slow to construct, and ours never change, so equal tokens share one. */
  parseToken(token) {
    let object;
    if (token[0] === '[') {
      object = PDFArray.withContext(this.context);
      token.match(/[-.\d]+/g)?.forEach(item => object.push(this.parseObject(item)));
    } else if (token[1] === '<') {
      object = PDFDict.withContext(this.context);
    } else {
      object = parseScalar(token);
    }
    this.objectsByToken.set(token, object);
    return object;
  }

  parseArray(depth) {
    assertNestingDepth('an array', depth);
    const array = PDFArray.withContext(this.context);
    let token;
    while ((token = this.readMatch(TOKEN_PATTERN)[1]) !== ']') {
      array.push(this.parseObject(token, depth + 1));
    }
    return array;
  }

  /** As in a viewer, a stray token or a key with no value does not cost the other entries. */
  parseDict(depth) {
    assertNestingDepth('a dictionary', depth);
    const entries = new Map();
    for (;;) {
      const { 1: key, 2: token, 3: end } = this.readMatch(ENTRY_PATTERN);
      if (end || token === '>>') {
        return PDFDict.fromMapWithContext(entries, this.context);
      }
      if (key) {
        const name = this.objectsByToken.get(key) ?? this.parseToken(key);
        entries.set(name, this.parseObject(token, depth + 1));
      }
    }
  }

  parseString() {
    const start = this.position;
    for (let depth = 1; depth > 0;) {
      const delimiter = this.readMatch(STRING_DELIMITER_PATTERN)[0];
      depth += Number(delimiter === '(') - Number(delimiter === ')');
    }
    return PDFString.of(this.text.slice(start, this.position - 1));
  }
}
