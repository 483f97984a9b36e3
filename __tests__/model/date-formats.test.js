import { formatDate, getRegionDateFormat, listDateFormats } from '../../src/model/date-formats';

it.each([
  ['US', '03/04/2027'],
  ['MX', '04/03/2027'],
  ['DE', '04.03.2027'],
  ['CA', '2027-03-04'],
])('writes 4 March in region %s as %s', (countryCode, expectedText) => {
  expect(formatDate('2027-03-04', getRegionDateFormat({ countryCode }), 'en')).toBe(expectedText);
});

it('offers a long format in the language of the app', () => {
  expect(formatDate('2027-03-04', listDateFormats([], 'es').at(-1), 'es')).toBe(
    '4 de marzo de 2027',
  );
});
