import sortBy from 'lodash/sortBy';
import { groupConsecutive } from './group-consecutive';

// Less than a line of text, in pixels and in points.
const MAX_ROW_OFFSET = 6;

export function sortInReadingOrder(boxes) {
  const isSameRow = (upper, lower) => lower.bottom - upper.bottom < MAX_ROW_OFFSET;
  return groupConsecutive(sortBy(boxes, 'bottom'), isSameRow).flatMap(row => sortBy(row, 'left'));
}
