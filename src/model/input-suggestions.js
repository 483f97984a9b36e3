import { matchDetailKeys, suggestDetails } from './detail-suggestions';
import { getCapacity } from './text-entry';
import { foldText } from './text-normalization';

const DATE_LABEL_PATTERN = /\b(dated?|fecha)\b/;

function describeInput(input) {
  const { field, hint } = input;
  return {
    name: field.name,
    tooltip: field.tooltip,
    label: hint.label ?? input.nearbyLabel,
    detailKey: hint.detailKey,
    maxLength: getCapacity(input),
  };
}

/** Returns the key of the detail that a text input most likely asks for, if any. */
export function findDetailKey(input) {
  return matchDetailKeys(describeInput(input))[0];
}

/**
 * Returns the `{ key, value, isSecret }` that fit a text input, best first. today is formatted, and
 * is also the label of its suggestion, whose value can lack the separators.
 */
export function listSuggestions(input, { details, today }) {
  const asksForDate = input.hint.isDate || DATE_LABEL_PATTERN.test(foldText(input.label ?? ''));
  const asksForToday = asksForDate && findDetailKey(input) !== 'birthDate';
  const todayValue = today.length > getCapacity(input) ? today.replace(/\D/g, '') : today;
  return [
    ...(asksForToday ? [{ key: 'today', value: todayValue, label: today, isSecret: false }] : []),
    ...suggestDetails(details, describeInput(input)),
  ].filter(({ value }) => value.length <= getCapacity(input));
}
