import { PDFNull, PDFRef } from 'pdf-lib';
import { assertWithinLimit, rethrowAppError, tryParse } from '../pdf-errors';
import { parseIndirectObject } from './indirect-object';
import { indexObjectStream, parseCompressedObject } from './object-stream';

/**
 * The indirect objects of one file, parsed on first use. As in a viewer, an object that is missing
 * or cannot be parsed is absent. Objects are shared by all users of the file: never change one.
 */
export class ObjectStore {
  /**
   * entries maps an object number to `{ streamNumber }` for an object in an object stream, or to
   * `{ offset }`. object-loader.js gives each of the latter a `location` or a `fileStream`.
   */
  constructor(entries = new Map()) {
    this.entries = entries;
    this.objects = new Map();
    this.objectStreams = new Map();
    this.decodedSize = 0;
  }

  /** Resolves an indirect reference, and returns any other object as it is. */
  lookup(object) {
    return object instanceof PDFRef ? this.getObject(object.objectNumber) : object;
  }

  getObject(objectNumber) {
    if (!this.objects.has(objectNumber)) {
      // An object that needs itself to be parsed, as its own /Length for example, finds it absent.
      this.objects.set(objectNumber, undefined);
      try {
        const object = this.parseObject(objectNumber);
        this.objects.set(objectNumber, object === PDFNull ? undefined : object);
      } catch (error) {
        this.objects.delete(objectNumber);
        rethrowAppError(error);
      }
    }
    return this.objects.get(objectNumber);
  }

  /** Returns an object's unparsed text, or undefined if it is on disk or its end is ambiguous. */
  getObjectText(objectNumber) {
    const entry = this.entries.get(objectNumber);
    const location = entry && this.locateObject(objectNumber, entry);
    if (!location) {
      return undefined;
    }
    const text = location.parser.text.slice(location.start, location.end);
    if (entry.streamNumber !== undefined) {
      return text;
    }
    const end = text.indexOf('endobj');
    const hasOneEnd = end !== -1 && end === text.lastIndexOf('endobj');
    return hasOneEnd ? text.slice(text.indexOf('obj') + 'obj'.length, end) : undefined;
  }

  /** Returns the location of each object in an object stream, by object number. */
  getObjectStreamLocations(streamNumber) {
    if (!this.objectStreams.has(streamNumber)) {
      const index = tryParse(() => indexObjectStream(this.getObject(streamNumber)));
      this.decodedSize += index?.decodedSize ?? 0;
      assertWithinLimit('decodedSize', this.decodedSize);
      this.objectStreams.set(streamNumber, index?.locations ?? new Map());
    }
    return this.objectStreams.get(streamNumber);
  }

  locateObject(objectNumber, entry) {
    return entry.streamNumber === undefined
      ? entry.location
      : this.getObjectStreamLocations(entry.streamNumber).get(objectNumber);
  }

  parseObject(objectNumber) {
    const entry = this.entries.get(objectNumber);
    const location = entry && this.locateObject(objectNumber, entry);
    if (!location) {
      return entry?.fileStream;
    }
    return entry.streamNumber === undefined
      ? parseIndirectObject(location)
      : parseCompressedObject(location);
  }
}
