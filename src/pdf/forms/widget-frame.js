// Paints a widget's background and border from its /MK and /BS, as a viewer does when it
// regenerates an appearance.
import range from 'lodash/range';
import { formatFillColor, formatOperator } from '../drawing/operators';
import { getDict, getName, getNumber, getNumbers } from '../objects/pdf-values';

const DEFAULT_DASH_LENGTH = 3;
// The distance from a quarter circle's end to its control point, as a fraction of the radius.
const CIRCLE_CONTROL_RATIO = 0.5523;

function formatCircle({ width, height }, inset) {
  const [x, y] = [width / 2, height / 2];
  const radius = Math.min(x, y) - inset;
  const control = radius * CIRCLE_CONTROL_RATIO;
  return [
    formatOperator('m', [x + radius, y]),
    formatOperator('c', [x + radius, y + control, x + control, y + radius, x, y + radius]),
    formatOperator('c', [x - control, y + radius, x - radius, y + control, x - radius, y]),
    formatOperator('c', [x - radius, y - control, x - control, y - radius, x, y - radius]),
    formatOperator('c', [x + control, y - radius, x + radius, y - control, x + radius, y]),
  ].join(' ');
}

function formatRectangle({ width, height }, inset) {
  return formatOperator('re', [inset, inset, width - 2 * inset, height - 2 * inset]);
}

function formatLine(start, end) {
  return `${formatOperator('m', start)} ${formatOperator('l', end)}`;
}

function formatCombDividers({ width, height }, { isComb, maxLength }) {
  // A cell narrower than a point cannot show, and /MaxLen can be any number.
  const cellCount = isComb && maxLength <= width ? maxLength : 1;
  return range(1, cellCount)
    .map(index => (index * width) / cellCount)
    .map(x => formatLine([x, 0], [x, height]))
    .join(' ');
}

function formatBorder({ node, field }, box, formatOutline) {
  const color = formatFillColor(getNumbers(getDict(node.dict, 'MK'), 'BC'));
  const style = getDict(node.dict, 'BS');
  const lineWidth = color && (getNumber(style, 'W') ?? getNumbers(node.dict, 'Border')[2] ?? 1);
  if (!lineWidth) {
    return '';
  }
  const inset = lineWidth / 2;
  const dashLengths = getNumbers(style, 'D').join(' ') || DEFAULT_DASH_LENGTH;
  const dash = getName(style, 'S') === 'D' ? `[${dashLengths}] 0 d` : '';
  const path =
    getName(style, 'S') === 'U'
      ? formatLine([0, inset], [box.width, inset])
      : `${formatOutline(box, inset)} ${formatCombDividers(box, field)}`;
  return `q ${color.toUpperCase()} ${formatOperator('w', [lineWidth])} ${dash} ${path} S Q\n`;
}

/** Returns operators in the form space of box, or '' for a widget with no background or border. */
export function formatWidgetFrame(annotation, box) {
  const { node, field, widget } = annotation;
  const isRound = field.type === 'radio' && widget.markStyle === 'circle';
  const formatOutline = isRound ? formatCircle : formatRectangle;
  const color = formatFillColor(getNumbers(getDict(node.dict, 'MK'), 'BG'));
  const background = color ? `q ${color} ${formatOutline(box, 0)} f Q\n` : '';
  return background + formatBorder(annotation, box, formatOutline);
}
