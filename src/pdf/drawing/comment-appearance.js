// A comment is any annotation other than a widget. Where one has no appearance, viewers draw it
// from its dictionary, so the editor does too: the user must see what the recipient will.
import { canDrawValue, describeWidgetValue, getWidgetBox } from '../../page-layout/field-shapes';
import { transformRect } from '../../page-layout/matrix';
import { parseDefaultAppearance } from '../forms/default-appearance';
import { getEntry, getName, getNumber, getText } from '../objects/pdf-values';
import { getRect, hasArea, toCorners } from '../objects/rectangles';
import { createStream } from '../objects/streams';
import { isAnnotationHidden } from '../pages/annotation-flags';
import { addAppearance, findAppearance } from './appearance';
import { formatCommentPath } from './comment-paths';

const FREE_TEXT_FIELD = { type: 'text', isMultiline: true };

function addFreeTextAppearance({ revision, painter }, page, { dict, rect }) {
  const text = getText(dict, 'Contents') ?? '';
  if (!hasArea(rect) || text.trim() === '' || !canDrawValue(FREE_TEXT_FIELD, text)) {
    return undefined;
  }
  const widget = {
    ...parseDefaultAppearance(getText(dict, 'DA') ?? ''),
    rect: transformRect(page.userToPageMatrix, rect),
    rotationDeg: page.rotation - (getNumber(dict, 'Rotate') ?? 0),
  };
  const shape = describeWidgetValue(FREE_TEXT_FIELD, widget, text);
  const box = getWidgetBox(widget);
  return addAppearance(revision, { page, box, ...painter.paintShape(shape, box.height) });
}

/** The appearance spans the page, because the /Rect of such a comment is often too small. */
function addPathAppearance({ revision }, { mediaBox }, { dict, rect }) {
  const content = formatCommentPath(dict, rect);
  if (!content) {
    return undefined;
  }
  const opacity = getNumber(dict, 'CA');
  const blendMode = getName(dict, 'Subtype') === 'Highlight' ? 'Multiply' : 'Normal';
  const stream = createStream(`/State gs ${content}`, {
    Subtype: 'Form',
    BBox: toCorners(mediaBox),
    Resources: { ExtGState: { State: { CA: opacity, ca: opacity, BM: blendMode } } },
  });
  return { ref: revision.addObject(stream), stream, rect: mediaBox };
}

/** Returns what a comment shows on page, or undefined for nothing. */
export function getCommentAppearance(source, page, dict) {
  const subtype = getName(dict, 'Subtype');
  const rect = getRect(dict, 'Rect');
  if (!rect || subtype === 'Popup' || isAnnotationHidden(dict)) {
    return undefined;
  }
  if (getEntry(dict, 'AP')) {
    return findAppearance(dict);
  }
  return subtype === 'FreeText'
    ? addFreeTextAppearance(source, page, { dict, rect })
    : addPathAppearance(source, page, { dict, rect });
}
