import { classifyLabel, cleanLabel } from '../../src/detection/label-text';

it.each([
  ['Signature:', 'signature'],
  ['12. Applicant’s signature (required)', 'signature'],
  ['SIGN HERE: X', 'signature'],
  ['Firma del solicitante', 'signature'],
  ['Firme aquí', 'signature'],
  ['By:', 'signature'],
  ['Tenant initials', 'initials'],
  ['Iniciales:', 'initials'],
  ['Date (mm/dd/yyyy)', 'date'],
  ['Date of signature', 'date'],
  ['Fecha de la firma', 'date'],
])('classifies "%s" as %s', (text, expectedPurpose) => {
  expect(classifyLabel(text)).toBe(expectedPurpose);
});

it.each([
  'In witness whereof, I have signed this agreement on this',
  'Your signature must match the one on file',
  'signature line in section 8.',
  'by',
  'Design fee',
  'Middle initial',
  'First name and initial',
  'Date of birth',
  'Nombre de la firma',
])('gives "%s" no purpose', text => {
  expect(classifyLabel(text)).toBeNull();
});

it.each([
  ['4a. Last name:', 'Last name'],
  ['*City', 'City'],
  [
    'Name of the business. Enter it exactly as it appears on the certificate.',
    'Name of the business',
  ],
])('shortens "%s" to "%s"', (text, expectedLabel) => {
  expect(cleanLabel(text)).toBe(expectedLabel);
});
