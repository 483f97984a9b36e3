const NUMBER_SCALE = 1e5;
const MIN_EXPONENTIAL_NUMBER = 1e21;

/**
 * Rounds a number for output. Throws for one that PDF cannot express, since a viewer would skip the
 * operator and the item would be missing without notice.
 */
export function roundNumber(value) {
  if (!Number.isFinite(value) || Math.abs(value) >= MIN_EXPONENTIAL_NUMBER) {
    throw new RangeError(`value ${value} cannot be written as a PDF number`);
  }
  return Math.round(value * NUMBER_SCALE) / NUMBER_SCALE;
}
