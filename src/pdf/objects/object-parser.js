// Parses Latin-1 text into pdf-lib's objects. pdf-lib's own parser makes several calls for each
// byte, which is most of the time to open a file without a JIT, and it has no nesting limit.
import { PDFArray, PDFDict, PDFString } from 'pdf-lib';
import { assertNestingDepth, tryParse } from '../pdf-errors';
import { LazyMap } from './lazy-map';
import { ENTRY_PATTERN, parseScalar, SIMPLE_ITEM_PATTERN, TOKEN_PATTERN } from './tokens';

const OBJECT_HEADER_PATTERN = /[\s\0]*(\d+)\s+\d+\s*obj/y;
const STRING_DELIMITER_PATTERN = /\\[^]|[()]/g;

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
        return this.parseToken(token);
    }
  }

  /**
   * Parses a token that is a whole object. pdf-lib's objects are slow to construct, and ours never
   * change, so equal tokens share one. Dictionaries do not, since their identity names a node.
   */
  parseToken(token) {
    let object = this.objectsByToken.get(token);
    if (object) {
      return object;
    }
    if (token.startsWith('<<')) {
      return this.parseSimpleDict(token);
    }
    object = token[0] === '[' ? this.parseSimpleArray(token) : parseScalar(token);
    this.objectsByToken.set(token, object);
    return object;
  }

  parseSimpleArray(token) {
    const array = PDFArray.withContext(this.context);
    token.match(SIMPLE_ITEM_PATTERN)?.forEach(item => array.push(this.parseToken(item)));
    return array;
  }

  parseSimpleDict(token) {
    const parser = new ObjectParser(token, this.context);
    return tryParse(() => parser.parseObjectAt(0)) ?? PDFDict.withContext(this.context);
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
    const items = new Map();
    for (;;) {
      const { 1: key, 2: token, 3: delimiter, 4: end } = this.readMatch(ENTRY_PATTERN);
      if (end || delimiter === '>>') {
        return PDFDict.fromMapWithContext(new LazyMap(items, this), this.context);
      }
      if (key) {
        items.set(this.parseToken(key), token ?? this.parseObject(delimiter, depth + 1));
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
