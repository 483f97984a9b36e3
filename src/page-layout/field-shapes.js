// A field's value is described once, here. The editor and the PDF writer both draw the result.
import castArray from 'lodash/castArray';
import isEqual from 'lodash/isEqual';
import { findUnsupportedCharacters } from '../fonts/page-font-metrics';
import { describeFieldMark } from './field-marks';
import { layoutComb, layoutMultiline, layoutSingleLine } from './field-text-layout';

const PASSWORD_CHARACTER = '•';
const PAGE_COLOR = '#ffffff';
const BORDER_WIDTH_POINTS = 1;

/** Returns the widget's box, for getBoxToPageMatrix: its content is upright in that box. */
export function getWidgetBox({ rect, rotationDeg }) {
  if (rotationDeg % 180 === 0) {
    return { ...rect, rotationDeg };
  }
  const offset = (rect.width - rect.height) / 2;
  return {
    x: rect.x + offset,
    y: rect.y - offset,
    width: rect.height,
    height: rect.width,
    rotationDeg,
  };
}

function getDisplayText(field, value) {
  if (field.type === 'choice') {
    const getLabel = item => field.options.find(option => option.value === item)?.label ?? item;
    return castArray(value).map(getLabel).join('\n');
  }
  return field.isPassword ? PASSWORD_CHARACTER.repeat(value.length) : value;
}

function layoutText(field, text, box) {
  if (field.isMultiline || field.isMultiSelect) {
    return layoutMultiline(text, box);
  }
  const line = text.replace(/\n/g, ' ');
  return field.isComb ? layoutComb(line, box, field.maxLength) : layoutSingleLine(line, box);
}

function describeText(field, widget, value) {
  const text = getDisplayText(field, value)
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/\t/g, ' ');
  if (text.trim() === '') {
    return null;
  }
  const { width, height } = getWidgetBox(widget);
  const box = { width, height, fontSize: widget.fontSize, alignment: widget.alignment };
  return { type: 'text', ...layoutText(field, text, box), color: widget.color };
}

/**
 * Returns the shape (see placement-shapes.js) that value draws in the widget's box, or null for
 * none. A text shape also has isOverflowing: the text does not fit even at the minimum size.
 */
export function describeWidgetValue(field, widget, value) {
  switch (field.type) {
    case 'text':
    case 'choice':
      return describeText(field, widget, value);
    case 'checkbox':
    case 'radio':
      return value === widget.onState ? describeFieldMark(getWidgetBox(widget), widget) : null;
    default:
      return null;
  }
}

/** Whether the page font has all the characters that value shows. */
export function canDrawValue(field, value) {
  const text = getDisplayText(field, value).replace(/\s/g, '');
  return text === '' || findUnsupportedCharacters(text).length === 0;
}

/** Whether the file's own appearance shows value, in the display PDF and in an export. */
export function showsOwnAppearance(field, value) {
  return field.keepsOwnAppearance && isEqual(value, field.value);
}

function describeBackground(widget) {
  const { width, height } = getWidgetBox(widget);
  const inset = BORDER_WIDTH_POINTS;
  const [right, bottom] = [width - inset, height - inset];
  return {
    type: 'path',
    path: `M${inset} ${inset} L${right} ${inset} L${right} ${bottom} L${inset} ${bottom} Z`,
    scaleX: 1,
    scaleY: 1,
    color: widget.backgroundColor ?? PAGE_COLOR,
  };
}

/**
 * Returns the shapes that the editor draws over the display PDF. Where that has the field's own
 * appearance, a new value comes with a background that hides the old one.
 */
export function describeWidgetOverlay(field, widget, value) {
  if (showsOwnAppearance(field, value)) {
    return [];
  }
  const background = field.keepsOwnAppearance && describeBackground(widget);
  return [background, describeWidgetValue(field, widget, value)].filter(Boolean);
}
