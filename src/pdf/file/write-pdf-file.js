// The one writer. It walks the objects that the trailer reaches, so whatever an edit has
// disconnected, such as a deleted page or a replaced value, is absent from the output.
import chunk from 'lodash/chunk';
import { PDFStream } from 'pdf-lib';
import { FileStream } from '../objects/streams';
import { copyDict } from '../objects/object-builders';
import { copyObjectText, serializeObject } from './object-serializer';
import { writeOutputFile } from './output-file';

// The comment's high bytes tell transfer programs that the file is binary.
const HEADER = '%PDF-1.7\n%\xe2\xe3\xcf\xd3\n';
const STREAM_FOOTER = '\nendstream\nendobj\n';
const CROSS_REFERENCE_LINES_PER_STEP = 1000;

const formatCrossReferenceLine = offset => `${String(offset).padStart(10, '0')} 00000 n \n`;

class PdfWriter {
  constructor(output, task) {
    this.output = output;
    this.task = task;
    /** The reachable objects found so far. An object's output number is its index plus one. */
    this.targets = [];
    this.offsets = [];
    this.formattersByRevision = new Map();
  }

  /** Returns the formatRef of a revision. It queues each object on the first reference to it. */
  getRefFormatter(revision) {
    if (!this.formattersByRevision.has(revision)) {
      const textsByNumber = new Map();
      this.formattersByRevision.set(revision, objectNumber => {
        let text = textsByNumber.get(objectNumber);
        if (!text) {
          text = this.queueObject(revision, objectNumber);
          textsByNumber.set(objectNumber, text);
        }
        return text;
      });
    }
    return this.formattersByRevision.get(revision);
  }

  queueObject(revision, objectNumber) {
    const target = revision.resolveTarget(objectNumber);
    if (target.revision !== revision || target.objectNumber !== objectNumber) {
      return this.getRefFormatter(target.revision)(target.objectNumber);
    }
    return revision.hasObject(objectNumber) ? `${this.targets.push(target)} 0 R` : 'null';
  }

  flushIfFull() {
    return this.output.isBufferFull() ? this.output.flushBuffer() : undefined;
  }

  async copyFileStream(stream) {
    await this.output.copyFileStream(stream, this.task);
    this.output.writeText(STREAM_FOOTER);
  }

  writeStream(stream, formatRef) {
    const dict = copyDict(stream.dict, { Length: stream.getContentsSize() });
    this.output.writeText(`${serializeObject(dict, formatRef)}\nstream\n`);
    if (stream instanceof FileStream) {
      return this.copyFileStream(stream);
    }
    this.output.writeText(stream.text + STREAM_FOOTER);
    return this.flushIfFull();
  }

  /** Returns a promise only if it has to touch the disk. */
  writeObject({ revision, objectNumber }) {
    const formatRef = this.getRefFormatter(revision);
    this.output.writeText(`${this.offsets.push(this.output.position)} 0 obj\n`);
    let text = copyObjectText(revision.getUnchangedText(objectNumber) ?? '', formatRef);
    if (text === undefined) {
      const object = revision.getObject(objectNumber);
      if (object instanceof PDFStream) {
        return this.writeStream(object, formatRef);
      }
      text = object ? serializeObject(object, formatRef) : 'null';
    }
    this.output.writeText(`${text}\nendobj\n`);
    return this.flushIfFull();
  }

  async writeCrossReference() {
    this.output.writeText(`xref\n0 ${this.offsets.length + 1}\n0000000000 65535 f \n`);
    await this.task.forEach(chunk(this.offsets, CROSS_REFERENCE_LINES_PER_STEP), offsets => {
      this.output.writeText(offsets.map(formatCrossReferenceLine).join(''));
      return this.flushIfFull();
    });
  }

  async writeFile({ revision, trailer, onPosition }) {
    const serializeTrailer = Size =>
      serializeObject(copyDict(undefined, { ...trailer, Size }), this.getRefFormatter(revision));
    // Serializing the trailer queues the first objects.
    serializeTrailer();
    this.output.writeText(HEADER);
    await this.task.forEach(this.targets, target => {
      onPosition?.(this.output.position);
      return this.writeObject(target);
    });
    const crossReferenceOffset = this.output.position;
    await this.writeCrossReference();
    this.output.writeText(`trailer\n${serializeTrailer(this.offsets.length + 1)}\n`);
    this.output.writeText(`startxref\n${crossReferenceOffset}\n%%EOF\n`);
  }
}

/**
 * Writes all that trailer (plain data, with references in revision) reaches. onPosition, which is
 * optional, receives the number of bytes written so far. A failure leaves no file.
 */
export function writePdfFile(fileSystem, { outputPath, task, revision, trailer, onPosition }) {
  return writeOutputFile(fileSystem, outputPath, output =>
    new PdfWriter(output, task).writeFile({ revision, trailer, onPosition }),
  );
}
