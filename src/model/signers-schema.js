import Joi from 'joi';
import { INPUT_SCHEMAS } from './input-schemas';
import { foldText } from './text-normalization';

export const MAX_SIGNER_NAME_LENGTH = 60;

// Two equal names would make "Hand the phone to" ambiguous.
function validateName(name, helpers) {
  const [, signers] = helpers.state.ancestors;
  const earlierSigners = signers.slice(0, helpers.state.path.at(-2));
  if (name === '') {
    return helpers.message('together.names.required');
  }
  const isRepeated = earlierSigners.some(signer => foldText(signer.name) === foldText(name));
  return isRepeated ? helpers.message('together.names.repeated') : name;
}

/** Validates `{ signers: [{ name, id? }] }`. Its messages are translation keys. */
export const SIGNERS_SCHEMA = Joi.object({
  signers: Joi.array().items(
    Joi.object({ id: Joi.string(), name: INPUT_SCHEMAS.text.custom(validateName) }),
  ),
});
