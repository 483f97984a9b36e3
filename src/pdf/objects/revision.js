import { PDFRef } from 'pdf-lib';
import { ObjectStore } from './object-store';
import { copyDict, createObject } from './object-builders';

/**
 * The changes that one output file makes to one source file, whose store stays untouched.
 *
 * A positive object number is the source's own. A negative one indexes sharedTargets, which all
 * revisions of an output have in common, so it means the same object in each of them.
 */
export class Revision {
  constructor(store = new ObjectStore(), sharedTargets = []) {
    this.store = store;
    this.sharedTargets = sharedTargets;
    /** By object number. null marks a removed object. */
    this.changedObjects = new Map();
    this.refsByDirectDict = new Map();
  }

  /** Returns the revision of another source of the same output. */
  addSource(store) {
    return new Revision(store, this.sharedTargets);
  }

  /** Returns a reference to one of this source's objects that is valid in every revision. */
  shareRef(ref) {
    if (ref.objectNumber < 0) {
      return ref;
    }
    this.sharedTargets.push({ revision: this, objectNumber: ref.objectNumber });
    return PDFRef.of(-this.sharedTargets.length);
  }

  /** Returns the `{ revision, objectNumber }` that an object number means in this revision. */
  resolveTarget(objectNumber) {
    return objectNumber < 0
      ? this.sharedTargets[-objectNumber - 1]
      : { revision: this, objectNumber };
  }

  hasObject(objectNumber) {
    const changedObject = this.changedObjects.get(objectNumber);
    return changedObject === undefined
      ? this.store.entries.get(objectNumber) !== undefined
      : changedObject !== null;
  }

  getObject(objectNumber) {
    return this.changedObjects.get(objectNumber) ?? this.store.getObject(objectNumber);
  }

  getUnchangedText(objectNumber) {
    return this.changedObjects.has(objectNumber)
      ? undefined
      : this.store.getObjectText(objectNumber);
  }

  /** Adds a pdf-lib object or plain data. With neither, it reserves a reference for setObject. */
  addObject(object = {}) {
    const ref = PDFRef.of(-this.sharedTargets.length - 1);
    this.sharedTargets.push({ revision: this, objectNumber: ref.objectNumber });
    this.setObject(ref, object);
    return ref;
  }

  setObject(ref, object) {
    this.changedObjects.set(ref.objectNumber, createObject(object));
  }

  /** Every reference to a removed object is written as null. A direct entry is ignored. */
  removeObject(entry) {
    if (entry instanceof PDFRef) {
      this.changedObjects.set(entry.objectNumber, null);
    }
  }

  isRemoved(entry) {
    return this.changedObjects.get(entry?.objectNumber) === null;
  }

  /** Returns a node's reference, first making a direct dictionary indirect. */
  getNodeRef({ ref, dict }) {
    if (!ref && !this.refsByDirectDict.has(dict)) {
      this.refsByDirectDict.set(dict, this.addObject(dict));
    }
    return ref ?? this.refsByDirectDict.get(dict);
  }

  /** Applies changes (see copyDict) to a node, on top of earlier ones. Returns its reference. */
  updateNode(node, changes) {
    const ref = this.getNodeRef(node);
    this.setObject(ref, copyDict(this.changedObjects.get(ref.objectNumber) ?? node.dict, changes));
    return ref;
  }
}
