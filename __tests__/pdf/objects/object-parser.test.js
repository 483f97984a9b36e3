import { ObjectParser } from '../../../src/pdf/objects/object-parser';
import { getDict, getNumber } from '../../../src/pdf/objects/pdf-values';

const parseText = text => new ObjectParser(text).parseObjectAt(0);

it.each([
  ['numbers and references', '[1 2 0 R 3 4 5 0 R -.5]', '[ 1 2 0 R 3 4 5 0 R -0.5 ]'],
  ['a line break in a reference', '[2\r\n0 R]', '[ 2 0 R ]'],
  ['a stray keyword', '[2 0 R R 3 0 R]', '[ 2 0 R null 3 0 R ]'],
  ['a name among references', '[2 0 R/R 3 0 R]', '[ 2 0 R /R 3 0 R ]'],
])('parses an array with %s', (_, text, expected) => {
  expect(parseText(text).toString()).toBe(expected);
});

it('lists the entries of a dictionary in order, whether or not they have been read', () => {
  const dict = parseText('<< /A [1 0 R] /B 2 /C (text) >>');
  getNumber(dict, 'B');

  expect(dict.entries().join(' ')).toBe('/A,[ 1 0 R ] /B,2 /C,(text)');
});

it('gives the same object each time a nested dictionary is read', () => {
  const dict = parseText('<< /A << /N 1 >> >>');

  expect(getDict(dict, 'A')).toBe(getDict(dict, 'A'));
});

it('gives equal nested dictionaries separate objects', () => {
  const dict = parseText('<< /A << /N 1 >> /B << /N 1 >> >>');

  expect(getDict(dict, 'A')).not.toBe(getDict(dict, 'B'));
});

it('keeps the other entries if a nested dictionary is malformed', () => {
  const dict = parseText('<< /A << /N [1 >> /B 2 >>');

  expect([getDict(dict, 'A').keys(), getNumber(dict, 'B')]).toEqual([[], 2]);
});
