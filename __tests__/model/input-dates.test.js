import { findInputDateFormat } from '../../src/model/input-dates';
import { buildField, buildForm } from '../../test-utils/input-builders';

const findFormat = fields => findInputDateFormat(buildForm(fields.map(buildField)).inputs[0]);

it.each([
  ['Date signed (MM/DD/YYYY)', 'MM/dd/yyyy'],
  ['Fecha (dd-mm-aaaa)', 'dd-MM-yyyy'],
  ['Date signed', undefined],
])('reads the label %p as the format %p', (tooltip, expectedFormat) => {
  expect(findFormat([{ name: 'date', tooltip }])).toBe(expectedFormat);
});

it.each([
  [['signedMonth', 'signedDay', 'signedYear'], 'MM/dd/yyyy'],
  [['signedDay', 'signedMonth', 'signedYear'], 'dd/MM/yyyy'],
])('reads the boxes %p as the format %p', (names, expectedFormat) => {
  const fields = names.map((name, index) => ({ name, x: index * 50, maxLength: [2, 2, 4][index] }));

  expect(findFormat(fields)).toBe(expectedFormat);
});
