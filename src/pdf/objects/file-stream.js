import { PDFStream } from 'pdf-lib';

/** A stream whose data stays on disk, from start to end in file (see input-file.js). */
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
}
