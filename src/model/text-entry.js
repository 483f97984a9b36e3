// Fits typed, pasted and suggested text into an input of form-inputs.js.
import sumBy from 'lodash/sumBy';
import { getInputValue } from './input-values';
import { removeInvisibleCharacters } from './text-normalization';

// A period or comma is no separator here: dropping it would change an amount.
const SEPARATOR_PATTERN = /[\s/()\u2010-\u2015\u2212-]/g;
const SEPARATED_NUMBER_PATTERN = /^[\s(]*\d[\d\s/()\u2010-\u2015\u2212-]*$/;

/** Composes accents and removes what cannot be drawn, but keeps the spaces of unfinished text. */
export function cleanTypedText(text, { isMultiline }) {
  return removeInvisibleCharacters(text)
    .normalize('NFC')
    .replace(/\r\n|[\r\n\u2028\u2029]/g, isMultiline ? '\n' : ' ')
    .replace(/\t/g, ' ');
}

/** Returns how many characters the input and its other segments hold: Infinity for no limit. */
export function getCapacity({ segmentFields }) {
  return sumBy(segmentFields, field => field.maxLength ?? Infinity);
}

/** Fills fields in order. Returns null if text does not fit. */
function spreadText(text, fields) {
  const values = {};
  let remainder = text;
  let lastField = fields[0];
  for (const field of fields) {
    lastField = remainder === '' ? lastField : field;
    values[field.name] = remainder.slice(0, field.maxLength ?? Infinity);
    remainder = remainder.slice(values[field.name].length);
  }
  return remainder === '' ? { values, lastField } : null;
}

function fitSegmentText(draft, input, text) {
  const { field, segmentFields } = input;
  const characters = text.replace(SEPARATOR_PATTERN, '').replaceAll('.', '');
  const pastedCharacters = characters.replace(getInputValue(draft, input), '');
  const wholeNumber = [characters, pastedCharacters].find(
    candidate => candidate.length === getCapacity(input),
  );
  if (wholeNumber) {
    return spreadText(wholeNumber, segmentFields);
  }
  const laterFields = segmentFields.slice(segmentFields.indexOf(field) + 1);
  const canOverflow =
    characters.length > field.maxLength &&
    laterFields.every(laterField => getInputValue(draft, input, laterField) === '');
  return spreadText(characters, canOverflow ? [field, ...laterFields] : [field]);
}

/**
 * Returns `{ values, lastField }`: the new values by field name, and the field in which the text
 * ends. Returns null if the text is too long. A number loses its separators when it needs the room.
 */
export function fitInputText(draft, input, rawText) {
  const { field } = input;
  const text = cleanTypedText(rawText, field);
  if (input.segmentFields.length > 1) {
    return fitSegmentText(draft, input, text);
  }
  // A value that arrived over the limit must stay editable.
  const currentLength = getInputValue(draft, input).length;
  const maxLength = Math.max(field.maxLength ?? Infinity, currentLength);
  const needsRoom = text.length > maxLength && SEPARATED_NUMBER_PATTERN.test(text);
  const value = needsRoom ? text.replace(SEPARATOR_PATTERN, '') : text;
  return value.length > maxLength ? null : { values: { [field.name]: value }, lastField: field };
}
