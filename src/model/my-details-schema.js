import Joi from 'joi';
import mapValues from 'lodash/mapValues';
import { INPUT_SCHEMAS } from './input-schemas';
import { EMPTY_DETAILS, isUnitedStates, TAX_CLASSIFICATIONS } from './my-details';

const { text, ssn, ein, zip, state, phone, email, date } = INPUT_SCHEMAS;

const foreignAddressSchema = Joi.object({
  ...mapValues(EMPTY_DETAILS, () => text),
  email,
  ssn,
  ein,
  birthDate: date,
  taxClassification: Joi.valid('', ...TAX_CLASSIFICATIONS),
});
const usAddressSchema = foreignAddressSchema.keys({ state, zip, phone });

/** State, ZIP and phone have US formats only when country is the United States. */
export function getMyDetailsSchema(country) {
  return isUnitedStates(country) ? usAddressSchema : foreignAddressSchema;
}
