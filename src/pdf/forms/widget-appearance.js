// Chooses what a widget looks like: its own appearance wherever that is right, and a generated one
// otherwise. `source` is `{ pdf, revision, painter }`, and `annotation` comes from read-form.js.
// Each function returns an appearance, or undefined if there is nothing to draw.
import { PDFBool } from 'pdf-lib';
import { OFF_STATE } from '../../model/field-values';
import { canDrawValue, describeWidgetValue, getWidgetBox } from '../../page-layout/field-shapes';
import { composeMatrices, invertMatrix } from '../../page-layout/matrix';
import {
  addAppearance,
  findAppearance,
  getFitMatrix,
  getFormToUserMatrix,
} from '../drawing/appearance';
import { formatXObject } from '../drawing/operators';
import { getDict, getText, getValue, toName } from '../objects/pdf-values';
import { hasArea } from '../objects/rectangles';
import { prepareXObject } from '../pages/draw-appearances';
import { showsMark, showsText } from './appearance-content';
import { isWidgetChosen } from './read-value';
import { getOnStateName, isToggleType } from './read-widget';
import { formatWidgetFrame } from './widget-frame';

const hasAppearanceStates = dict => getDict(getDict(dict, 'AP'), 'N') !== undefined;

/** Returns the widget's own appearance without a value, if it has one. */
function findEmptyAppearance(annotation) {
  const { node, field } = annotation;
  if (isToggleType(field.type)) {
    const hasOnlyMark = !hasAppearanceStates(node.dict) && isWidgetChosen(annotation);
    return hasOnlyMark ? undefined : findAppearance(node.dict, toName(OFF_STATE));
  }
  const appearance = field.value.length === 0 && !field.isSigned && findAppearance(node.dict);
  return appearance && !showsText(appearance) ? appearance : undefined;
}

function paintFrame(source, annotation, { box, page }) {
  const appearance = findEmptyAppearance(annotation);
  if (!appearance) {
    return { content: formatWidgetFrame(annotation, box) };
  }
  const userToFormMatrix = invertMatrix(getFormToUserMatrix(box, page));
  return {
    content: formatXObject('Frame', composeMatrices(getFitMatrix(appearance), userToFormMatrix)),
    resources: { XObject: { Frame: prepareXObject(source, appearance) } },
  };
}

function generateAppearance(source, annotation, shape) {
  const box = getWidgetBox(annotation.widget);
  const page = source.pdf.pages[annotation.widget.pageIndex];
  const frame = paintFrame(source, annotation, { box, page });
  if (!hasArea(box) || (!shape && frame.content === '')) {
    return undefined;
  }
  const value = shape ? source.painter.paintShape(shape, box.height) : { content: '' };
  return addAppearance(source.revision, {
    page,
    box,
    // A viewer that edits the field replaces what the /Tx section holds.
    content: `${frame.content}\n/Tx BMC q\n${value.content}\nQ EMC`,
    resources: { ...frame.resources, ...value.resources },
  });
}

/** Returns the widget's background and border alone. */
export function getEmptyAppearance(source, annotation) {
  return findEmptyAppearance(annotation) ?? generateAppearance(source, annotation, null);
}

function getChosenAppearance(source, annotation) {
  const { node, field, widget } = annotation;
  const hasOwnMark = hasAppearanceStates(node.dict) || isWidgetChosen(annotation);
  const appearance = hasOwnMark && findAppearance(node.dict, getOnStateName(node.dict));
  return appearance && showsMark(appearance, source.pdf.acroForm)
    ? appearance
    : generateAppearance(source, annotation, describeWidgetValue(field, widget, widget.onState));
}

/** Returns the widget showing a value that the user entered. */
export function getValueAppearance(source, annotation, value) {
  const { field, widget } = annotation;
  if (isToggleType(field.type) && value === widget.onState) {
    return getChosenAppearance(source, annotation);
  }
  const shape = describeWidgetValue(field, widget, value);
  return shape
    ? generateAppearance(source, annotation, shape)
    : getEmptyAppearance(source, annotation);
}

function getButtonAppearance(source, annotation) {
  const caption = getText(getDict(annotation.node.dict, 'MK'), 'CA') ?? '';
  const widget = { ...annotation.widget, alignment: 'center' };
  return generateAppearance(
    source,
    annotation,
    describeWidgetValue({ type: 'text' }, widget, caption),
  );
}

/**
 * /NeedAppearances says that a program set values without drawing them. A value that the page font
 * cannot draw keeps its appearance even so.
 */
function isAppearanceStale({ acroForm }, field, appearance) {
  if (field.value.length === 0 || !canDrawValue(field, field.value)) {
    return false;
  }
  return getValue(acroForm, 'NeedAppearances') === PDFBool.True || !showsText(appearance);
}

/** Returns the widget as it looks in the source. */
export function getOriginalAppearance(source, annotation) {
  const { node, field, widget } = annotation;
  if (isToggleType(field.type)) {
    const state = isWidgetChosen(annotation) ? widget.onState : OFF_STATE;
    return getValueAppearance(source, annotation, state);
  }
  const appearance = findAppearance(node.dict);
  if (field.type === 'button') {
    return appearance ?? getButtonAppearance(source, annotation);
  }
  return appearance && !isAppearanceStale(source.pdf, field, appearance)
    ? appearance
    : getValueAppearance(source, annotation, field.value);
}
