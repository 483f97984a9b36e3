import { createI18n } from '../../src/i18n/create-i18n';
import { describeTime } from '../../src/model/describe-time';

jest.useFakeTimers({ now: new Date('2027-03-10T15:00') });

it.each([
  ['2027-03-10T15:02', 'en', 'Just now'],
  ['2027-03-10T14:58', 'en', '2 min ago'],
  ['2027-03-10T11:30', 'en', '3 hr ago'],
  ['2027-03-09T23:00', 'en', 'Yesterday'],
  ['2027-01-04T23:30', 'en', 'Jan 4'],
  ['2026-12-18T08:00', 'es', '18 dic 2026'],
])('describes %s in %s as "%s"', (localTime, language, expectedText) => {
  expect(describeTime(createI18n(language).t, language, new Date(localTime))).toBe(expectedText);
});
