import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';
import findKey from 'lodash/findKey';
import uniq from 'lodash/uniq';

const ISO_DATE_FORMAT = 'yyyy-MM-dd';
export const MONTH_FIRST_FORMAT = 'MM/dd/yyyy';
export const DAY_FIRST_FORMAT = 'dd/MM/yyyy';
const LONG_FORMATS = { en: 'MMMM d, yyyy', es: "d 'de' MMMM 'de' yyyy" };
const DATE_LOCALES = { en: enUS, es };

// Keyed by region, not language: an English phone in Mexico writes the day first.
const COUNTRY_CODES_BY_FORMAT = {
  [MONTH_FIRST_FORMAT]: ['US', 'AS', 'FM', 'GU', 'MH', 'MP', 'PA', 'PH', 'PR', 'VI'],
  'dd.MM.yyyy': ['AT', 'BG', 'CH', 'CZ', 'DE', 'DK', 'FI', 'NO', 'PL', 'RO', 'RU', 'TR', 'UA'],
  'dd-MM-yyyy': ['CL', 'NL'],
  'yyyy/MM/dd': ['CN', 'JP', 'TW', 'ZA'],
  'yyyy.MM.dd': ['HU', 'KR'],
  [ISO_DATE_FORMAT]: ['CA', 'LT', 'SE'],
};

/** Returns a date-fns pattern. locale is the result of localeProvider.getLocale(). */
export function getRegionDateFormat({ countryCode }) {
  return findKey(COUNTRY_CODES_BY_FORMAT, codes => codes.includes(countryCode)) ?? DAY_FIRST_FORMAT;
}

/** Returns the patterns that a user can choose from, starting with preferredFormats. */
export function listDateFormats(preferredFormats, language) {
  return uniq([
    ...preferredFormats.filter(Boolean),
    MONTH_FIRST_FORMAT,
    DAY_FIRST_FORMAT,
    ISO_DATE_FORMAT,
    LONG_FORMATS[language],
  ]);
}

/** isoDate is 'yyyy-MM-dd' and dateFormat a date-fns pattern. language names the months. */
export function formatDate(isoDate, dateFormat, language) {
  return format(parseISO(isoDate), dateFormat, { locale: DATE_LOCALES[language] });
}

/** Returns the date in the device's time zone, as 'yyyy-MM-dd'. */
export function toIsoDate(date) {
  return format(date, ISO_DATE_FORMAT);
}

export function getToday() {
  return toIsoDate(new Date());
}
