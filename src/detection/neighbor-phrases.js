// Finds the phrase next to a box on each side. Distances are in units of the phrase's font size.
import minBy from 'lodash/minBy';
import { getHeight, getOverlapHeight, getOverlapWidth, getWidth } from './box';

const MAX_OVERLAP_EM = 0.8;
const MAX_GAP_AFTER_EM = 3;
const MAX_GAP_ABOVE_EM = 3;
const MAX_GAP_BELOW_EM = 1.2;
const MAX_OUTDENT_EM = 3;
const MAX_CELL_CAPTION_OFFSET_EM = 5;
const MAX_SEPARATOR_WIDTH_POINTS = 20;

export const getGapBefore = (phrase, box) => (box.left - phrase.right) / phrase.fontSize;
export const getGapAfter = (phrase, box) => (phrase.left - box.right) / phrase.fontSize;
export const getGapAbove = (phrase, box) => (box.top - phrase.bottom) / phrase.fontSize;
export const getGapBelow = (phrase, box) => (phrase.top - box.bottom) / phrase.fontSize;

export function isOnSameRow(first, second) {
  return getOverlapHeight(first, second) > Math.min(getHeight(first), getHeight(second)) / 2;
}

/** Returns whether second follows first on its row, with room for only a slash or dash between. */
export function isNextSegment(first, second) {
  return (
    second.left > first.left &&
    second.left - first.right <= MAX_SEPARATOR_WIDTH_POINTS &&
    isOnSameRow(first, second)
  );
}

function isInColumn(phrase, box, maxOutdentEm = MAX_OUTDENT_EM) {
  return (
    getOverlapWidth(phrase, box) > Math.min(getWidth(phrase), getWidth(box)) / 2 &&
    phrase.left >= box.left - maxOutdentEm * phrase.fontSize
  );
}

function findNearest(phrases, box, getGap, maxGap) {
  const isInRange = phrase =>
    getGap(phrase, box) >= -MAX_OVERLAP_EM && getGap(phrase, box) <= maxGap;
  return minBy(phrases.filter(isInRange), phrase => getGap(phrase, box));
}

/** Returns `{ before, after, above, below }`, each a phrase or undefined. */
export function findNeighborPhrases(box, phrases) {
  const nearbyPhrases = phrases.filter(
    phrase =>
      phrase.bottom >= box.top - MAX_GAP_ABOVE_EM * phrase.fontSize &&
      phrase.top <= box.bottom + MAX_GAP_BELOW_EM * phrase.fontSize,
  );
  const rowPhrases = nearbyPhrases.filter(phrase => isOnSameRow(phrase, box));
  const columnPhrases = nearbyPhrases.filter(phrase => isInColumn(phrase, box));
  return {
    before: findNearest(rowPhrases, box, getGapBefore, Infinity),
    after: findNearest(rowPhrases, box, getGapAfter, MAX_GAP_AFTER_EM),
    above: findNearest(columnPhrases, box, getGapAbove, MAX_GAP_ABOVE_EM),
    below: findNearest(columnPhrases, box, getGapBelow, MAX_GAP_BELOW_EM),
  };
}

/** Returns the phrase above box, within the reach of a caption in the corner of a tall table cell. */
export function findCellCaption(box, phrases) {
  const columnPhrases = phrases.filter(phrase =>
    isInColumn(phrase, box, MAX_CELL_CAPTION_OFFSET_EM),
  );
  return findNearest(columnPhrases, box, getGapAbove, MAX_CELL_CAPTION_OFFSET_EM);
}
