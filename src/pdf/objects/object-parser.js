import { latin1toString } from '@exodus/bytes/single-byte.js';
import { PDFHexString, PDFParser } from 'pdf-lib';
import { assertNestingDepth } from '../pdf-errors';
import { toName } from './pdf-values';

const NAME_TERMINATORS = '\0\t\n\f\r ()<>[]{}/%';
const IS_NAME_BYTE = Array.from(
  { length: 256 },
  (_, byte) => !NAME_TERMINATORS.includes(String.fromCharCode(byte)),
);

/** pdf-lib's parser with random access and a nesting limit. It stops before a stream's data. */
export class ObjectParser extends PDFParser {
  /** Parsed dictionaries resolve their references through `context.lookup`. */
  constructor(data, context) {
    super(data);
    this.data = data;
    this.context = context ?? this.context;
    this.depth = 0;
  }

  getPosition() {
    return this.bytes.offset();
  }

  readText(start, end) {
    return latin1toString(this.data.subarray(start, end));
  }

  parseIntegerAt(position) {
    this.bytes.moveTo(position);
    this.skipWhitespace();
    return this.parseRawInt();
  }

  parseObjectAt(position) {
    this.bytes.moveTo(position);
    this.depth = 0;
    return this.parseObject();
  }

  /** Parses the object after the `12 0 obj` header at position. */
  parseIndirectObjectAt(position) {
    this.bytes.moveTo(position);
    this.parseIndirectObjectHeader();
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
    let position = this.getPosition() + 1;
    let text = '';
    while (IS_NAME_BYTE[this.data[position]]) {
      text += String.fromCharCode(this.data[position++]);
    }
    this.bytes.moveTo(position);
    return toName(text);
  }

  // pdf-lib would decode the white space in a hexadecimal string as digits.
  parseHexString() {
    return PDFHexString.of(super.parseHexString().asString().replace(/\s/g, ''));
  }
}
