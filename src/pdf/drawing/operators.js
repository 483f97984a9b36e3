// Content stream operators, as text.
import { roundNumber } from '../objects/round-number';

const COLOR_OPERATORS_BY_COMPONENT_COUNT = { 1: 'g', 3: 'rg', 4: 'k' };
const OPERATORS_BY_PATH_COMMAND = { M: 'm', L: 'l', Q: 'c', C: 'c', Z: 'h' };
const OPERAND_COUNTS_BY_PATH_COMMAND = { M: 2, L: 2, Q: 4, C: 6, Z: 0 };
const PATH_SEGMENT_PATTERN = /[MLQCZ][^MLQCZ]*/g;
const PATH_NUMBER_PATTERN = /-?(?:\d+\.?\d*|\.\d+)(?:e[-+]?\d+)?/g;
// The distance from a quarter ellipse's end to its control point, as a fraction of the radius.
const ELLIPSE_CONTROL_RATIO = 0.5523;

export function formatOperator(operator, numbers) {
  return `${numbers.map(roundNumber).join(' ')} ${operator}`;
}

/** components are gray, RGB or CMYK values from 0 to 1. Returns undefined for any other count. */
export function formatFillColor(components) {
  const operator = COLOR_OPERATORS_BY_COMPONENT_COUNT[components.length];
  return operator && formatOperator(operator, components);
}

export function formatStrokeColor(components) {
  return formatFillColor(components)?.toUpperCase();
}

export function formatRectangle({ x, y, width, height }) {
  return formatOperator('re', [x, y, width, height]);
}

/** Returns the path of the ellipse that fills rect. */
export function formatEllipse({ x: left, y: bottom, width, height }) {
  const [x, y] = [left + width / 2, bottom + height / 2];
  const [right, top] = [left + width, bottom + height];
  const [dx, dy] = [width, height].map(length => (length / 2) * ELLIPSE_CONTROL_RATIO);
  return [
    formatOperator('m', [right, y]),
    formatOperator('c', [right, y + dy, x + dx, top, x, top]),
    formatOperator('c', [x - dx, top, left, y + dy, left, y]),
    formatOperator('c', [left, y - dy, x - dx, bottom, x, bottom]),
    formatOperator('c', [x + dx, bottom, right, y - dy, right, y]),
  ].join(' ');
}

/** Returns the path through points, each of which is `[x, y]`. */
export function formatPolyline(points) {
  return points.map((point, index) => formatOperator(index === 0 ? 'm' : 'l', point)).join(' ');
}

export function formatXObject(name, matrix) {
  return `q ${formatOperator('cm', matrix)} /${name} Do Q`;
}

/** PDF has no quadratic curve. Returns the control points and end of the equal cubic one. */
function elevateQuadratic([startX, startY], [controlX, controlY, endX, endY]) {
  return [
    (startX + 2 * controlX) / 3,
    (startY + 2 * controlY) / 3,
    (endX + 2 * controlX) / 3,
    (endY + 2 * controlY) / 3,
    endX,
    endY,
  ];
}

/** Converts SVG path data with absolute M, L, Q, C and Z commands. */
export function formatPath(path) {
  let currentPoint = [0, 0];
  function formatSegment(segment) {
    const command = segment[0];
    const numbers = (segment.match(PATH_NUMBER_PATTERN) ?? []).map(Number);
    if (numbers.length !== OPERAND_COUNTS_BY_PATH_COMMAND[command]) {
      throw new RangeError(`path segment '${segment}' has ${numbers.length} finite operands`);
    }
    const operands = command === 'Q' ? elevateQuadratic(currentPoint, numbers) : numbers;
    currentPoint = numbers.slice(-2);
    return formatOperator(OPERATORS_BY_PATH_COMMAND[command], operands);
  }
  return (path.match(PATH_SEGMENT_PATTERN) ?? []).map(formatSegment).join('\n');
}
