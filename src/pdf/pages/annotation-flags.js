import { getNumber, hasFlag } from '../objects/pdf-values';

const FLAG_BITS = { hidden: 2, print: 3, noView: 6 };
export const PRINT_FLAG = 4;

export function isAnnotationHidden(dict) {
  const flags = getNumber(dict, 'F');
  return hasFlag(flags, FLAG_BITS.hidden) || hasFlag(flags, FLAG_BITS.noView);
}

export function isAnnotationPrintable(dict) {
  return hasFlag(getNumber(dict, 'F'), FLAG_BITS.print);
}

/** Returns the annotation's /F value with the Print flag set. */
export function getPrintableFlags(dict) {
  return (getNumber(dict, 'F') ?? 0) + (isAnnotationPrintable(dict) ? 0 : PRINT_FLAG);
}
