import { createI18n } from '../../src/i18n/create-i18n';
import { listLibrarySections } from '../../src/tax-forms/library';

function listEntries(query, language = 'en') {
  return listLibrarySections(createI18n(language).t, query).flatMap(section => section.entries);
}

it('lists all 18 PDFs, with each Spanish edition beside its form', () => {
  const entries = listEntries('');

  expect(entries).toHaveLength(13);
  expect(entries.filter(entry => entry.spanishEdition).map(entry => entry.form.code)).toEqual([
    'W-9',
    '8821',
    '2848',
    'W-7',
    'SS-4',
  ]);
});

it.each([
  ['w9', 'en', ['W-9']],
  ['Form W 9 ', 'en', ['W-9']],
  ['ss–4', 'en', ['SS-4']],
  ['power of attorney', 'en', ['2848']],
  ['direccion', 'es', ['8822', '8822-B']],
  ['1040-X', 'en', []],
])('finds %j in language %s', (query, language, expectedCodes) => {
  expect(listEntries(query, language).map(entry => entry.form.code)).toEqual(expectedCodes);
});
