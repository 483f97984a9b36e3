import { PDFHexString } from 'pdf-lib';
import { describePlacement } from '../../page-layout/placement-shapes';
import { addAppearance } from '../drawing/appearance';
import { getDict, getEntry, getStream } from '../objects/pdf-values';
import { toCorners } from '../objects/rectangles';
import { createStream } from '../objects/streams';
import { getPageResources } from '../page-content';
import { PRINT_FLAG } from '../pages/annotation-flags';

// Marks the form XObject of a placement that a template made from the export must not keep.
const PERSONAL_KEY = 'InkfieldPersonal';
const PERSONAL_KINDS = ['signature', 'initials', 'date'];
const TIN_PATTERN = /(?:^|\D)(?:\d{3}\W?\d{2}\W?\d{4}|\d{2}\W\d{7})(?!\d)/;

// Accents reach outside a text box, and antialiasing outside any box.
const MIN_MARGIN_POINTS = 1;
const TEXT_MARGIN_RATIO = 0.25;

function isPersonalPlacement({ kind, content = '' }) {
  return PERSONAL_KINDS.includes(kind) || TIN_PATTERN.test(content);
}

/** Returns the placement's appearance, or undefined if it draws nothing. */
export function addPlacementAppearance({ revision, painter }, { page, placement, signatures }) {
  const shape = describePlacement(placement, signatures);
  if (!shape) {
    return undefined;
  }
  return addAppearance(revision, {
    page,
    box: placement,
    margin: MIN_MARGIN_POINTS + (shape.fontSize ?? 0) * TEXT_MARGIN_RATIO,
    ...painter.paintShape(shape, placement.height),
    entries: { [PERSONAL_KEY]: isPersonalPlacement(placement) || undefined },
  });
}

/** Viewers show a stamp annotation's appearance as it is, where they would redraw ink or free text. */
export function addPlacementAnnotation(revision, { pageRef, placement, appearance }) {
  return revision.addObject({
    Type: 'Annot',
    Subtype: 'Stamp',
    Name: 'Inkfield',
    P: pageRef,
    F: PRINT_FLAG,
    Rect: toCorners(appearance.rect),
    Contents: placement.content ? PDFHexString.fromText(placement.content) : undefined,
    AP: { N: appearance.ref },
  });
}

export function isPersonalAnnotation(dict) {
  return getEntry(getStream(getDict(dict, 'AP'), 'N')?.dict, PERSONAL_KEY) !== undefined;
}

/** Empties the personal placements that an earlier export drew into the page. */
export function erasePersonalXObjects(revision, page) {
  const xObjects = getDict(getPageResources(page), 'XObject');
  const keys = xObjects?.keys().map(name => name.asString().slice(1)) ?? [];
  for (const key of keys) {
    const dict = getStream(xObjects, key)?.dict;
    if (getEntry(dict, PERSONAL_KEY)) {
      const emptyForm = createStream('', { Subtype: 'Form', BBox: [0, 0, 1, 1], Resources: {} });
      revision.setObject(getEntry(xObjects, key), emptyForm);
    }
  }
}
