import groupBy from 'lodash/groupBy';
import { foldText } from '../model/text-normalization';
import { TAX_FORMS } from './catalog';

// "w9", "W-9" and "w 9" all find the same form.
const foldForSearch = text => foldText(text).replace(/[-\u2010-\u2015]/g, '');

function getSearchText(t, { code, title, purpose }) {
  return foldForSearch(
    [
      t('taxForms.formName', { code }),
      title,
      t(`taxForms.purposes.${purpose}`),
      t(`taxForms.descriptions.${code}`),
      t(`taxForms.keywords.${code}`),
    ].join(' '),
  );
}

/** Returns the forms that match query, as `[{ purpose, entries: [{ form, spanishEdition }] }]`. */
export function listLibrarySections(t, query) {
  const terms = foldForSearch(query)
    .replace(/\b(w|ss) (?=\d)/g, '$1')
    .split(' ');
  const entries = TAX_FORMS.filter(form => form.language === 'en')
    .filter(form => terms.every(term => getSearchText(t, form).includes(term)))
    .map(form => ({
      form,
      spanishEdition: TAX_FORMS.find(
        ({ code, language }) => code === form.code && language === 'es',
      ),
    }));
  return Object.entries(groupBy(entries, 'form.purpose')).map(([purpose, purposeEntries]) => ({
    purpose,
    entries: purposeEntries,
  }));
}
