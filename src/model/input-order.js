import sortBy from 'lodash/sortBy';
import { DATE_SEGMENT_LENGTHS } from './input-dates';

// An SSN, an EIN, a phone number and a date, as forms split them into boxes.
const SEGMENT_LENGTH_PATTERNS = [[3, 2, 4], [2, 7], [3, 3, 4], DATE_SEGMENT_LENGTHS];
const MAX_SEGMENT_GAP_POINTS = 20;

const getRect = input => input.locations[0].displayRect;

/** Rectangles are on one row if their top edges or their bottom edges align. */
function isOnSameRow(first, second) {
  const topOffset = second.y - first.y;
  const bottomOffset = topOffset + second.height - first.height;
  const offset = Math.min(Math.abs(topOffset), Math.abs(bottomOffset));
  return offset < Math.min(first.height, second.height) / 2;
}

/** Sorts one page's inputs into rows from the top, and each row from the left. */
export function sortInReadingOrder(inputs) {
  const rows = [];
  for (const input of sortBy(inputs, candidate => getRect(candidate).y)) {
    const row = rows.at(-1);
    if (row?.every(member => isOnSameRow(getRect(member), getRect(input)))) {
      row.push(input);
    } else {
      rows.push([input]);
    }
  }
  return rows.flatMap(row => sortBy(row, input => getRect(input).x));
}

/** Returns whether nextInput continues input on the same row. */
export function areInputsAdjacent(input, nextInput) {
  const [rect, nextRect] = [getRect(input), getRect(nextInput)];
  return (
    input.locations[0].pageId === nextInput.locations[0].pageId &&
    isOnSameRow(rect, nextRect) &&
    Math.abs(nextRect.x - rect.x - rect.width) <= MAX_SEGMENT_GAP_POINTS
  );
}

function matchesPattern(run, lengths) {
  return lengths.every(
    (length, index) =>
      run[index]?.field.maxLength === length &&
      (index === 0 || areInputsAdjacent(run[index - 1], run[index])),
  );
}

/** Returns the runs of consecutive inputs that hold one number between them. */
export function findSegmentRuns(inputs) {
  return inputs.flatMap((_, index) =>
    SEGMENT_LENGTH_PATTERNS.flatMap(lengths => {
      const run = inputs.slice(index, index + lengths.length);
      return matchesPattern(run, lengths) ? [run] : [];
    }),
  );
}
