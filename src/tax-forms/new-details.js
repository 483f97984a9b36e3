import mapKeys from 'lodash/mapKeys';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import uniqBy from 'lodash/uniqBy';
import { getDetailValue } from '../model/detail-suggestions';
import { EMPTY_DETAILS, TAX_CLASSIFICATIONS } from '../model/my-details';
import { getCleanAnswer } from './answer-schemas';
import { flattenInputs, listInputs } from './questions';
import { isSameEntry } from './same-entry';

const SINGLE_KEYS = [
  'name',
  'businessName',
  'phone',
  'ssn',
  'ein',
  'citizenship',
  'foreignTin',
  'birthDate',
];
const NAME_PART_KEYS = ['firstName', 'middleName', 'lastName'];
const ADDRESS_KEYS = ['address1', 'address2', 'city', 'state', 'zip', 'country'];
const ADDRESS_KEYS_BY_DETAIL_KEY = { street: 'address1', province: 'state', postalCode: 'zip' };

/** Returns the first answer that is not empty for each detailKey. */
function getAnswersByDetailKey(form, inputs) {
  // An answer of type 'tin' can be an SSN or an EIN, so it is saved as neither.
  const answeredInputs = flattenInputs(inputs).filter(
    input => input.detailKey && input.value && input.type !== 'tin',
  );
  return Object.fromEntries(
    uniqBy(answeredInputs, 'detailKey').map(input => [
      input.detailKey,
      getCleanAnswer(form, input),
    ]),
  );
}

/** An address changes as a whole, so that no piece of the old one stays. */
function getAddressChanges(form, questions, details) {
  const answers = questions
    .map(question => getAnswersByDetailKey(form, question.inputs))
    .find(({ street, city }) => street && city);
  if (!answers) {
    return {};
  }
  const renamedAnswers = mapKeys(answers, (_, key) => ADDRESS_KEYS_BY_DETAIL_KEY[key] ?? key);
  const address = pick({ ...EMPTY_DETAILS, ...renamedAnswers }, ADDRESS_KEYS);
  const isSame = getDetailValue(address, 'fullAddress') === getDetailValue(details, 'fullAddress');
  return isSame ? {} : address;
}

/** W-7's split name is never saved, so another applicant's details would join the saved name. */
function isAnotherApplicant(inputs, details) {
  const nameParts = inputs
    .filter(({ key }) => NAME_PART_KEYS.includes(key))
    .map(input => input.value);
  return (
    nameParts.length > 0 && details.name !== '' && !isSameEntry(nameParts.join(' '), details.name)
  );
}

/** Returns the changes to My details that the valid answers of resolved questions would make. */
export function getDetailChanges(form, questions, details) {
  const inputs = listInputs(questions);
  if (isAnotherApplicant(inputs, details)) {
    return {};
  }
  const answers = getAnswersByDetailKey(form, inputs);
  const taxClassification = [answers.taxClassification, answers.classification].find(value =>
    TAX_CLASSIFICATIONS.includes(value),
  );
  const singleValues = { ...pick(answers, SINGLE_KEYS), taxClassification };
  return {
    ...pickBy(singleValues, (value, key) => value && value !== details[key]),
    ...getAddressChanges(form, questions, details),
  };
}
