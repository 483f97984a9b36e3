import { foldText } from './text-normalization';

export const EMPTY_DETAILS = {
  name: '',
  businessName: '',
  address1: '',
  address2: '',
  city: '',
  state: '',
  zip: '',
  country: '',
  phone: '',
  email: '',
  ssn: '',
  ein: '',
  taxClassification: '',
  citizenship: '',
  foreignTin: '',
  birthDate: '',
};

/** These are kept in the secure store and masked on screen. */
export const SECRET_DETAIL_KEYS = ['ssn', 'ein', 'foreignTin', 'birthDate'];

export const TAX_CLASSIFICATIONS = [
  'individual',
  'llc-c',
  'llc-s',
  'llc-p',
  'c-corporation',
  's-corporation',
  'partnership',
  'trust',
];

const UNITED_STATES_PATTERN =
  /^(usa?|(the)?unitedstates(ofamerica)?|eeuu|eua|(los)?estadosunidos(deamerica)?)?$/;

/** An empty country means the United States. */
export function isUnitedStates(country) {
  return UNITED_STATES_PATTERN.test(foldText(country).replace(/[\s.]/g, ''));
}
