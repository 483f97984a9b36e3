import { PDFHexString, PDFStream } from 'pdf-lib';
import { describePlacement } from '../../page-layout/placement-shapes';
import { addAppearance } from '../drawing/appearance';
import { getDict, getEntry, getValue } from '../objects/pdf-values';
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

function addPlacementAppearance({ revision, painter }, { page, placement, signatures }) {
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

/**
 * Returns the placement's appearance, or undefined if it draws nothing. A placement that is repeated
 * on every page is written once.
 */
export function getPlacementAppearance(source, { page, placement, signatures }) {
  const { id, pageId, ...properties } = placement;
  const key = JSON.stringify([properties, page.userToPageMatrix]);
  if (!source.appearancesByKey.has(key)) {
    source.appearancesByKey.set(
      key,
      addPlacementAppearance(source, { page, placement, signatures }),
    );
  }
  return source.appearancesByKey.get(key);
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

function isPersonalXObject(object) {
  return object instanceof PDFStream && getEntry(object.dict, PERSONAL_KEY) !== undefined;
}

export function isPersonalAnnotation(dict) {
  return isPersonalXObject(getValue(getDict(dict, 'AP'), 'N'));
}

/** Empties the personal placements that an earlier export drew into the page. */
export function erasePersonalXObjects(revision, page) {
  for (const ref of getDict(getPageResources(page), 'XObject')?.values() ?? []) {
    if (isPersonalXObject(revision.store.lookup(ref))) {
      revision.setObject(ref, createStream('', { Subtype: 'Form', BBox: [0, 0, 1, 1] }));
    }
  }
}
