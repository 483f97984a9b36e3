/** The input that pdf-lib's parsers expect, over Latin-1 text instead of a Uint8Array. */
export class TextByteStream {
  constructor(text) {
    this.text = text;
    this.index = 0;
  }

  moveTo(index) {
    this.index = index;
  }

  next() {
    return this.text.charCodeAt(this.index++);
  }

  assertNext(expectedByte) {
    if (this.text.charCodeAt(this.index++) !== expectedByte) {
      throw new SyntaxError(`expected byte ${expectedByte} before index ${this.index}`);
    }
  }

  peek() {
    return this.text.charCodeAt(this.index);
  }

  peekAhead(distance) {
    return this.text.charCodeAt(this.index + distance);
  }

  done() {
    return !(this.index >= 0 && this.index < this.text.length);
  }

  offset() {
    return this.index;
  }

  position() {
    return { line: 0, column: this.index, offset: this.index };
  }
}
