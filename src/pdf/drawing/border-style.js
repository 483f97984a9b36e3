// An annotation's border, from its /BS or the older /Border.
import { getDict, getName, getNumber, getNumbers } from '../objects/pdf-values';
import { roundNumber } from '../objects/round-number';
import { formatOperator } from './operators';

const DEFAULT_DASH_LENGTH = 3;

export function getBorderWidth(dict) {
  return getNumber(getDict(dict, 'BS'), 'W') ?? getNumbers(dict, 'Border')[2] ?? 1;
}

/** Returns the operators that set the border's line width and dash pattern. */
export function formatBorderStyle(dict) {
  const style = getDict(dict, 'BS');
  const dashLengths = getNumbers(style, 'D').map(roundNumber).join(' ') || DEFAULT_DASH_LENGTH;
  const dash = getName(style, 'S') === 'D' ? ` [${dashLengths}] 0 d` : '';
  return formatOperator('w', [getBorderWidth(dict)]) + dash;
}
