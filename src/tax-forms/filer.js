// Compares the filer that a form names with the person and the business in My details.
import { isUnitedStates } from '../model/my-details';
import { hasSsn, isAbroad, isTaxedAsEntity } from './detail-answers';
import { flattenInputs, listInputs } from './questions';
import { isSameEntry } from './same-entry';

const FILER_TIN_KEYS = ['ssn', 'itin', 'ein', 'tins'];
const COUNTRY_SEPARATOR_PATTERN = /[,;/&]| and | y /i;

const extractDigits = text => text.replace(/\D/g, '');

function isUsCitizen({ citizenship }) {
  return citizenship
    .split(COUNTRY_SEPARATOR_PATTERN)
    .some(country => country.trim() !== '' && isUnitedStates(country));
}

/** A company formed in the US is a US person wherever its owner lives. */
function isForeignPerson(details) {
  const isForeignCitizen = details.citizenship !== '' && !isUsCitizen(details);
  return isForeignCitizen && isAbroad(details) && !isTaxedAsEntity(details);
}

const PREDICATES_BY_INELIGIBLE_FILER = {
  usCitizen: isUsCitizen,
  foreignPerson: isForeignPerson,
  ssnHolder: hasSsn,
};

/** Returns whether details describe the kind of filer that fieldMap's form is not for. */
export function isIneligibleFiler({ ineligibleFiler }, details) {
  return Boolean(ineligibleFiler) && PREDICATES_BY_INELIGIBLE_FILER[ineligibleFiler](details);
}

/** Returns the choice between a person and a business, or undefined if the form has none. */
export function findFilerInput(questions) {
  return listInputs(questions).find(input => input.determinesFiler);
}

function getFilerName(fieldMap, formAnswers) {
  return listInputs(fieldMap.questions)
    .filter(input => input.identifiesFiler)
    .map(input => formAnswers[input.key])
    .join(' ')
    .trim();
}

/** Returns whether the form names a filer who is neither the saved person nor their business. */
export function hasAnotherFiler(fieldMap, { formAnswers, details }) {
  const filerName = getFilerName(fieldMap, formAnswers);
  return (
    filerName !== '' &&
    ![details.name, details.businessName].some(name => isSameEntry(name, filerName))
  );
}

/** Returns whether the form holds a TIN other than the saved one that questions give its filer. */
export function hasAnotherTin(questions, { formAnswers, details }) {
  const formDigits = extractDigits(FILER_TIN_KEYS.map(key => formAnswers[key]).join(''));
  const isOnForm = ({ key, value }) =>
    FILER_TIN_KEYS.includes(key) && value !== '' && formDigits.includes(extractDigits(value));
  return (
    formDigits !== '' &&
    Boolean(details.ssn || details.ein) &&
    !flattenInputs(listInputs(questions)).some(isOnForm)
  );
}

/** Returns whether the form was filled for a person and questions are for a business, or the reverse. */
export function isFilerReplaced(fieldMap, questions, { formAnswers, details }) {
  const { key, value } = findFilerInput(questions) ?? {};
  const filerName = getFilerName(fieldMap, formAnswers);
  if (!value || filerName === '') {
    return false;
  }
  const isIndividual = value === 'individual';
  const [expectedName, otherName] = isIndividual
    ? [details.name, details.businessName]
    : [details.businessName, details.name];
  const isChoiceReversed =
    key in formAnswers && (formAnswers[key] === 'individual') !== isIndividual;
  return (
    !isSameEntry(filerName, expectedName) && (isChoiceReversed || isSameEntry(filerName, otherName))
  );
}
