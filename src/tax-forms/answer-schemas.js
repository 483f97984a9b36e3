// Each schema converts an answer to its clean form. Its messages are translation keys.
import Joi from 'joi';
import { findUnsupportedCharacters } from '../fonts/page-font-metrics';
import { getGrouping, parseEin, parseSsn } from '../model/input-parsers';
import { addParser, INPUT_SCHEMAS, requireInput } from '../model/input-schemas';
import { foldText, normalizeLine } from '../model/text-normalization';
import { flattenInputs, getChosenOption } from './questions';
import { canFitText } from './text-fitting';

const ALL_PERIODS_PATTERN = /\b(all|any|every|tod[oa]s?|cualquier)\b/;

/** Nine digits with no grouping can be either kind of number, so they get no dashes. */
function parseTin(text) {
  const parseGroupedTin = { '3-2-4': parseSsn, '2-7': parseEin }[getGrouping(text)];
  return parseGroupedTin ? parseGroupedTin(text) : parseSsn(text)?.replace(/-/g, '');
}

function parsePercent(text) {
  const number = text.replace(/\s*%$/, '').replace(',', '.');
  return /^\d+(\.\d+)?$/.test(number) && Number(number) <= 100 ? number : null;
}

function parseCount(text) {
  // The IRS prints zero as "-0-".
  const digits = text.replace(/^-0-$/, '0').replace(/,(?=\d{3})/g, '');
  return /^\d+$/.test(digits) ? String(Number(digits)) : null;
}

function normalizeLines(text) {
  return text
    .split(/[\r\n]+/)
    .map(normalizeLine)
    .filter(Boolean)
    .join('\n');
}

function addRule(schema, isValid, messageKey) {
  return addParser(schema, text => (isValid(text) ? text : null), messageKey);
}

const SCHEMAS_BY_TYPE = {
  ...INPUT_SCHEMAS,
  multiline: Joi.string().min(0).custom(normalizeLines),
  foreignTin: INPUT_SCHEMAS.text,
  itin: addRule(INPUT_SCHEMAS.ssn, itin => itin.startsWith('9'), 'wizard.invalid.itin'),
  tin: addParser(INPUT_SCHEMAS.text, parseTin, 'wizard.invalid.tin'),
  count: addParser(INPUT_SCHEMAS.text, parseCount, 'wizard.invalid.count'),
  percent: addParser(INPUT_SCHEMAS.text, parsePercent, 'wizard.invalid.percent'),
  periods: addRule(
    INPUT_SCHEMAS.text,
    text => /\d/.test(text) || !ALL_PERIODS_PATTERN.test(foldText(text)),
    'wizard.invalid.periods',
  ),
};

function getTextSchema(form, input) {
  const printableSchema = addRule(
    SCHEMAS_BY_TYPE[input.type],
    text => findUnsupportedCharacters(text).length === 0,
    'wizard.invalid.characters',
  );
  const schema = addRule(
    printableSchema,
    text => canFitText(form, input, text),
    'wizard.invalid.tooLong',
  );
  return input.isRequired ? requireInput(schema) : schema;
}

function getChoiceSchema({ options, isRequired }) {
  const isAllowed = value => !getChosenOption({ options, value }).isDisqualifying;
  const schema = addRule(Joi.string(), isAllowed, 'wizard.invalid.wrongForm');
  return isRequired
    ? schema.messages({ 'string.empty': 'wizard.invalid.choice' })
    : schema.allow('');
}

function getCheckboxSchema({ isRequired }) {
  return isRequired
    ? Joi.valid(true).messages({ 'any.only': 'wizard.invalid.checkbox' })
    : Joi.boolean();
}

/** input comes from resolveQuestions. */
export function getInputSchema(form, input) {
  switch (input.type) {
    case 'choice':
      return getChoiceSchema(input);
    case 'checkbox':
      return getCheckboxSchema(input);
    default:
      return getTextSchema(form, input);
  }
}

export function getCleanAnswer(form, input) {
  return getInputSchema(form, input).validate(input.value).value;
}

export function areAnswersValid(form, inputs) {
  return flattenInputs(inputs).every(
    input => !getInputSchema(form, input).validate(input.value).error,
  );
}
