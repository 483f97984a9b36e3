// Content stream operators, as text.
import { roundNumber } from '../objects/pdf-values';

const COLOR_OPERATORS_BY_COMPONENT_COUNT = { 1: 'g', 3: 'rg', 4: 'k' };
const OPERATORS_BY_PATH_COMMAND = { M: 'm', L: 'l', Q: 'c', C: 'c', Z: 'h' };
const PATH_SEGMENT_PATTERN = /[MLQCZ][^MLQCZ]*/g;
const PATH_NUMBER_PATTERN = /-?(?:\d+\.?\d*|\.\d+)(?:e[-+]?\d+)?/g;

export function formatOperator(operator, numbers) {
  return `${numbers.map(roundNumber).join(' ')} ${operator}`;
}

/** components are gray, RGB or CMYK values from 0 to 1. Returns undefined for any other count. */
export function formatFillColor(components) {
  const operator = COLOR_OPERATORS_BY_COMPONENT_COUNT[components.length];
  return operator && formatOperator(operator, components);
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
    const operands = command === 'Q' ? elevateQuadratic(currentPoint, numbers) : numbers;
    currentPoint = numbers.slice(-2);
    return formatOperator(OPERATORS_BY_PATH_COMMAND[command], operands);
  }
  return (path.match(PATH_SEGMENT_PATTERN) ?? []).map(formatSegment).join('\n');
}
