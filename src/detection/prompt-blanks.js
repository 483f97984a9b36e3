// A prompt is a label followed by a gap that has no line or box of its own: "Full name:".
import { getOverlapWidth, getWidth } from './box';
import { classifyLabel } from './label-text';
import { isOnSameRow } from './neighbor-phrases';
import { findInkBounds } from './pixels/ink-mask';

const PROMPT_PATTERN = /^(?:\S+ ){0,7}\S*:(?: X)?$/;
const PROMPT_OR_HINT_PATTERN = /:$|^\(\D{3}/;
const GAP_EM = 0.5;
const ASCENT_EM = 1;
const DESCENT_EM = 0.3;
const MIN_WIDTH_EM = 5;
const MAX_WIDTH_EM = 24;
const MAX_RULE_DISTANCE_EM = 0.8;
const MAX_PARAGRAPH_GAP_EM = 2.5;
const PAGE_MARGIN_RATIO = 0.05;

/** Returns whether a rule runs under the phrase and on past it. */
function isOnRule({ left, right, bottom, fontSize }, rules) {
  return rules.some(
    rule =>
      rule.y >= bottom - 1 &&
      rule.y <= bottom + MAX_RULE_DISTANCE_EM * fontSize &&
      rule.left <= left + fontSize &&
      rule.right >= right + MIN_WIDTH_EM * fontSize,
  );
}

/** "Signature" on a rule, with no colon, is a heading unless "Date" shares the row. */
function isPrompt(phrase, phrases, rules) {
  if (phrase.text.includes(':')) {
    return PROMPT_PATTERN.test(phrase.text);
  }
  const isSigningLabelInRow = other =>
    other !== phrase && isOnSameRow(other, phrase) && classifyLabel(other.text);
  return (
    isOnRule(phrase, rules) &&
    classifyLabel(phrase.text) &&
    (phrase.text === 'X' || phrases.some(isSigningLabelInRow))
  );
}

function findGap(mask, phrase) {
  const { top, bottom, fontSize } = phrase;
  const left = Math.round(phrase.right + GAP_EM * fontSize);
  const right = Math.round(
    Math.min(left + MAX_WIDTH_EM * fontSize, (1 - PAGE_MARGIN_RATIO) * mask.width),
  );
  const obstacle = findInkBounds(mask, {
    left,
    top: Math.ceil(top),
    right,
    bottom: Math.floor(bottom) - 1,
  });
  return {
    type: 'text',
    prompt: phrase.text,
    left,
    top: bottom - ASCENT_EM * fontSize,
    right: obstacle ? obstacle.left - GAP_EM * fontSize : right,
    bottom: bottom + DESCENT_EM * fontSize,
  };
}

/** A phrase with a colon can also introduce the text or the fields after the gap, or below it. */
function isIntroduction(phrase, gap, { phrases, blanks }) {
  const isAfter = box => Math.abs(box.left - gap.right) < phrase.fontSize && isOnSameRow(box, gap);
  const isBelow = box =>
    box.top > phrase.bottom &&
    box.top - phrase.bottom <= MAX_PARAGRAPH_GAP_EM * phrase.fontSize &&
    getOverlapWidth(box, phrase) > 0;
  const isIntroduced = box => isAfter(box) || isBelow(box);
  return (
    blanks.some(isIntroduced) ||
    phrases.some(other => isIntroduced(other) && !PROMPT_OR_HINT_PATTERN.test(other.text))
  );
}

/** Returns the gaps after the prompts that label none of blanks. Each has its `prompt` text. */
export function findPromptBlanks({ mask, rules }, { phrases, blanks, labelsByBlank }) {
  const labelPhrases = new Set([...labelsByBlank.values()].map(label => label.phrase));
  return phrases.flatMap(phrase => {
    if (labelPhrases.has(phrase) || !isPrompt(phrase, phrases, rules)) {
      return [];
    }
    const gap = findGap(mask, phrase);
    const touchesGap = blank =>
      isOnSameRow(blank, gap) && getOverlapWidth(blank, gap) > -phrase.fontSize;
    const isGapUsable = getWidth(gap) >= MIN_WIDTH_EM * phrase.fontSize && !blanks.some(touchesGap);
    return isGapUsable &&
      (isOnRule(phrase, rules) || !isIntroduction(phrase, gap, { phrases, blanks }))
      ? gap
      : [];
  });
}
