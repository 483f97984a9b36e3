import { getInputSchema } from '../../src/tax-forms/answer-schemas';
import { getTaxForm } from '../../src/tax-forms/catalog';
import { flattenInputs } from '../../src/tax-forms/questions';

function validateAnswer(formId, key, answer) {
  const form = getTaxForm(formId);
  const inputs = flattenInputs(form.fieldMap.questions.flatMap(question => question.inputs));
  return getInputSchema(
    form,
    inputs.find(input => input.key === key),
  ).validate(answer);
}

it.each([
  ['w-9', 'name', ' Jose\u0301  Peña ', 'José Peña'],
  ['w-9', 'requester', 'Northwind \r\n\r\n9 Dock Road', 'Northwind\n9 Dock Road'],
  ['ss-4', 'responsibleTin', '123 45 6789', '123-45-6789'],
  ['ss-4', 'responsibleTin', '12–3456789', '12-3456789'],
  ['ss-4', 'responsibleTin', '123456789', '123456789'],
  ['ss-4', 'householdCount', '-0-', '0'],
  ['ss-4', 'otherEmployeeCount', '1,200', '1200'],
  ['w-8ben', 'treatyRate', '4,9 %', '4.9'],
  ['2848', 'matter1_periods', 'All quarters of 2025', 'All quarters of 2025'],
])('converts %s %s %j to %j', (formId, key, answer, expectedValue) => {
  expect(validateAnswer(formId, key, answer)).toEqual({ value: expectedValue });
});

it.each([
  ['a blank required answer', 'w-9', 'name', '  ', 'details.invalid.required'],
  ['a short SSN', 'w-9', 'ssn', '123-45-678', 'details.invalid.ssn'],
  ['an SSN given as an EIN', 'w-9', 'ein', '123-45-6789', 'details.invalid.ssnAsEin'],
  ['a four-digit ZIP code', 'w-9', 'mailing_zip', '2134', 'details.invalid.zip'],
  ['a missing choice', 'w-9', 'classification', '', 'wizard.invalid.choice'],
  ['a filer who needs another form', 'w-9', 'usPerson', 'no', 'wizard.invalid.wrongForm'],
  ['characters that the font lacks', 'w-8ben', 'name', '山田', 'wizard.invalid.characters'],
  ['text wider than its field', 'w-9', 'fatcaCode', 'A'.repeat(40), 'wizard.invalid.tooLong'],
  [
    'text over the maximum length',
    '2848',
    'representative1_ptin',
    'P123456789012',
    'wizard.invalid.tooLong',
  ],
  ['a pasted megabyte', 'w-9', 'requester', 'word '.repeat(200_000), 'wizard.invalid.tooLong'],
  ['an ITIN that does not start with 9', '2848', 'itin', '123456789', 'wizard.invalid.itin'],
  ['"All years"', '2848', 'matter1_periods', 'All years', 'wizard.invalid.periods'],
  ['"Todos los años"', '8821', 'matter1_periods', 'Todos los años', 'wizard.invalid.periods'],
  ['a rate over 100', 'w-8ben', 'treatyRate', '150', 'wizard.invalid.percent'],
  ['a negative count', 'ss-4', 'memberCount', '-2', 'wizard.invalid.count'],
])('rejects %s', (_, formId, key, answer, expectedMessage) => {
  expect(validateAnswer(formId, key, answer).error.message).toBe(expectedMessage);
});
