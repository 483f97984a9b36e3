// An export marks the form XObjects that a template, if one is later made from it, must not keep.
import { PDFStream } from 'pdf-lib';
import { removeSensitiveText } from '../../model/sensitive-text';
import { copyDict } from '../objects/object-builders';
import { getDict, getEntry, getValue } from '../objects/pdf-values';
import { createStream } from '../objects/streams';
import { getPageResources } from '../page-content';

const MARKER_KEY = 'InkfieldPersonal';
// Digits alone may be one part of a TIN or a date that is split over several boxes.
const DIGITS_AND_SEPARATORS_PATTERN = /^[\d\s/‐-―-]+$/;

export function isPersonalText(text) {
  return (
    /\d/.test(text) &&
    (DIGITS_AND_SEPARATORS_PATTERN.test(text) || removeSensitiveText([text])[0] !== text)
  );
}

/** Returns the appearance with the marker. */
export function markAsPersonal(revision, appearance) {
  const { ref, stream } = appearance;
  const markedStream = stream.replaceDict(copyDict(stream.dict, { [MARKER_KEY]: true }));
  revision.setObject(ref, markedStream);
  return { ...appearance, stream: markedStream };
}

function isPersonalXObject(object) {
  return object instanceof PDFStream && getEntry(object.dict, MARKER_KEY) !== undefined;
}

export function isPersonalAnnotation(dict) {
  return isPersonalXObject(getValue(getDict(dict, 'AP'), 'N'));
}

/** Empties the marked XObjects that an earlier export drew into the page. */
export function erasePersonalXObjects(revision, page) {
  for (const ref of getDict(getPageResources(page), 'XObject')?.values() ?? []) {
    if (isPersonalXObject(revision.store.lookup(ref))) {
      revision.setObject(ref, createStream('', { Subtype: 'Form', BBox: [0, 0, 1, 1] }));
    }
  }
}
