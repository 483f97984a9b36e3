import fc from 'fast-check';
import { INPUT_SCHEMAS, requireInput } from '../../src/model/input-schemas';
import { EMPTY_DETAILS } from '../../src/model/my-details';
import { getMyDetailsSchema } from '../../src/model/my-details-schema';

it.each([
  ['text', '  Jose\u0301   Nu\u0301n\u0303ez\n', 'José Núñez'],
  ['ssn', '012345678', '012-34-5678'],
  ['ssn', '012 – 34 – 5678', '012-34-5678'],
  ['ssn', '０１２３４５６７８', '012-34-5678'],
  ['ein', '01 2345678', '01-2345678'],
  ['zip', '02134', '02134'],
  ['zip', '021341234', '02134-1234'],
  ['state', 'tx', 'TX'],
  ['state', 'N.Y.', 'NY'],
  ['state', 'nuevo mexico', 'NM'],
  ['phone', '\u202a+1 512.555.0147\u202c', '(512) 555-0147'],
  ['phone', '+52 55 5555 0147', '+52 55 5555 0147'],
  ['email', 'Ana Rivera <ana@example.com>', 'ana@example.com'],
  ['date', '3/4/1990', '1990-03-04'],
  ['date', '03041990', '1990-03-04'],
  ['date', '1990-03-04', '1990-03-04'],
  ['date', 'Mar 4th, 1990', '1990-03-04'],
  ['date', '4 de marzo de 1990', '1990-03-04'],
])('cleans the %s %j', (kind, input, expected) => {
  expect(INPUT_SCHEMAS[kind].validate(input)).toEqual({ value: expected });
});

it.each([
  ['ssn', '12345678', 'ssn'],
  ['ssn', '12-3456789', 'einAsSsn'],
  ['ein', '123-45-6789', 'ssnAsEin'],
  ['ein', '1234567890', 'ein'],
  ['zip', '2134', 'zip'],
  ['state', 'Ontario', 'state'],
  ['phone', '555', 'phone'],
  ['email', 'ana@example', 'email'],
  ['date', '24/03/1990', 'date'],
  ['date', '02/30/1990', 'date'],
  ['date', '03/04/90', 'date'],
])('names the cause for the %s %j', (kind, input, expectedCause) => {
  expect(INPUT_SCHEMAS[kind].validate(input).error.message).toBe(
    `details.invalid.${expectedCause}`,
  );
});

it('gives the same SSN for any separator', () => {
  const separator = fc.constantFrom('', ' ', '-', '.', '\u2011', '\u2013', '\u00a0', ' - ');
  const property = fc.property(fc.stringMatching(/^\d{9}$/), separator, (digits, text) => {
    const groups = [digits.slice(0, 3), digits.slice(3, 5), digits.slice(5)];
    expect(INPUT_SCHEMAS.ssn.validate(groups.join(text)).value).toBe(groups.join('-'));
  });
  fc.assert(property, { seed: 1 });
});

it.each(Object.keys(INPUT_SCHEMAS))('treats a blank %s as empty', kind => {
  expect(INPUT_SCHEMAS[kind].validate('  ')).toEqual({ value: '' });
});

it.each(['', '  ', undefined])('rejects %j as a required input', input => {
  expect(requireInput(INPUT_SCHEMAS.ssn).validate(input).error.message).toBe(
    'details.invalid.required',
  );
});

it.each(['', 'USA', 'u.s.', 'EE. UU.'])('validates the ZIP when the country is %j', country => {
  const { error } = getMyDetailsSchema(country).validate({ ...EMPTY_DETAILS, zip: 'K1A 0B1' });

  expect(error.message).toBe('details.invalid.zip');
});

it('accepts any postal code outside the United States', () => {
  const { error } = getMyDetailsSchema('Canada').validate({ ...EMPTY_DETAILS, zip: 'K1A 0B1' });

  expect(error).toBeUndefined();
});
