// A comb stands at the bottom of its table cell, often nearer to the next cell's caption than to its own.
import maxBy from 'lodash/maxBy';
import { findCellCaption, isNextSegment } from './neighbor-phrases';
import { sortInReadingOrder } from './reading-order';

/**
 * Returns a copy of labelsByBox in which a comb with no label, or with the caption of a box under it,
 * has the caption above it or the label of the comb that it continues, whichever is lower.
 */
export function correctCombLabels(labelsByBox, boxes, phrases) {
  const combs = sortInReadingOrder(boxes.filter(box => box.isComb));
  if (combs.length === 0) {
    return labelsByBox;
  }
  const captionsByBox = new Map(boxes.map(box => [box, findCellCaption(box, phrases)]));
  const captions = new Set(captionsByBox.values());
  const labels = new Map(labelsByBox);

  function needsLabel(comb) {
    const phrase = labels.get(comb)?.phrase;
    return !phrase || (phrase.bottom > comb.bottom && captions.has(phrase));
  }
  const isLabelOfBoxAbove = phrase =>
    boxes.some(box => box.top < phrase.top && labels.get(box)?.phrase === phrase);

  for (const comb of combs.filter(needsLabel)) {
    const caption = captionsByBox.get(comb);
    const previousComb = combs.find(other => isNextSegment(other, comb));
    const candidates = [
      caption && !isLabelOfBoxAbove(caption) ? caption : null,
      labels.get(previousComb)?.phrase,
    ];
    const phrase = maxBy(
      candidates.filter(candidate => candidate && candidate.bottom <= comb.bottom),
      'bottom',
    );
    if (phrase) {
      labels.set(comb, { phrase, text: phrase.text });
    }
  }
  return labels;
}
