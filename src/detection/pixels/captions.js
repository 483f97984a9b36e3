// One line or cell with several captions, such as "City", "State" and "ZIP", is several fields.
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { getOverlapWidth, getWidth } from '../box';
import { findInkBounds } from './ink-mask';

const RULE_THICKNESS_PIXELS = 6;
const CAPTION_HEIGHT_PIXELS = 16;
const MAX_CAPTION_DISTANCE_PIXELS = 13;
const MIN_ROW_HEIGHT_PIXELS = 25;
const MIN_CAPTION_GAP_PIXELS = 28;
const MAX_LETTER_STROKE_PIXELS = 40;
const MAX_INDENT_PIXELS = 20;
const MIN_CAPTION_WIDTH_PIXELS = 12;

/** Returns the `{ left, right }` of each group of print in band, from left to right. */
function listCaptions(mask, band) {
  const runs = range(band.top, Math.min(band.bottom, mask.height), 1).flatMap(y =>
    mask.runsByRow[y].filter(run => run.left >= band.left && run.right <= band.right),
  );
  const captions = [];
  for (const { left, right } of sortBy(runs, 'left')) {
    const caption = captions.at(-1);
    if (caption && left - caption.right < MIN_CAPTION_GAP_PIXELS) {
      caption.right = Math.max(caption.right, right);
    } else {
      captions.push({ left, right });
    }
  }
  return captions.filter(caption => getWidth(caption) >= MIN_CAPTION_WIDTH_PIXELS);
}

export function listCaptionsInCell(mask, span) {
  return listCaptions(mask, {
    ...span.blank,
    top: span.top + RULE_THICKNESS_PIXELS,
    bottom: span.blank.top,
  });
}

/** Print that has rules of its own beside it is the next row, and no caption. */
export function listCaptionsUnderLine(mask, { left, right, bottom }, rules) {
  const band = {
    left,
    top: bottom + RULE_THICKNESS_PIXELS,
    right,
    bottom: bottom + CAPTION_HEIGHT_PIXELS,
  };
  const isInNextRow = rule =>
    rule.y > bottom &&
    rule.y < bottom + MIN_ROW_HEIGHT_PIXELS &&
    getOverlapWidth(rule, band) > MAX_LETTER_STROKE_PIXELS;
  const bounds = findInkBounds(mask, band);
  const isCaption =
    bounds &&
    bounds.top - bottom <= MAX_CAPTION_DISTANCE_PIXELS &&
    bounds.left - left <= MAX_INDENT_PIXELS;
  return isCaption && !rules.some(isInNextRow) ? listCaptions(mask, band) : [];
}
