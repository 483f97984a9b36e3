import { PDFHexString, PDFObjectParser } from 'pdf-lib';
import { assertNestingDepth } from '../pdf-errors';
import { toName } from './pdf-values';
import { TextByteStream } from './text-byte-stream';

const NAME_PATTERN = /\/([^\0\t\n\f\r ()<>[\]{}/%]*)/y;
const HEX_STRING_PATTERN = /<([^>]*)>/y;
const OBJECT_HEADER_PATTERN = /[\s\0]*(\d+)\s+\d+\s*obj/y;

/** pdf-lib's parser with random access and a nesting limit. It stops before a stream's data. */
export class ObjectParser extends PDFObjectParser {
  /** text is Latin-1. Parsed dictionaries resolve their references through `context.lookup`. */
  constructor(text, context = { lookup: object => object }) {
    super(new TextByteStream(text), context);
    this.text = text;
    this.depth = 0;
  }

  getPosition() {
    return this.bytes.index;
  }

  /** Consumes a match of a sticky pattern, and returns its first group. */
  parseToken(pattern) {
    pattern.lastIndex = this.bytes.index;
    const match = pattern.exec(this.text);
    if (!match) {
      throw new SyntaxError(`expected ${pattern} at index ${this.bytes.index}`);
    }
    this.bytes.index = pattern.lastIndex;
    return match[1];
  }

  /** Parses the `12 0 obj` at position, and returns the object number. */
  parseHeaderAt(position) {
    this.bytes.moveTo(position);
    return Number(this.parseToken(OBJECT_HEADER_PATTERN));
  }

  parseObjectAt(position) {
    this.bytes.moveTo(position);
    this.depth = 0;
    return this.parseObject();
  }

  parseIndirectObjectAt(position) {
    this.parseHeaderAt(position);
    return this.parseObjectAt(this.getPosition());
  }

  parseDictOrStream() {
    assertNestingDepth('a dictionary', ++this.depth);
    const dict = this.parseDict();
    this.depth--;
    return dict;
  }

  parseArray() {
    assertNestingDepth('an array', ++this.depth);
    const array = super.parseArray();
    this.depth--;
    return array;
  }

  parseName() {
    return toName(this.parseToken(NAME_PATTERN));
  }

  // pdf-lib would decode the white space in a hexadecimal string as digits.
  parseHexString() {
    return PDFHexString.of(this.parseToken(HEX_STRING_PATTERN).replace(/\s/g, ''));
  }
}
