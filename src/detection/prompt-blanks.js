// A prompt is a label followed by a gap, with no line or box: "Full name:".
import { areOverlapping, getWidth } from './box';
import { classifyLabel } from './label-text';
import { getGapBelow } from './neighbor-phrases';
import { findInkBounds } from './pixels/ink-mask';

const PROMPT_PATTERN = /^(?:\S+ ){0,6}\S*:$/;
const GAP_EM = 0.5;
const ASCENT_EM = 1;
const DESCENT_EM = 0.3;
const MIN_WIDTH_EM = 5;
const MAX_WIDTH_EM = 24;
const MAX_PARAGRAPH_GAP_EM = 2.5;
const PAGE_MARGIN_RATIO = 0.06;

const isPrompt = phrase => PROMPT_PATTERN.test(phrase.text);

/** A phrase with a colon can also introduce the text or the fields below it. */
function isIntroduction(phrase, phrases, blanks) {
  const isJustBelow = box =>
    box.top > phrase.bottom &&
    getGapBelow({ ...box, fontSize: phrase.fontSize }, phrase) <= MAX_PARAGRAPH_GAP_EM &&
    box.left < phrase.right &&
    box.right > phrase.left;
  return (
    blanks.some(isJustBelow) ||
    phrases.some(other => isJustBelow(other) && !/^\(|:/.test(other.text))
  );
}

function findGap(mask, { text, right: phraseRight, top, bottom, fontSize }) {
  const left = Math.round(phraseRight + GAP_EM * fontSize);
  const maxRight = Math.min(left + MAX_WIDTH_EM * fontSize, (1 - PAGE_MARGIN_RATIO) * mask.width);
  const textRow = {
    left,
    top: Math.round(top),
    right: Math.round(maxRight),
    bottom: Math.round(bottom),
  };
  const obstacle = findInkBounds(mask, textRow);
  return {
    type: 'text',
    prompt: text,
    left,
    top: bottom - ASCENT_EM * fontSize,
    right: obstacle ? obstacle.left - GAP_EM * fontSize : maxRight,
    bottom: bottom + DESCENT_EM * fontSize,
  };
}

/** Returns the gaps after the prompts that label none of blanks. */
export function findPromptBlanks({ mask, phrases, blanks, labelsByBlank }) {
  const labelPhrases = new Set([...labelsByBlank.values()].map(label => label.phrase));
  return phrases
    .filter(phrase => isPrompt(phrase) && !labelPhrases.has(phrase))
    .filter(phrase => classifyLabel(phrase.text) || !isIntroduction(phrase, phrases, blanks))
    .flatMap(phrase => {
      const gap = findGap(mask, phrase);
      const isWide = getWidth(gap) >= MIN_WIDTH_EM * phrase.fontSize;
      return isWide && !blanks.some(blank => areOverlapping(blank, gap)) ? gap : [];
    });
}
