// Decides from its surroundings whether the blank on a span is meant to be filled.
import range from 'lodash/range';
import { getHeight, getWidth } from '../box';
import { countCombCells } from './combs';
import { countInkBelow } from './ink-mask';
import {
  getBrightness,
  hasLabelAfter,
  hasLabelBefore,
  hasPrintAboveBlank,
  hasPrintBelow,
  isBesideLabel,
  isTopOfBox,
  isUnderCaption,
  MAX_ROW_HEIGHT_PIXELS,
  RULE_THICKNESS_PIXELS,
  TEXT_HEIGHT_PIXELS,
} from './surroundings';

const MIN_CELL_WIDTH_PIXELS = 14;
const MIN_LINE_WIDTH_PIXELS = 20;
const MAX_UNIT_WIDTH_PIXELS = 26;
const MAX_STRAY_WIDTH_PIXELS = 60;
const MAX_OPEN_CELL_HEIGHT_PIXELS = 90;
const MAX_CELL_ASPECT_RATIO = 6;
const MIN_FULL_WIDTH_RATIO = 0.85;
const MIN_PARTIAL_WIDTH_RATIO = 0.5;
const MIN_SEPARATOR_WIDTH_RATIO = 0.7;
const PAGE_EDGE_RATIO = 0.01;
const MIN_BRIGHTNESS = 0.8;

const getBlankRatio = span => getWidth(span.blank) / getWidth(span);
const listBorderHeights = span =>
  [span.leftBorderHeight, span.rightBorderHeight].filter(height => height > 0);

const isClosed = span => listBorderHeights(span).length === 2;

/** The first and last cells of a table may be open on the outer side. */
const isCell = span =>
  isClosed(span) || getWidth(span.rule) - getWidth(span) > MIN_CELL_WIDTH_PIXELS;

/** A tall cell at the side of a form holds a section's heading, or nothing. */
function isMarginColumn(span) {
  const maxHeight = isClosed(span)
    ? MAX_CELL_ASPECT_RATIO * getWidth(span)
    : MAX_OPEN_CELL_HEIGHT_PIXELS;
  return getHeight(span.blank) > maxHeight;
}

/** A cell for an amount may hold its unit, such as "$" or ".00". */
function isEmptyCell(span) {
  const hasRoomForUnit = getWidth(span.blank) > MAX_UNIT_WIDTH_PIXELS;
  const maxPrintWidth = hasRoomForUnit ? MAX_UNIT_WIDTH_PIXELS : RULE_THICKNESS_PIXELS;
  return getWidth(span) - getWidth(span.blank) <= maxPrintWidth;
}

function classifyCell(mask, span) {
  const cell = {
    ...span,
    top: Math.max(span.top, span.bottom - Math.min(...listBorderHeights(span))),
  };
  if (isMarginColumn(cell)) {
    return null;
  }
  if (hasPrintAboveBlank(cell)) {
    return isUnderCaption(mask, cell) ? 'under-caption' : null;
  }
  if (isEmptyCell(cell)) {
    return 'cell';
  }
  return isBesideLabel(mask, cell) ? 'beside-label' : null;
}

/** The tops of letters have stems hanging from them. A crop mark or a long dash has no label. */
function isStrayStroke(mask, span) {
  const isStem = x => 1 + countInkBelow(mask, x, span.bottom + 1) >= RULE_THICKNESS_PIXELS;
  const hasLabel = () =>
    hasLabelBefore(mask, span) || hasLabelAfter(mask, span) || hasPrintBelow(mask, span);
  return (
    getWidth(span) < MIN_LINE_WIDTH_PIXELS ||
    (getWidth(span) <= MAX_STRAY_WIDTH_PIXELS &&
      (range(span.left, span.right).some(isStem) || !hasLabel()))
  );
}

/** A footnote's rule is tight between two paragraphs, and the lower one starts where it does. */
function isFootnoteRule(mask, span) {
  const { left, right, bottom } = span;
  return (
    span.rightBorderHeight === 0 &&
    getHeight(span.blank) < 2 * TEXT_HEIGHT_PIXELS &&
    !hasLabelBefore(mask, span, TEXT_HEIGHT_PIXELS) &&
    !hasLabelAfter(mask, span) &&
    !hasPrintBelow(mask, { left: left - TEXT_HEIGHT_PIXELS, right: left - 2, bottom }) &&
    hasPrintBelow(mask, { left: right, right: right + TEXT_HEIGHT_PIXELS, bottom })
  );
}

function isCuttingLine(mask, { rule }) {
  return (
    rule.isDotted && Math.min(rule.left, mask.width - rule.right) < PAGE_EDGE_RATIO * mask.width
  );
}

function classifyLine(mask, span) {
  if (isStrayStroke(mask, span) || isFootnoteRule(mask, span) || isCuttingLine(mask, span)) {
    return null;
  }
  if (getBlankRatio(span) < MIN_FULL_WIDTH_RATIO) {
    return isBesideLabel(mask, span) ? 'beside-label' : null;
  }
  if (getWidth(span) < MIN_SEPARATOR_WIDTH_RATIO * mask.width || hasLabelBefore(mask, span.blank)) {
    return 'line';
  }
  if (!span.ruleAbove || getHeight(span) > MAX_ROW_HEIGHT_PIXELS) {
    return 'separator';
  }
  if (hasPrintAboveBlank(span)) {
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
