// A comb has one cell for each character. Its cells are divided by borders or by short ticks.
import inRange from 'lodash/inRange';
import { getHeight, getWidth } from '../box';
import { groupConsecutive } from '../group-consecutive';

const MIN_CELL_WIDTH_PIXELS = 11;
const MAX_CELL_WIDTH_PIXELS = 32;
const MAX_CHECK_COLUMN_WIDTH_PIXELS = 54;
const SIZE_TOLERANCE_PIXELS = 4;
const MAX_BORDER_WIDTH_PIXELS = 5;
const MAX_TICK_OFFSET_RATIO = 0.3;

const isEmpty = span => getWidth(span) - getWidth(span.blank) <= SIZE_TOLERANCE_PIXELS;

function areEqualNeighbors(first, second) {
  return (
    second.left - first.right <= MAX_BORDER_WIDTH_PIXELS &&
    Math.abs(getWidth(first) - getWidth(second)) <= SIZE_TOLERANCE_PIXELS &&
    Math.abs(first.blank.top - second.blank.top) <= SIZE_TOLERANCE_PIXELS &&
    isEmpty(first) &&
    isEmpty(second)
  );
}

function mergeCells(cells) {
  const [first, last] = [cells[0], cells.at(-1)];
  const top = Math.max(...cells.map(cell => cell.blank.top));
  return {
    ...first,
    right: last.right,
    rightBorderHeight: last.rightBorderHeight,
    ticks: cells.slice(0, -1).map(cell => cell.right),
    blank: { ...first.blank, top, right: last.blank.right },
  };
}

/**
 * Merges the cells of each comb among one rule's spans. Equal neighbors that are too wide for a comb
 * and too narrow for a word, like the columns Yes and No, get `isCheckColumn`.
 */
export function mergeCombCells(spans) {
  return groupConsecutive(spans, areEqualNeighbors).flatMap(cells => {
    const width = getWidth(cells[0]);
    if (cells.length === 1 || width > MAX_CHECK_COLUMN_WIDTH_PIXELS) {
      return cells;
    }
    return width <= MAX_CELL_WIDTH_PIXELS
      ? mergeCells(cells)
      : cells.map(cell => ({ ...cell, isCheckColumn: getHeight(cell) >= width }));
  });
}

/** Returns the number of cells if the span's ticks divide it evenly, and otherwise undefined. */
export function countCombCells(span) {
  const cellCount = span.ticks.length + 1;
  const cellWidth = getWidth(span) / cellCount;
  const isEven = span.ticks.every(
    (x, index) => Math.abs((x - span.left) / cellWidth - (index + 1)) <= MAX_TICK_OFFSET_RATIO,
  );
  const isComb =
    cellCount > (span.leftBorderHeight > 0 ? 1 : 2) &&
    inRange(cellWidth, MIN_CELL_WIDTH_PIXELS, MAX_CELL_WIDTH_PIXELS + MAX_BORDER_WIDTH_PIXELS);
  return isComb && isEven && isEmpty(span) ? cellCount : undefined;
}
