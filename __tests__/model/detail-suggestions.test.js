import {
  getDetailValue,
  maskSecret,
  matchDetailKeys,
  suggestDetails,
} from '../../src/model/detail-suggestions';
import { buildDetails } from '../../test-utils/builders';

const getValues = (field, details = buildDetails()) =>
  suggestDetails(details, field).map(({ value }) => value);

it.each([
  [{ name: 'form1[0].page1[0].FullName[0]' }, 'name'],
  [{ name: 'applicant_last_name' }, 'lastName'],
  [{ name: 'AddressLine2' }, 'address2'],
  [{ name: 'f1_02', label: 'Business name, if different' }, 'businessName'],
  [{ name: 'Text4', tooltip: 'E-mail address' }, 'email'],
  [{ label: 'City, state, and ZIP code' }, 'cityStateZip'],
  [{ label: 'Address (number, street, and apt. or suite no.)' }, 'street'],
  [{ label: 'Employer identification number' }, 'ein'],
  [{ label: 'Número de teléfono' }, 'phone'],
  [{ label: 'DIRECCIÓN DE CORREO ELECTRÓNICO' }, 'email'],
  [{ label: 'Co\u0301digo postal' }, 'zip'],
  [{ name: 'Line10_ZipCode', tooltip: 'Mailing address. Enter the ZIP code.' }, 'zip'],
  [{ label: 'Name', detailKey: 'businessName' }, 'businessName'],
])('matches %j to %s', (field, expectedKey) => {
  expect(matchDetailKeys(field)[0]).toBe(expectedKey);
});

it.each(['Statement total', 'Estado civil', 'Capacity'])('suggests nothing for %j', label => {
  expect(getValues({ label })).toEqual([]);
});

it('offers the business name after the name', () => {
  expect(getValues({ label: 'Name' })).toEqual(['Ana Rivera', 'Rivera Studio LLC']);
});

it('offers both numbers for a taxpayer identification number', () => {
  const details = buildDetails({ ein: '12-3456789' });

  expect(getValues({ label: 'Taxpayer ID' }, details)).toEqual(['123-45-6789', '12-3456789']);
});

it('drops the dashes of a number that would not fit', () => {
  expect(getValues({ label: 'SSN', maxLength: 9 })).toEqual(['123456789']);
});

it('does not guess the surname in a name of three words', () => {
  expect(getDetailValue(buildDetails({ name: 'Ana Rivera Soto' }), 'lastName')).toBe('');
});

it('masks all but the last four characters of a secret', () => {
  expect(maskSecret('123-45-6789')).toBe('•••• 6789');
});
