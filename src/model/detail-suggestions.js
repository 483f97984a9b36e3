import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import words from 'lodash/words';
import { DETAIL_PATTERNS } from './detail-patterns';
import { formatDateInput } from './input-parsers';
import { isUnitedStates, SECRET_DETAIL_KEYS } from './my-details';
import { foldText } from './text-normalization';

const MAX_SUGGESTION_COUNT = 4;
const VISIBLE_SECRET_LENGTH = 4;
const NUMERIC_KEYS = ['ssn', 'ein', 'zip', 'phone', 'birthDate'];

// Offered after the detail that matched.
const ALTERNATIVE_KEYS = {
  name: ['businessName'],
  businessName: ['name'],
  firstName: ['name'],
  lastName: ['name'],
  street: ['address1', 'fullAddress'],
};

const joinParts = (parts, separator) => parts.filter(Boolean).join(separator);

// A name of three words can have two given names or two surnames, so only two words are split.
function getNamePart({ name }, index) {
  const nameParts = name.split(' ');
  return nameParts.length === 2 ? nameParts[index] : '';
}

const formatStreet = details => joinParts([details.address1, details.address2], ', ');
const formatCityStateZip = ({ city, state, zip }) =>
  joinParts([joinParts([city, state], ', '), zip], ' ');

function formatFullAddress(details) {
  const country = isUnitedStates(details.country) ? '' : details.country;
  return joinParts([formatStreet(details), formatCityStateZip(details), country], ', ');
}

const FORMATTERS_BY_KEY = {
  firstName: details => getNamePart(details, 0),
  lastName: details => getNamePart(details, 1),
  street: formatStreet,
  cityStateZip: formatCityStateZip,
  fullAddress: formatFullAddress,
  birthDate: details => formatDateInput(details.birthDate),
};

/** Returns a detail, or a combination of details, as it is written on a form: '' when unset. */
export function getDetailValue(details, key) {
  return FORMATTERS_BY_KEY[key]?.(details) ?? details[key] ?? '';
}

export function maskSecret(value) {
  return value.length > VISIBLE_SECRET_LENGTH
    ? `•••• ${value.slice(-VISIBLE_SECRET_LENGTH)}`
    : '••••';
}

/** Returns the keys of the details that description mentions, in its own order. */
function findMentionedKeys(description) {
  let remainingText = foldText(words(description.normalize('NFC')).join(' '));
  const mentions = [];
  for (const [key, pattern] of DETAIL_PATTERNS) {
    const match = pattern.exec(remainingText);
    if (match) {
      mentions.push({ key, index: match.index });
      remainingText = remainingText.replace(pattern, ' '.repeat(match[0].length));
    }
  }
  return sortBy(mentions, 'index').flatMap(({ key }) => (key === 'tin' ? ['ssn', 'ein'] : key));
}

/** Returns the keys of the details that a field asks for, best match first. */
export function matchDetailKeys({ name = '', tooltip, label, detailKey }) {
  if (detailKey) {
    return [detailKey];
  }
  const descriptions = [tooltip, name.split('.').at(-1), label].filter(Boolean);
  // The description that mentions the fewest details is the most specific.
  return [...new Set(sortBy(descriptions.map(findMentionedKeys), 'length').flat())];
}

function createSuggestion(details, key, maxLength) {
  const value = getDetailValue(details, key);
  const needsDigitsOnly = value.length > maxLength && NUMERIC_KEYS.includes(key);
  return {
    key,
    value: needsDigitsOnly ? value.replace(/\D/g, '') : value,
    isSecret: SECRET_DETAIL_KEYS.includes(key),
  };
}

/**
 * Returns `{ key, value, isSecret }` for the saved details that suit a field, best match first. A
 * number loses its punctuation when it would exceed the field's maxLength.
 */
export function suggestDetails(details, field) {
  const matchedKeys = matchDetailKeys(field);
  const keys = [...matchedKeys, ...matchedKeys.flatMap(key => ALTERNATIVE_KEYS[key] ?? [])];
  const suggestions = keys
    .map(key => createSuggestion(details, key, field.maxLength ?? Infinity))
    .filter(({ value }) => value !== '');
  return uniqBy(suggestions, 'value').slice(0, MAX_SUGGESTION_COUNT);
}
