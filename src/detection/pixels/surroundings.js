// Questions about the print around a span (spans.js).
import range from 'lodash/range';
import { getHeight, getWidth } from '../box';
import { countInkBelow, findInkBounds } from './ink-mask';

export const RULE_THICKNESS_PIXELS = 5;
export const TEXT_HEIGHT_PIXELS = 12;
export const MAX_ROW_HEIGHT_PIXELS = 45;
const MIN_CAPTION_HEIGHT_PIXELS = 9;
const MAX_LABEL_GAP_PIXELS = 30;
const MIN_WIDTH_BESIDE_LABEL_PIXELS = 45;
const MAX_CAPTION_MARGIN_RATIO = 0.7;
const MIN_UNSHADED_BRIGHTNESS = 0.92;
const PAPER_SAMPLE_OFFSETS = [-70, -25, 0, 25, 70];

const hasInk = (mask, box) => findInkBounds(mask, box) !== null;
const getTextRow = ({ bottom }) => ({ top: bottom - TEXT_HEIGHT_PIXELS, bottom: bottom - 2 });

/** Returns the gray level inside a blank box, as a fraction of the brightest paper near it. */
export function getBrightness({ pixels, width, noise }, { left, bottom }) {
  const index =
    (Math.floor(bottom) - RULE_THICKNESS_PIXELS) * width + Math.floor(left) + RULE_THICKNESS_PIXELS;
  const nearbyLevels = PAPER_SAMPLE_OFFSETS.flatMap(offsetY =>
    PAPER_SAMPLE_OFFSETS.map(offsetX => pixels[index + offsetY * width + offsetX] ?? 0),
  );
  return (pixels[index] + noise) / (Math.max(...nearbyLevels) - noise);
}

export const isShaded = (mask, box) => getBrightness(mask, box) < MIN_UNSHADED_BRIGHTNESS;

export function hasLabelBefore(mask, box, maxGap = MAX_LABEL_GAP_PIXELS) {
  const [left, right] = [box.left - maxGap, box.left - RULE_THICKNESS_PIXELS];
  return hasInk(mask, { ...getTextRow(box), left, right });
}

export function hasLabelAfter(mask, box) {
  const [left, right] = [box.right + RULE_THICKNESS_PIXELS, box.right + MAX_LABEL_GAP_PIXELS];
  return hasInk(mask, { ...getTextRow(box), left, right });
}

export function hasPrintBelow(mask, { left, right, bottom: y }) {
  return hasInk(mask, {
    left,
    top: y + RULE_THICKNESS_PIXELS,
    right,
    bottom: y + TEXT_HEIGHT_PIXELS,
  });
}

/** Returns whether a square or rounded corner leads down from (x, y). */
function turnsDown(mask, x, y) {
  const [left, right] = [x - RULE_THICKNESS_PIXELS, x + RULE_THICKNESS_PIXELS];
  const rows = range(y + TEXT_HEIGHT_PIXELS, y);
  return rows.every(top => hasInk(mask, { left, top, right, bottom: top + 1 }));
}

export function isTopOfBox(mask, span) {
  return (
    (span.leftBorderHeight === 0 && turnsDown(mask, span.left, span.bottom)) ||
    (span.rightBorderHeight === 0 && turnsDown(mask, span.right, span.bottom))
  );
}

/** Returns whether borders hang from the span, as from the top of a table with open sides. */
export function isTopOfTable(mask, { left, right, bottom }) {
  return range(left, right).some(x => countInkBelow(mask, x, bottom + 1) > 2 * TEXT_HEIGHT_PIXELS);
}

export const hasPrintAboveBlank = span => span.blank.top - span.top >= MIN_CAPTION_HEIGHT_PIXELS;

/** A caption is short and at the top of its cell. A heading is centered in it, or shaded. */
export function isUnderCaption(mask, { left, top, right, blank }) {
  if (blank.top - top > MAX_ROW_HEIGHT_PIXELS || isShaded(mask, blank)) {
    return false;
  }
  const caption = findInkBounds(mask, {
    left: left + 2,
    top: top + RULE_THICKNESS_PIXELS,
    right: right - 2,
    bottom: blank.top,
  });
  return !caption || caption.top - top <= MAX_CAPTION_MARGIN_RATIO * getHeight(blank);
}

/** Returns whether the span is one row that starts with a label and is blank to its end. */
export function isBesideLabel(mask, span) {
  const { blank } = span;
  return (
    !hasPrintAboveBlank(span) &&
    span.right - blank.right <= RULE_THICKNESS_PIXELS &&
    getWidth(blank) >= MIN_WIDTH_BESIDE_LABEL_PIXELS &&
    getHeight(span) <= MAX_ROW_HEIGHT_PIXELS &&
    !isShaded(mask, blank)
  );
}
