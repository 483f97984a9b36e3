// Fits typed, pasted and suggested text into an input of form-inputs.js.
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { isSplitDate, padDateParts } from './input-dates';
import { getInputValue } from './input-values';
import { removeInvisibleCharacters } from './text-normalization';

// A period or comma is no separator here: dropping it would change an amount.
const SEPARATOR_PATTERN = /[\s/()\u2010-\u2015\u2212-]/g;
const SEPARATED_NUMBER_PATTERN = /^[\s(]*\d[\d\s/()\u2010-\u2015\u2212-]*$/;
const SEPARATED_DATE_PATTERN = /^\d\d?[/-]\d\d?[/-]\d+$/;

/** Composes accents and removes what cannot be drawn, but keeps the spaces of unfinished text. */
export function cleanTypedText(text, { isMultiline }) {
  return removeInvisibleCharacters(text)
    .normalize('NFC')
    .replace(/\r\n|[\r\n\v\f\u2028\u2029]/g, isMultiline ? '\n' : ' ')
    .replace(/[^\S\n]/g, ' ');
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

/** Returns what may have been pasted after or before currentText to give text. */
function listPastedTexts(text, currentText) {
  return [
    text.startsWith(currentText) && text.slice(currentText.length),
    text.endsWith(currentText) && text.slice(0, text.length - currentText.length),
  ].filter(Boolean);
}

function fitSegmentText(draft, input, text) {
  const { field, segmentFields } = input;
  const paddedText = isSplitDate(input) ? padDateParts(text) : text;
  const characters = paddedText.replace(SEPARATOR_PATTERN, '').replaceAll('.', '');
  const wholeNumbers = uniq([
    characters,
    ...listPastedTexts(characters, getInputValue(draft, input)),
  ]).filter(candidate => candidate.length === getCapacity(input));
  if (wholeNumbers.length === 1) {
    return spreadText(wholeNumbers[0], segmentFields);
  }
  const laterFields = segmentFields.slice(segmentFields.indexOf(field) + 1);
  const canOverflow =
    characters.length > field.maxLength &&
    laterFields.every(laterField => getInputValue(draft, input, laterField) === '');
  return spreadText(characters, canOverflow ? [field, ...laterFields] : [field]);
}

function removeNumberSeparators(text) {
  const paddedText = SEPARATED_DATE_PATTERN.test(text) ? padDateParts(text) : text;
  return SEPARATED_NUMBER_PATTERN.test(text) ? paddedText.replace(SEPARATOR_PATTERN, '') : text;
}

/** Returns whether value is at field's maxLength, not counting the separators of a number. */
export function isFieldFull(field, value) {
  return value.length === field.maxLength && removeNumberSeparators(value).length >= value.length;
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
  const value = [text, text.trim(), removeNumberSeparators(text.trim())].find(
    candidate => candidate.length <= maxLength,
  );
  return value === undefined ? null : { values: { [field.name]: value }, lastField: field };
}
