// A field's value is described once, here. The editor and the PDF writer both draw the result.
import castArray from 'lodash/castArray';
import { describeFieldMark } from './field-marks';
import { layoutComb, layoutMultiline, layoutSingleLine } from './field-text-layout';

const PASSWORD_CHARACTER = '•';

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
