// The answers that My details gives. Where the details allow two readings, the answer is ''.
import { getDetailValue } from '../model/detail-suggestions';
import { isUnitedStates } from '../model/my-details';
import { isSameEntry } from './same-entry';

const LLC_NAME_PATTERN = /\bl\.?l\.?c\b|\bpllc\b/i;

const PERSONAL_DETAIL_KEYS = ['ssn', 'foreignTin', 'birthDate', 'citizenship'];

const hasPerson = details => Boolean(details.name || details.ssn);
const hasBusiness = details => Boolean(details.businessName || details.ein);

export const isAbroad = details => !isUnitedStates(details.country);
export const hasSsn = details => getPersonalTinType(details) === 'ssn';
export const isTaxedAsEntity = details => !['', 'individual'].includes(details.taxClassification);

/** An LLC has its own name and EIN even when it is taxed as its owner. */
const isLegalEntity = details =>
  isTaxedAsEntity(details) || LLC_NAME_PATTERN.test(details.businessName);

function getClassification(details) {
  if (details.taxClassification !== '') {
    return details.taxClassification.startsWith('llc-') ? 'llc' : details.taxClassification;
  }
  return hasPerson(details) && !hasBusiness(details) ? 'individual' : '';
}

/** An individual's SSN always matches their name. Their saved EIN may be their LLC's, which does not. */
function getTinType(details, { classification }) {
  if (classification !== 'individual') {
    return classification !== '' && details.ein !== '' ? 'ein' : '';
  }
  if (details.ssn !== '') {
    return 'ssn';
  }
  return details.ein !== '' && !isLegalEntity(details) ? 'ein' : '';
}

/** An owner and their business are separate taxpayers, however the business is taxed. */
function getTaxpayerType(details) {
  if (hasPerson(details) === hasBusiness(details)) {
    return '';
  }
  return hasPerson(details) ? 'individual' : 'business';
}

function getEinApplicantType(details) {
  return isLegalEntity(details) ? 'business' : details.taxClassification;
}

function getPersonalTinType({ ssn }) {
  if (ssn === '') {
    return '';
  }
  return ssn.startsWith('9') ? 'itin' : 'ssn';
}

const DERIVERS_BY_KEY = {
  classification: getClassification,
  tinType: getTinType,
  taxpayerType: getTaxpayerType,
  einApplicantType: getEinApplicantType,
  personalTinType: getPersonalTinType,
  // Only W-7 splits the name, and someone who has an SSN fills it in for another applicant.
  firstName: details => (hasSsn(details) ? '' : getDetailValue(details, 'firstName')),
  lastName: details => (hasSsn(details) ? '' : getDetailValue(details, 'lastName')),
  isForeign: isAbroad,
  state: details => (isAbroad(details) ? '' : details.state),
  zip: details => (isAbroad(details) ? '' : details.zip),
  province: details => (isAbroad(details) ? details.state : ''),
  postalCode: details => (isAbroad(details) ? details.zip : ''),
  country: details => (isAbroad(details) ? details.country : ''),
};

/** A number is masked on screen, so one offered under someone else's name would go unnoticed. */
function isAnotherFilersDetail(details, detailKey, answers) {
  const isDifferent = (name, savedName) =>
    Boolean(name && savedName) && !isSameEntry(name, savedName);
  const splitName =
    answers.firstName && `${answers.firstName} ${answers.middleName} ${answers.lastName}`;
  if (detailKey === 'ein') {
    return (
      isDifferent(answers.entityName, details.businessName) ||
      isDifferent(answers.name, details.name)
    );
  }
  const personName = answers.responsibleName ?? answers.name ?? splitName;
  return PERSONAL_DETAIL_KEYS.includes(detailKey) && isDifferent(personName, details.name);
}

/** Returns whether the filer is a person and detailKey belongs to their company instead. */
function isCompanyDetail(details, detailKey, { classification, applicantType }) {
  if (detailKey === 'businessName' && classification === 'individual') {
    // W-9 line 2 takes the name of a disregarded LLC.
    return isTaxedAsEntity(details);
  }
  return (
    ['businessName', 'ein'].includes(detailKey) &&
    [classification, applicantType].includes('individual') &&
    isLegalEntity(details)
  );
}

/** Returns the getDefault function of resolveQuestions that answers from details. */
export function createDetailDefaults(details) {
  return function getDetailAnswer({ detailKey, isForeignOnly }, earlierAnswers) {
    const isWrongCountry = isForeignOnly && !isAbroad(details);
    if (
      !detailKey ||
      isWrongCountry ||
      isAnotherFilersDetail(details, detailKey, earlierAnswers) ||
      isCompanyDetail(details, detailKey, earlierAnswers)
    ) {
      return undefined;
    }
    const deriveAnswer = DERIVERS_BY_KEY[detailKey];
    return deriveAnswer
      ? deriveAnswer(details, earlierAnswers)
      : getDetailValue(details, detailKey);
  };
}
