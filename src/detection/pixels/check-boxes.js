import uniqWith from 'lodash/uniqWith';
import { areOverlapping, getHeight, getOverlapHeight, getOverlapWidth, getWidth } from '../box';
import { findOutlines } from './outlines';

const EDGE_TOLERANCE_PIXELS = 3;
const MAX_SQUARE_SIZE_PIXELS = 34;
const MIN_NEIGHBOR_CELL_WIDTH_PIXELS = 10;
const MAX_CHARACTER_BOX_GAP_PIXELS = 8;
const MIN_CHARACTER_BOX_HEIGHT_PIXELS = 18;
// A smaller check mark is hard to see, so the mark overflows a tiny box as it would with a pen.
const MIN_MARK_SIZE_PIXELS = 18;

/** Returns a square check box of size at the center of box. */
export function createCheckBox(box, size) {
  const left = (box.left + box.right - size) / 2;
  const top = (box.top + box.bottom - size) / 2;
  return { type: 'checkbox', left, top, right: left + size, bottom: top + size };
}

function isTableCell(outline, rules) {
  const isOnLongerRule = y =>
    rules.some(
      rule =>
        Math.abs(rule.y - y) <= EDGE_TOLERANCE_PIXELS &&
        getOverlapWidth(rule, outline) > getWidth(outline) / 2 &&
        getWidth(rule) > getWidth(outline) + MIN_NEIGHBOR_CELL_WIDTH_PIXELS,
    );
  return isOnLongerRule(outline.top) && isOnLongerRule(outline.bottom - 1);
}

/** A square on a scan can be too rough for findOutlines, and is then found as a cell. */
function isLoneSquare(span) {
  const width = getWidth(span.rule);
  return (
    span.kind === 'cell' &&
    width <= MAX_SQUARE_SIZE_PIXELS &&
    Math.abs(width - getHeight(span)) <= width / 3
  );
}

/** Boxes in a row with no room for a label between them take one character each. */
function isCharacterBox(outline, outlines) {
  const isNeighbor = other =>
    other !== outline &&
    getOverlapHeight(other, outline) > getHeight(outline) / 2 &&
    -getOverlapWidth(other, outline) <= MAX_CHARACTER_BOX_GAP_PIXELS;
  return getHeight(outline) >= MIN_CHARACTER_BOX_HEIGHT_PIXELS && outlines.some(isNeighbor);
}

/** Returns the blanks of the small outlines that stand alone: check boxes and character boxes. */
export async function findOutlineBlanks(mask, { rules, spans }, task) {
  const closedOutlines = (await findOutlines(mask, task)).filter(
    outline => !isTableCell(outline, rules),
  );
  const roughOutlines = spans.filter(isLoneSquare).map(({ rule, top, bottom }) => ({
    left: rule.left,
    top,
    right: rule.right,
    bottom: bottom + 1,
  }));
  const outlines = uniqWith([...closedOutlines, ...roughOutlines], areOverlapping);
  return outlines.map(outline => {
    const size = Math.min(getWidth(outline), getHeight(outline));
    return isCharacterBox(outline, outlines)
      ? { ...outline, type: 'text', combCellCount: 1 }
      : createCheckBox(outline, Math.max(size, MIN_MARK_SIZE_PIXELS));
  });
}
