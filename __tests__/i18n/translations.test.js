import en from '../../src/i18n/en';
import es from '../../src/i18n/es';

function listEntries(translations, prefix = '') {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(translations) {
  return Object.fromEntries(
    listEntries(translations).map(([key, text]) => [
      key,
      new Set(text.match(/{{(?!count}).+?}}/g)),
    ]),
  );
}

it('has the same keys and placeholders in Spanish as in English', () => {
  expect(getPlaceholdersByKey(es)).toEqual(getPlaceholdersByKey(en));
});
