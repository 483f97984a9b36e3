import findLast from 'lodash/findLast';
import sortBy from 'lodash/sortBy';
import { getHeight, getOverlapWidth, getWidth } from './box';
import { classifyLabel } from './label-text';
import {
  findNeighborPhrases,
  getGapAbove,
  getGapAfter,
  getGapBefore,
  getGapBelow,
  isOnSameRow,
} from './neighbor-phrases';

const MAX_ADJACENT_GAP_EM = 3;
const MAX_LINE_GAP_EM = 0.7;
const MIN_COLUMN_OVERLAP_RATIO = 0.8;
const WORD_PATTERN = /[a-z\u00c0-\u1fff\u3040-\ud7ff]{2}|^X$/i;
const CONTINUATION_PATTERN = /^[a-zß-ÿ(]/;

/** Adds the lines above a phrase that starts in the middle of a sentence. */
function getFullText(phrase, phrases) {
  const isPreviousLine = other =>
    other.bottom < phrase.top &&
    getGapAbove(other, phrase) <= MAX_LINE_GAP_EM &&
    Math.abs(other.left - phrase.left) <= MAX_ADJACENT_GAP_EM * phrase.fontSize;
  const previousLine =
    CONTINUATION_PATTERN.test(phrase.text) &&
    !classifyLabel(phrase.text) &&
    findLast(phrases, isPreviousLine);
  return previousLine ? `${getFullText(previousLine, phrases)} ${phrase.text}` : phrase.text;
}

function chooseCheckBoxPhrase({ box, before, after, above }, usedPhrases) {
  const isBeforeNearer =
    before &&
    after &&
    !usedPhrases.has(before) &&
    2 * getGapBefore(before, box) < getGapAfter(after, box) &&
    !/[:?]$/.test(before.text);
  return isBeforeNearer ? before : (after ?? before ?? above);
}

/** A caption between two stacked boxes belongs to the lower one, unless the upper one has no other. */
function chooseTextPhrase({ box, before, above, below }, usedPhrases, upperCaptions) {
  const isAdjacent = before && getGapBefore(before, box) <= MAX_ADJACENT_GAP_EM;
  const freeAbove = usedPhrases.has(above) ? undefined : above;
  const isAboveCaption = freeAbove && above.right <= box.right + above.fontSize;
  const ownBelow = upperCaptions.has(below) ? undefined : below;
  if (isAdjacent && (before.text.endsWith(':') || classifyLabel(before.text))) {
    return before;
  }
  if (ownBelow && classifyLabel(below.text)) {
    return below;
  }
  if (isAboveCaption && !(ownBelow && getGapBelow(below, box) < getGapAbove(above, box))) {
    return above;
  }
  return isAdjacent ? before : (below ?? freeAbove ?? before);
}

function findNeighbors(box, boxes, phrases) {
  const { before, ...neighbors } = findNeighborPhrases(box, phrases);
  const isBetween = other =>
    other.left < box.left &&
    other.right > before.right &&
    other.left > before.left &&
    isOnSameRow(other, box);
  const isBlocked = before && boxes.some(isBetween);
  return { box, ...neighbors, before: isBlocked ? undefined : before, rowHeading: before };
}

function isDirectlyAbove(upper, lower) {
  return (
    lower.top - upper.bottom <= getHeight(lower) &&
    getOverlapWidth(upper, lower) >=
      MIN_COLUMN_OVERLAP_RATIO * Math.max(getWidth(upper), getWidth(lower))
  );
}

/**
 * Returns a Map from each of boxes to its printed label, `{ phrase, text }`, if it has one. A box
 * whose type is 'checkbox' is labelled by what follows it. A table cell takes its column's label.
 */
export function findLabels(boxes, allPhrases) {
  const phrases = allPhrases.filter(phrase => WORD_PATTERN.test(phrase.text));
  const entries = sortBy(boxes, ['bottom', 'left']).map(box => findNeighbors(box, boxes, phrases));
  const upperCaptions = new Set(entries.map(entry => entry.above));
  const usedPhrases = new Set();
  const labelsByBox = new Map();
  entries.forEach((entry, index) => {
    const choosePhrase = entry.box.type === 'checkbox' ? chooseCheckBoxPhrase : chooseTextPhrase;
    const findColumnHeading = () =>
      labelsByBox.get(
        findLast(entries.slice(0, index), ({ box }) => isDirectlyAbove(box, entry.box))?.box,
      )?.phrase;
    const phrase =
      choosePhrase(entry, usedPhrases, upperCaptions) ?? findColumnHeading() ?? entry.rowHeading;
    if (phrase) {
      usedPhrases.add(phrase);
      labelsByBox.set(entry.box, { phrase, text: getFullText(phrase, phrases) });
    }
  });
  return labelsByBox;
}
