// Decides from its surroundings whether the blank on a span is meant to be filled.
import range from 'lodash/range';
import { getHeight, getWidth } from '../box';
import { countCombCells } from './combs';
import { findInkBounds } from './ink-mask';

const RULE_THICKNESS_PIXELS = 5;
const TEXT_HEIGHT_PIXELS = 12;
const MAX_ROW_HEIGHT_PIXELS = 45;
const MIN_CELL_WIDTH_PIXELS = 14;
const MIN_LINE_WIDTH_PIXELS = 20;
const MIN_WIDTH_BESIDE_LABEL_PIXELS = 45;
const MAX_UNIT_WIDTH_PIXELS = 30;
const MAX_CAPTION_HEIGHT_PIXELS = 45;
const MAX_LABEL_GAP_PIXELS = 30;
const MIN_FULL_WIDTH_RATIO = 0.85;
const MIN_PARTIAL_WIDTH_RATIO = 0.5;
const MIN_SEPARATOR_WIDTH_RATIO = 0.7;
const MAX_CAPTION_MARGIN_RATIO = 0.7;
const PAGE_EDGE_RATIO = 0.01;
const MIN_BRIGHTNESS = 0.8;
const MIN_UNSHADED_BRIGHTNESS = 0.92;

function getBrightness({ pixels, width, paperLevel }, { left, bottom }) {
  return (
    pixels[(bottom - RULE_THICKNESS_PIXELS) * width + left + RULE_THICKNESS_PIXELS] / paperLevel
  );
}

export const isShaded = (mask, box) => getBrightness(mask, box) < MIN_UNSHADED_BRIGHTNESS;

const getBlankRatio = span => getWidth(span.blank) / getWidth(span);
const hasCaption = span => span.blank.top - span.top > RULE_THICKNESS_PIXELS + 1;

/** Returns whether a square or rounded corner leads down from (x, y). */
function turnsDown(mask, x, y) {
  const [left, right] = [x - RULE_THICKNESS_PIXELS, x + RULE_THICKNESS_PIXELS];
  return range(y + TEXT_HEIGHT_PIXELS, y).every(top =>
    findInkBounds(mask, { left, top, right, bottom: top + 1 }),
  );
}

function isTopOfBox(mask, span) {
  return (
    (span.leftBorderHeight === 0 && turnsDown(mask, span.left, span.bottom)) ||
    (span.rightBorderHeight === 0 && turnsDown(mask, span.right, span.bottom))
  );
}

/** The first and last cells of a table may be open on the outer side. */
function isCell(span) {
  const { rule, leftBorderHeight, rightBorderHeight } = span;
  const isPartOfRow = getWidth(rule) - getWidth(span) > MIN_CELL_WIDTH_PIXELS;
  return (leftBorderHeight > 0 && rightBorderHeight > 0) || isPartOfRow;
}

/** A caption is short and at the top of its cell. A heading is centered in it, or shaded. */
function isUnderCaption(mask, span) {
  const { blank } = span;
  const top = span.top + RULE_THICKNESS_PIXELS;
  if (blank.top - span.top > MAX_CAPTION_HEIGHT_PIXELS || isShaded(mask, blank)) {
    return false;
  }
  const caption = findInkBounds(mask, {
    left: span.left + 2,
    top,
    right: span.right - 2,
    bottom: blank.top,
  });
  return !caption || caption.top - span.top <= MAX_CAPTION_MARGIN_RATIO * getHeight(blank);
}

function isBesideLabel(mask, span) {
  const { blank } = span;
  return (
    !hasCaption(span) &&
    span.right - blank.right <= RULE_THICKNESS_PIXELS &&
    getWidth(blank) >= MIN_WIDTH_BESIDE_LABEL_PIXELS &&
    getHeight(span) <= MAX_ROW_HEIGHT_PIXELS &&
    !isShaded(mask, blank)
  );
}

function classifyCell(mask, span) {
  const borderHeight = Math.max(span.leftBorderHeight, span.rightBorderHeight);
  if (
    borderHeight < getHeight(span) - RULE_THICKNESS_PIXELS &&
    borderHeight > MAX_ROW_HEIGHT_PIXELS
  ) {
    return null;
  }
  if (hasCaption(span) && borderHeight > getHeight(span.blank) + 3) {
    return isUnderCaption(mask, span) ? 'under-caption' : null;
  }
  // A cell for an amount may hold its unit, such as "$" or ".00".
  const hasOnlyUnit =
    getWidth(span) - getWidth(span.blank) <= MAX_UNIT_WIDTH_PIXELS &&
    getWidth(span.blank) > MAX_UNIT_WIDTH_PIXELS;
  if (getBlankRatio(span) >= MIN_FULL_WIDTH_RATIO || hasOnlyUnit) {
    return 'cell';
  }
  return isBesideLabel(mask, span) ? 'beside-label' : null;
}

function classifyLine(mask, span) {
  const { left, bottom, rule } = span;
  const pageMargin = Math.min(rule.left, mask.width - rule.right);
  if (getWidth(span) < MIN_LINE_WIDTH_PIXELS || pageMargin < PAGE_EDGE_RATIO * mask.width) {
    return null;
  }
  if (getBlankRatio(span) < MIN_FULL_WIDTH_RATIO) {
    return isBesideLabel(mask, span) ? 'beside-label' : null;
  }
  const labelBox = {
    left: left - MAX_LABEL_GAP_PIXELS,
    top: bottom - TEXT_HEIGHT_PIXELS,
    right: left,
    bottom: bottom - 2,
  };
  if (getWidth(span) < MIN_SEPARATOR_WIDTH_RATIO * mask.width || findInkBounds(mask, labelBox)) {
    return 'line';
  }
  if (getHeight(span) > MAX_ROW_HEIGHT_PIXELS) {
    return 'separator';
  }
  if (hasCaption(span)) {
    return isUnderCaption(mask, span) ? 'under-caption' : 'separator';
  }
  return 'line';
}

/**
 * Returns 'comb', 'cell', 'under-caption', 'beside-label', 'line', 'separator' (a long rule with no
 * label before it) or null.
 */
export function classifySpan(mask, span) {
  if (
    getWidth(span.blank) < MIN_CELL_WIDTH_PIXELS ||
    getBlankRatio(span) < MIN_PARTIAL_WIDTH_RATIO ||
    getBrightness(mask, span.blank) < MIN_BRIGHTNESS ||
    isTopOfBox(mask, span)
  ) {
    return null;
  }
  if (countCombCells(span)) {
    return 'comb';
  }
  return isCell(span) ? classifyCell(mask, span) : classifyLine(mask, span);
}
