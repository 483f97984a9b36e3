import { PDFStream } from 'pdf-lib';
import { createObject } from './object-builders';

/** A stream whose encoded data is in memory, as Latin-1 text. */
export class MemoryStream extends PDFStream {
  constructor(dict, text) {
    super(dict);
    this.text = text;
  }

  getContentsSize() {
    return this.text.length;
  }

  readText() {
    return this.text;
  }

  replaceDict(dict) {
    return new MemoryStream(dict, this.text);
  }
}

/** A stream whose encoded data stays on disk, from start to end in file (see input-file.js). */
export class FileStream extends PDFStream {
  constructor(dict, { file, start, end }) {
    super(dict);
    this.file = file;
    this.start = start;
    this.end = end;
  }

  getContentsSize() {
    return this.end - this.start;
  }

  readText() {
    return this.file.readText(this.start, this.end);
  }

  replaceDict(dict) {
    return new FileStream(dict, this);
  }
}

/** Builds a stream from Latin-1 text and a plain dictionary. */
export function createStream(text, dictLiteral = {}) {
  return new MemoryStream(createObject(dictLiteral), text);
}
