// Dates in the text inputs of form-inputs.js.
import isEqual from 'lodash/isEqual';
import lowerCase from 'lodash/lowerCase';
import { DAY_FIRST_FORMAT, MONTH_FIRST_FORMAT } from './date-formats';

export const DATE_SEGMENT_LENGTHS = [2, 2, 4];

const PRINTED_FORMAT_PATTERN = /\b(mm[/.-]dd|dd[/.-]mm)[/.-](yyyy|aaaa)\b/;
const DAY_PATTERN = /\b(day|dd|dia)\b/;
const MONTH_PATTERN = /\b(month|mm|mes)\b/;

export function isSplitDate({ segmentFields }) {
  const lengths = segmentFields.map(field => field.maxLength);
  return isEqual(lengths, DATE_SEGMENT_LENGTHS);
}

/** Turns '3/4/2027' into '03/04/2027', which keeps its meaning without separators. */
export function padDateParts(text) {
  return text.replace(/\b\d(?=[/.-])/g, '0$&');
}

/** Returns the date-fns pattern that input's label or boxes call for, if any. */
export function findInputDateFormat(input) {
  const [printedFormat] =
    PRINTED_FORMAT_PATTERN.exec([input.label, input.nearbyLabel].join(' ').toLowerCase()) ?? [];
  if (printedFormat) {
    return printedFormat.replace('mm', 'MM').replace('aaaa', 'yyyy');
  }
  if (!isSplitDate(input)) {
    return undefined;
  }
  const [{ name, tooltip }] = input.segmentFields;
  const description = lowerCase([name, tooltip].join(' '));
  const startsWithDay = DAY_PATTERN.test(description) && !MONTH_PATTERN.test(description);
  return startsWithDay ? DAY_FIRST_FORMAT : MONTH_FIRST_FORMAT;
}
