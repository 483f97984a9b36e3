// A phrase is words that follow each other on one line: a box with `text` and `fontSize`.
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import { CAP_HEIGHT } from '../fonts/page-font-metrics';
import { groupConsecutive } from './group-consecutive';

const MAX_WORD_GAP_EM = 0.9;
const MAX_BASELINE_SHIFT_EM = 0.2;
const DOT_LEADER_PATTERN = /^\.+$/;

const isOnSameLine = (upper, lower) => lower.y - upper.y <= MAX_BASELINE_SHIFT_EM * upper.fontSize;
// A colon or question mark ends a phrase, except before the X that marks where to sign.
const isAdjacent = (first, second) =>
  (!':?'.includes(first.text.at(-1)) || second.text === 'X') &&
  second.x - first.x - first.width <= MAX_WORD_GAP_EM * Math.min(first.fontSize, second.fontSize);

function createPhrase(words) {
  const { y, fontSize } = maxBy(words, 'width');
  return {
    text: words.map(word => word.text).join(' '),
    fontSize,
    left: words[0].x,
    top: y - CAP_HEIGHT * fontSize,
    right: words.at(-1).x + words.at(-1).width,
    bottom: y,
  };
}

/** Groups the result of readPageWords into phrases, from top to bottom. */
export function groupPhrases(words) {
  const textWords = words.filter(word => !DOT_LEADER_PATTERN.test(word.text));
  return groupConsecutive(sortBy(textWords, 'y'), isOnSameLine)
    .flatMap(line => groupConsecutive(sortBy(line, 'x'), isAdjacent))
    .map(createPhrase);
}
