import { PDFHexString } from 'pdf-lib';
import { describePlacement } from '../../page-layout/placement-shapes';
import { AppError } from '../../services/app-error';
import { addAppearance } from '../drawing/appearance';
import { getName } from '../objects/pdf-values';
import { toCorners } from '../objects/rectangles';
import { PRINT_FLAG } from '../pages/annotation-flags';
import { isPersonalText, markAsPersonal } from './personal-marker';

const STAMP_NAME = 'Inkfield';
const GEOMETRY_KEYS = ['x', 'y', 'width', 'height', 'rotationDeg', 'fontSize'];
const PERSONAL_KINDS = ['signature', 'initials', 'date'];

// Accents reach outside a text box, and antialiasing outside any box.
const MIN_MARGIN_POINTS = 1;
const TEXT_MARGIN_RATIO = 0.25;

function isPersonalPlacement({ kind, content = '' }) {
  return PERSONAL_KINDS.includes(kind) || isPersonalText(content);
}

/** A saved draft holds null for a non-finite number, which arithmetic would silently treat as 0. */
function assertFiniteGeometry(placement) {
  for (const key of GEOMETRY_KEYS) {
    if (placement[key] !== undefined && !Number.isFinite(placement[key])) {
      throw new AppError('unknown', `${key} of placement ${placement.id} is ${placement[key]}`);
    }
  }
}

function addPlacementAppearance({ revision, painter }, { page, placement, signatures }) {
  assertFiniteGeometry(placement);
  const shape = describePlacement(placement, signatures);
  if (!shape) {
    return undefined;
  }
  const appearance = addAppearance(revision, {
    page,
    box: placement,
    margin: MIN_MARGIN_POINTS + (shape.fontSize ?? 0) * TEXT_MARGIN_RATIO,
    ...painter.paintShape(shape, placement.height),
  });
  return isPersonalPlacement(placement) ? markAsPersonal(revision, appearance) : appearance;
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
    Name: STAMP_NAME,
    P: pageRef,
    F: PRINT_FLAG,
    Rect: toCorners(appearance.rect),
    Contents: placement.content ? PDFHexString.fromText(placement.content) : undefined,
    AP: { N: appearance.ref },
  });
}

/** Whether an earlier editable export wrote the annotation. */
export function isPlacementAnnotation(dict) {
  return getName(dict, 'Name') === STAMP_NAME;
}
