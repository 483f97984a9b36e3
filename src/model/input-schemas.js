// Each schema converts input to its clean form and allows ''. Its messages are translation keys.
import Joi from 'joi';
import {
  getGrouping,
  parseDate,
  parseEin,
  parseEmail,
  parsePhone,
  parseSsn,
  parseState,
  parseZip,
} from './input-parsers';
import { normalizeLine } from './text-normalization';

const SSN_GROUPING = '3-2-4';
const EIN_GROUPING = '2-7';

const textSchema = Joi.string().min(0).custom(normalizeLine);

/** Adds a rule to schema: parseText(text) returns the clean form, or null to fail with messageKey. */
export function addParser(schema, parseText, messageKey) {
  return schema.custom((text, helpers) =>
    text === '' ? text : (parseText(text) ?? helpers.message(messageKey)),
  );
}

// Nine digits do not reveal whether they are an SSN or an EIN, but their dashes do.
function rejectGrouping(grouping, messageKey) {
  return addParser(textSchema, text => (getGrouping(text) === grouping ? null : text), messageKey);
}

export const INPUT_SCHEMAS = {
  text: textSchema,
  ssn: addParser(
    rejectGrouping(EIN_GROUPING, 'details.invalid.einAsSsn'),
    parseSsn,
    'details.invalid.ssn',
  ),
  ein: addParser(
    rejectGrouping(SSN_GROUPING, 'details.invalid.ssnAsEin'),
    parseEin,
    'details.invalid.ein',
  ),
  zip: addParser(textSchema, parseZip, 'details.invalid.zip'),
  state: addParser(textSchema, parseState, 'details.invalid.state'),
  phone: addParser(textSchema, parsePhone, 'details.invalid.phone'),
  email: addParser(textSchema, parseEmail, 'details.invalid.email'),
  date: addParser(textSchema, parseDate, 'details.invalid.date'),
};

export function requireInput(schema) {
  const messageKey = 'details.invalid.required';
  return schema
    .custom((text, helpers) => text || helpers.message(messageKey))
    .required()
    .messages({ 'any.required': messageKey });
}
