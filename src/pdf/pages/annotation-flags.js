import { getNumber, hasFlag } from '../objects/pdf-values';

const FLAG_BITS = { hidden: 2, print: 3, noView: 6 };

/** The /F value of an annotation that shows on screen and prints. */
export const PRINTABLE_FLAGS = 4;

export function isAnnotationHidden(dict) {
  const flags = getNumber(dict, 'F');
  return hasFlag(flags, FLAG_BITS.hidden) || hasFlag(flags, FLAG_BITS.noView);
}

export function isAnnotationPrintable(dict) {
  return hasFlag(getNumber(dict, 'F'), FLAG_BITS.print);
}
