// Forms keep some boxes for the office that receives them.
import range from 'lodash/range';
import { countInkBelow } from './pixels/ink-mask';

const NOTICE_PATTERN =
  /\buse only\b|\bdo not (?:use|write|mark)\b.*\bthis (?:area|space|box)\b|\buso (?:oficial|exclusivo|interno)\b|\bno escriba en\b/i;
const MAX_NOTICE_LENGTH = 60;
const MIN_FRAME_HEIGHT_EM = 2;
const MAX_FRAME_HEIGHT_RATIO = 0.3;
const CORNER_TOLERANCE_PIXELS = 5;

/** Follows the border on the left of notice down to the rule that closes its frame. */
function findFrame({ mask, rules }, notice) {
  const top = Math.round(notice.top);
  const isBorder = x => countInkBelow(mask, x, top) >= MIN_FRAME_HEIGHT_EM * notice.fontSize;
  const left = range(Math.floor(notice.left), 0, -1).find(isBorder);
  if (left === undefined) {
    return [];
  }
  const bottom = top + countInkBelow(mask, left, top);
  const bottomRule = rules.find(
    rule =>
      Math.abs(rule.y - bottom) <= CORNER_TOLERANCE_PIXELS &&
      rule.left <= left + CORNER_TOLERANCE_PIXELS &&
      rule.right >= notice.right,
  );
  const isFrame = bottomRule && bottom - top <= MAX_FRAME_HEIGHT_RATIO * mask.height;
  return isFrame ? { left, top, right: bottomRule.right, bottom } : [];
}

/** Returns the boxes of the frames that start with a notice such as "For office use only". */
export function findReservedAreas(scan, phrases) {
  return phrases
    .filter(({ text }) => text.length <= MAX_NOTICE_LENGTH && NOTICE_PATTERN.test(text))
    .flatMap(notice => findFrame(scan, notice));
}
