// A comment stays an annotation, with the exceptions here.
import { transformRect } from '../../page-layout/matrix';
import { getCommentAppearance } from '../drawing/comment-appearance';
import { getName, getNodes } from '../objects/pdf-values';
import { getRect } from '../objects/rectangles';
import { isPersonalAnnotation } from './personal-marker';
import { isPlacementAnnotation } from './placement-appearance';
import { computeOverlapRatio } from './box-overlap';

const OPAQUE_SUBTYPES = ['Stamp', 'FreeText', 'Square', 'Circle', 'Polygon', 'Ink'];

/** Viewers draw annotations over the page, so a white-out box would hide the text typed on it. */
function canHideAnyBox(dict, page, flatBoxes) {
  const userRect = OPAQUE_SUBTYPES.includes(getName(dict, 'Subtype')) && getRect(dict, 'Rect');
  const rect = userRect && transformRect(page.userToPageMatrix, userRect);
  return rect && flatBoxes.some(box => computeOverlapRatio(box, rect) > 0);
}

function removeComment(revision, node) {
  revision.removeObject(revision.getNodeRef(node));
  getNodes(node.dict, 'Popup')
    .filter(({ dict }) => getName(dict, 'Subtype') === 'Popup')
    .forEach(({ ref }) => revision.removeObject(ref));
}

/**
 * Removes a comment that must not stay an annotation, and returns the appearance to draw into the
 * page instead, if any. flatBoxes are the widgets and placements that are drawn into page.
 */
export function exportComment(source, node, { page, flatBoxes }) {
  const { revision, mode, removesSignatures } = source;
  const shouldFlatten =
    (mode === 'flat' && isPlacementAnnotation(node.dict)) ||
    canHideAnyBox(node.dict, page, flatBoxes);
  const appearance = shouldFlatten ? getCommentAppearance(source, page, node.dict) : undefined;
  if (appearance || (removesSignatures && isPersonalAnnotation(node.dict))) {
    removeComment(revision, node);
  }
  return appearance;
}
