// Each parser takes a normalized line as people type it, and returns its clean form or null.
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parse } from 'date-fns/parse';
import findKey from 'lodash/findKey';
import { foldText } from './text-normalization';
import namesByStateCode from './us-states.json';

const SEPARATOR_PATTERN = /[\s.,/()\-\u2010-\u2015\u2212]+/;
const DATE_PATTERNS = [
  'yyyy M d',
  'M d yyyy',
  'MMMM d yyyy',
  'd MMMM yyyy',
  "d 'de' MMMM 'de' yyyy",
];
const MIN_YEAR = 1800;

function splitGroups(text) {
  return foldText(text).split(SEPARATOR_PATTERN).filter(Boolean);
}

const removeSeparators = text => splitGroups(text).join('');

/** Returns how text is grouped: '3-2-4' for '123 45 6789'. */
export function getGrouping(text) {
  return splitGroups(text)
    .map(group => group.length)
    .join('-');
}

function formatDigits(text, pattern) {
  return pattern.exec(removeSeparators(text))?.slice(1).filter(Boolean).join('-') ?? null;
}

export const parseSsn = text => formatDigits(text, /^(\d{3})(\d{2})(\d{4})$/);
export const parseEin = text => formatDigits(text, /^(\d{2})(\d{7})$/);
export const parseZip = text => formatDigits(text, /^(\d{5})(\d{4})?$/);

/** Accepts a state's code or its English or Spanish name, and returns the code. */
export function parseState(text) {
  const isMatch = name => removeSeparators(name) === removeSeparators(text);
  return findKey(namesByStateCode, (names, code) => [code, ...names].some(isMatch)) ?? null;
}

/** Formats a US number. Any other number, or one with an extension, stays as it was typed. */
export function parsePhone(text) {
  const compactText = removeSeparators(text);
  const usMatch = /^(?:\+?1)?([2-9]\d{2})(\d{3})(\d{4})$/.exec(compactText);
  if (usMatch) {
    return `(${usMatch[1]}) ${usMatch[2]}-${usMatch[3]}`;
  }
  return /^\+?\d{7,15}((x|ext)\d+)?$/.test(compactText) ? text : null;
}

export function parseEmail(text) {
  const address = text.replace(/^mailto:/i, '').replace(/^.*<(.+)>$/, '$1');
  return /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(address) ? address : null;
}

/** Returns 'yyyy-MM-dd'. A date in numbers starts with the month or the year, never the day. */
export function parseDate(text) {
  const words = splitGroups(text)
    .join(' ')
    .replace(/^(\d\d)(\d\d)(\d{4})$/, '$1 $2 $3')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1');
  const date = [enUS, es]
    .flatMap(locale => DATE_PATTERNS.map(pattern => parse(words, pattern, new Date(), { locale })))
    .find(candidate => isValid(candidate) && candidate.getFullYear() >= MIN_YEAR);
  return date ? format(date, 'yyyy-MM-dd') : null;
}

/** Turns 'yyyy-MM-dd' into the 'MM/dd/yyyy' that a date input shows. Other text is unchanged. */
export function formatDateInput(isoDate) {
  return isoDate.replace(/^(\d{4})-(\d\d)-(\d\d)$/, '$2/$3/$1');
}
