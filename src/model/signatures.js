import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import { createId } from './create-id';
import { formatOutlines, outlineStrokes, PATH_UNITS_PER_PAD_UNIT } from './ink-outline';
import { FREE_INK_STYLE_ID } from './ink-styles';
import { normalizeLine } from './text-normalization';

export const SIGNATURE_KINDS = ['signature', 'initials'];

// People do not keep to the pad's line, so the baseline is estimated from the ink.
const INK_FRACTION_ABOVE_BASELINE = 0.85;

/** Returns `{ path, width, height, baselineY }`, cropped to the ink. strokes must not be empty. */
export function traceStrokes(strokes, ink) {
  const outlines = outlineStrokes(strokes, ink);
  const points = sortBy(outlines.flat(), 'y');
  const origin = { x: minBy(points, 'x').x, y: points[0].y };
  const baselinePoint = points[Math.floor(points.length * INK_FRACTION_ABOVE_BASELINE)];
  const toPathUnits = length => Math.ceil(length * PATH_UNITS_PER_PAD_UNIT);
  return {
    path: formatOutlines(outlines, origin),
    width: toPathUnits(maxBy(points, 'x').x - origin.x),
    height: toPathUnits(points.at(-1).y - origin.y),
    baselineY: toPathUnits(baselinePoint.y - origin.y),
  };
}

/** outline is the result of traceStrokes for the source 'drawn', and of traceText for 'typed'. */
export function createSignature({ kind, source, outline, ink }) {
  return {
    id: createId(),
    kind,
    source,
    ...outline,
    color: ink.color,
    inkStyleId: source === 'drawn' ? ink.styleId : FREE_INK_STYLE_ID,
    createdAt: new Date().toISOString(),
  };
}

/** Returns the capitalized first letter of each word of name. */
export function listInitials(name) {
  const words = normalizeLine(name).match(/[^ ("“-]+/g) ?? [];
  return words.map(([firstLetter]) => firstLetter.toUpperCase());
}
