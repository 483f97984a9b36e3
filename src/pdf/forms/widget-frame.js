// Paints a widget's background and border from its /MK and /BS, as a viewer does when it
// regenerates an appearance.
import range from 'lodash/range';
import { formatBorderStyle, getBorderWidth } from '../drawing/border-style';
import {
  formatEllipse,
  formatFillColor,
  formatPolyline,
  formatRectangle,
  formatStrokeColor,
} from '../drawing/operators';
import { getDict, getName, getNumbers } from '../objects/pdf-values';
import { insetRect } from '../objects/rectangles';

function formatCenteredCircle({ x, y, width, height }) {
  const diameter = Math.min(width, height);
  return formatEllipse({
    x: x + (width - diameter) / 2,
    y: y + (height - diameter) / 2,
    width: diameter,
    height: diameter,
  });
}

function formatOutline({ field, widget }, { width, height }, inset) {
  const rect = insetRect({ x: 0, y: 0, width, height }, inset);
  const isRound = field.type === 'radio' && widget.markStyle === 'circle';
  return isRound ? formatCenteredCircle(rect) : formatRectangle(rect);
}

function formatCombDividers({ width, height }, { isComb, maxLength }) {
  // A cell narrower than a point cannot show, and /MaxLen can be any number.
  const cellCount = isComb && maxLength <= width ? maxLength : 1;
  return range(1, cellCount)
    .map(index => (index * width) / cellCount)
    .map(x => formatPolyline([0, height].map(y => [x, y])))
    .join(' ');
}

function formatBorder(annotation, box) {
  const { dict } = annotation.node;
  const color = formatStrokeColor(getNumbers(getDict(dict, 'MK'), 'BC'));
  const inset = getBorderWidth(dict) / 2;
  if (!color || inset === 0) {
    return '';
  }
  const isUnderline = getName(getDict(dict, 'BS'), 'S') === 'U';
  const path = isUnderline
    ? formatPolyline([0, box.width].map(x => [x, inset]))
    : `${formatOutline(annotation, box, inset)} ${formatCombDividers(box, annotation.field)}`;
  return `q ${color} ${formatBorderStyle(dict)} ${path} S Q\n`;
}

/** Returns operators in the form space of box, or '' for a widget with no background or border. */
export function formatWidgetFrame(annotation, box) {
  const color = formatFillColor(getNumbers(getDict(annotation.node.dict, 'MK'), 'BG'));
  const background = color ? `q ${color} ${formatOutline(annotation, box, 0)} f Q\n` : '';
  return background + formatBorder(annotation, box);
}
