export const MIN_BLANK_HEIGHT_PIXELS = 10;
const MAX_COUNTED_HEIGHT_PIXELS = 18;

/**
 * Returns the largest box under the clearances of columns (each `{ x, clearance }`), or null. Height
 * beyond one line of text does not count, so the space under a caption beats the space beside it.
 */
export function findLargestBlank(columns, bottom) {
  let largestBlank = null;
  let largestArea = 0;
  // The boxes that can still grow to the right, in order of height.
  const openBoxes = [{ left: 0, height: -Infinity }];

  function addColumn({ x, clearance }) {
    let left = x;
    while (openBoxes[openBoxes.length - 1].height > clearance) {
      const box = openBoxes.pop();
      const area = (x - box.left) * Math.min(box.height, MAX_COUNTED_HEIGHT_PIXELS);
      if (box.height >= MIN_BLANK_HEIGHT_PIXELS && area > largestArea) {
        largestBlank = { left: box.left, top: bottom - box.height, right: x, bottom };
        largestArea = area;
      }
      left = box.left;
    }
    if (openBoxes[openBoxes.length - 1].height < clearance) {
      openBoxes.push({ left, height: clearance });
    }
  }

  columns.forEach(addColumn);
  addColumn({ x: columns.at(-1).x + 1, clearance: 0 });
  return largestBlank;
}
