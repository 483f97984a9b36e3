import fc from 'fast-check';
import {
  getExportFileName,
  getTitleFromFileName,
  suggestBaseName,
} from '../../src/model/file-names';

it.each([
  ['Lease.PDF', 'Lease'],
  ['Contrato de José.pdf'.normalize('NFD'), 'Contrato de José'],
  ['scan.2027.01', 'scan.2027.01'],
  ['', 'Inkfield'],
])('titles the file "%s" as "%s"', (fileName, expectedTitle) => {
  expect(getTitleFromFileName(fileName)).toBe(expectedTitle);
});

it.each([
  ['W–9 José Łukasz Nguyễn', 'W-9 Jose Lukasz Nguyen'],
  ['Ana’s lease 1/2', "Ana's lease 1-2"],
  ['Договор (копия)', 'Inkfield'],
])('suggests for "%s" the ASCII name "%s"', (title, expectedName) => {
  expect(suggestBaseName(title)).toBe(expectedName);
});

it.each([
  ['Señora Núñez', 'Señora Núñez.pdf'],
  [' signed.PDF ', 'signed.pdf'],
  ['signed.pdf. ', 'signed.pdf'],
  ['../../documents/lease', 'documents lease.pdf'],
  ['a:b*c?\n"d"', 'a b c d.pdf'],
  [' .. ', 'Lease.pdf'],
])('exports the typed name "%s" as "%s"', (typedName, expectedFileName) => {
  expect(getExportFileName(typedName, 'Lease')).toBe(expectedFileName);
});

it('makes any typed name one visible path segment that a file system accepts', () => {
  const typedNames = fc.oneof(
    fc.string(),
    fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
  );
  const property = fc.property(typedNames, typedName => {
    const fileName = getExportFileName(typedName, 'Lease');

    expect(fileName).toMatch(/^[^./\\][^/\\]*\.pdf$/);
    expect(Buffer.byteLength(fileName)).toBeLessThan(255);
  });
  fc.assert(property, { seed: 1 });
});
