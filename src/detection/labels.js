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
const MAX_CAPTION_GAP_EM = 1.4;
const MAX_LINE_GAP_EM = 0.7;
const MIN_COLUMN_OVERLAP_RATIO = 0.8;
const WORD_PATTERN = /[a-z\u00c0-\u1fff\u3040-\ud7ff]{2}|^X$/i;
const QUESTION_PATTERN = /[:?]$/;
const ANSWER_PATTERN = /^(?:yes|sí|no)$/i;
const CONTINUATION_PATTERN = /^[a-zß-ÿ(]/;

export const hasWord = phrase => WORD_PATTERN.test(phrase.text);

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

function isDirectlyAbove(upper, lower) {
  const maxWidth = Math.max(getWidth(upper), getWidth(lower));
  return (
    upper.bottom < lower.bottom &&
    lower.top - upper.bottom <= getHeight(lower) / 2 &&
    getOverlapWidth(upper, lower) >= MIN_COLUMN_OVERLAP_RATIO * maxWidth
  );
}

/** A phrase with another box between it and box is `rowHeading` instead of `before`. */
function findNeighbors(box, boxes, phrases) {
  const { before, above, ...otherNeighbors } = findNeighborPhrases(box, phrases);
  const isCloseAbove = above && getGapAbove(above, box) <= MAX_CAPTION_GAP_EM;
  const isBetween = other =>
    other.left > before.left && other.left < box.left && isOnSameRow(other, box);
  return {
    box,
    ...otherNeighbors,
    ...(isCloseAbove ? { above } : { farAbove: above }),
    ...(before && boxes.some(isBetween) ? { rowHeading: before } : { before }),
  };
}

/** A check box is labelled by what follows it, except in the layout "Yes ☐    No ☐". */
function chooseCheckBoxPhrase({ box, before, after, above }, { usedPhrases }) {
  const isOption = before && !usedPhrases.has(before) && !QUESTION_PATTERN.test(before.text);
  const isMuchNearer = () => after && 2 * getGapBefore(before, box) < getGapAfter(after, box);
  return isOption && (ANSWER_PATTERN.test(before.text) || isMuchNearer())
    ? before
    : (after ?? before ?? above);
}

/** A caption between two stacked boxes belongs to the lower one, unless the upper has no other. */
function chooseTextPhrase(
  { box, before, after, above, below },
  { usedPhrases, phrasesAboveBoxes },
) {
  const isCaption = phrase =>
    phrase && !usedPhrases.has(phrase) && phrase.right <= box.right + phrase.fontSize;
  const isAdjacent = before && getGapBefore(before, box) <= MAX_ADJACENT_GAP_EM;
  const ownsBelow = below && !phrasesAboveBoxes.has(below);
  if (isAdjacent && (before.text.endsWith(':') || classifyLabel(before.text))) {
    return before;
  }
  if (!before && after && !after.text.endsWith(':') && classifyLabel(after.text) === 'initials') {
    return after;
  }
  if (ownsBelow && classifyLabel(below.text)) {
    return below;
  }
  if (isCaption(above)) {
    const isBelowNearer =
      ownsBelow && isCaption(below) && getGapBelow(below, box) < getGapAbove(above, box);
    if (!isBelowNearer) {
      return above;
    }
  }
  return !isAdjacent && isCaption(below) ? below : before;
}

/**
 * Returns a Map from each of boxes to its printed label, `{ phrase, text }`, if it has one. A box may
 * have the type 'checkbox'. A table cell with no label of its own takes that of its column or row.
 */
export async function findLabels(boxes, allPhrases, task) {
  const phrases = allPhrases.filter(hasWord);
  const entries = [];
  await task.forEach(sortBy(boxes, ['bottom', 'left']), box =>
    entries.push(findNeighbors(box, boxes, phrases)),
  );
  const usedPhrases = new Set();
  const phrasesAboveBoxes = new Set(entries.map(entry => entry.above));
  const labelsByBox = new Map();

  function findDistantPhrase({ box, above, below, farAbove, rowHeading }) {
    const columnHeading = labelsByBox.get(boxes.find(other => isDirectlyAbove(other, box)))?.phrase;
    return (
      columnHeading ??
      rowHeading ??
      [above, below, farAbove].find(phrase => phrase && !usedPhrases.has(phrase))
    );
  }

  await task.forEach(entries, entry => {
    const choosePhrase = entry.box.type === 'checkbox' ? chooseCheckBoxPhrase : chooseTextPhrase;
    const phrase =
      choosePhrase(entry, { usedPhrases, phrasesAboveBoxes }) ?? findDistantPhrase(entry);
    if (phrase) {
      usedPhrases.add(phrase);
      labelsByBox.set(entry.box, { phrase, text: getFullText(phrase, phrases) });
    }
  });
  return labelsByBox;
}
