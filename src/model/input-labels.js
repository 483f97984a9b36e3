import intersection from 'lodash/intersection';
import lowerCase from 'lodash/lowerCase';
import upperFirst from 'lodash/upperFirst';
import words from 'lodash/words';
import { foldText, normalizeLine } from './text-normalization';

const MAX_SHORT_LABEL_LENGTH = 40;
const THROUGH_ITEM_NUMBER_PATTERN = /^.*\b\d+\. ([A-Z]\. )?(Enter )?/;

/** Turns 'form[0].firstName[0]' into 'First name'. */
function humanizeFieldName(name) {
  const partialName = name.split('.').at(-1);
  return upperFirst(lowerCase(partialName.replace(/\[\d+\]/g, ''))) || name;
}

function isLabelInTooltip(label, tooltip) {
  const [labelWords, tooltipWords] = [label, tooltip].map(text => words(foldText(text)));
  return intersection(labelWords, tooltipWords).length > labelWords.length / 2;
}

/** A long tooltip tends to start with its section's name, and to name the field after a number. */
function shortenTooltip(tooltip) {
  return upperFirst(normalizeLine(tooltip).replace(THROUGH_ITEM_NUMBER_PATTERN, ''));
}

/**
 * Returns a field's `{ label, nearbyLabel, shortLabel }`. Only a long tooltip has a shortLabel.
 * printedLabel is a guess from the page, and becomes nearbyLabel unless such a tooltip contradicts it.
 */
export function describeFieldLabels(field, hint, printedLabel) {
  const { type, name, tooltip } = field;
  const hasLongTooltip = !hint.label && tooltip?.length > MAX_SHORT_LABEL_LENGTH;
  const isContradicted = hasLongTooltip && !isLabelInTooltip(printedLabel ?? '', tooltip);
  // The print beside a radio button names that option, not its group.
  const nearbyLabel = type === 'radio' || isContradicted ? undefined : printedLabel;
  return {
    label: hint.label || tooltip || nearbyLabel || humanizeFieldName(name),
    nearbyLabel,
    shortLabel: hasLongTooltip ? (nearbyLabel ?? shortenTooltip(tooltip)) : undefined,
  };
}
