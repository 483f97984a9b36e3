import remove from 'lodash/remove';

const MAX_SPECK_PIXELS = 3;
const MAX_DOT_GAP_PIXELS = 6;

function hasInkAboveOrBelow({ width, ink }, left, right, y, distance) {
  for (let index = y * width + left; index < y * width + right; index++) {
    if (ink[index - distance * width] || ink[index + distance * width]) {
      return true;
    }
  }
  return false;
}

/** Erases dust and noise, which would block a blank, from row y. The dots of a leader stay. */
export function removeSpecks(mask, y) {
  function isSpeck({ left, right }, index, runs) {
    if (right - left === 1 && !hasInkAboveOrBelow(mask, left - 1, right + 1, y, 1)) {
      return true;
    }
    return (
      right - left <= MAX_SPECK_PIXELS &&
      (index === 0 || left - runs[index - 1].right > MAX_DOT_GAP_PIXELS) &&
      (index === runs.length - 1 || runs[index + 1].left - right > MAX_DOT_GAP_PIXELS) &&
      !hasInkAboveOrBelow(mask, left - 1, right + 1, y, MAX_SPECK_PIXELS)
    );
  }

  for (const { left, right } of remove(mask.runsByRow[y], isSpeck)) {
    for (let x = left; x < right; x++) {
      mask.ink[y * mask.width + x] = 0;
      mask.transposedInk[x * mask.height + y] = 0;
    }
  }
}
