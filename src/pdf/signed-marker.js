// An entry in the document information dictionary marks an export that contains a signature.
import { PDFString } from 'pdf-lib';
import { copyDict } from './objects/object-builders';
import { getText } from './objects/pdf-values';

const MARKER_KEY = 'InkfieldSigned';

export function hasSignedMarker(info) {
  return getText(info, MARKER_KEY) === 'true';
}

/** Returns a copy of info with or without the marker. */
export function setSignedMarker(info, isSigned) {
  return copyDict(info, { [MARKER_KEY]: isSigned ? PDFString.of('true') : undefined });
}
