// Which sources of the open document are catalog forms. Recognition is derived, never stored.
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import { buildFieldHints } from '../tax-forms/field-hints';
import { listSignatureLines } from '../tax-forms/form-source';
import { listMissingInputs } from '../tax-forms/read-answers';
import { recognizeForm } from '../tax-forms/recognize-form';
import { selectDraft } from './draft-slice';
import { selectOpenDocument } from './open-document-slice';

const NO_PAGES = [];

const selectPages = state => selectDraft(state)?.pages ?? NO_PAGES;

const selectRecognizedSources = createSelector(
  [state => selectOpenDocument(state).sources],
  sources =>
    Object.entries(sources)
      .map(([sourceId, source]) => ({
        sourceId,
        fields: source.fields,
        form: recognizeForm(source),
      }))
      .filter(({ form }) => form !== null),
);

/** Returns `{ sourceId, form, fields }` for each catalog form that has a page in the draft. */
export const selectFormSources = createSelector(
  [selectRecognizedSources, selectPages],
  (formSources, pages) =>
    formSources.filter(({ sourceId }) => pages.some(page => page.sourceId === sourceId)),
);

/** Returns the first guided form source that has a required field empty, or undefined. */
export const selectUnfinishedFormSource = createSelector(
  [selectFormSources, selectDraft],
  (formSources, draft) =>
    formSources.find(
      formSource => formSource.form.fieldMap && listMissingInputs(draft, formSource).length > 0,
    ),
);

export const selectTaxFormsBySourceId = createSelector([selectFormSources], formSources =>
  Object.fromEntries(formSources.map(({ sourceId, form }) => [sourceId, form])),
);

/** Takes (state, language) and returns buildFieldHints' result for each source id. */
export const selectFieldHints = createSelector(
  [selectFormSources, selectDraft, (_state, language) => language],
  (formSources, draft, language) =>
    Object.fromEntries(
      formSources.map(formSource => [
        formSource.sourceId,
        buildFieldHints(draft, formSource, language),
      ]),
    ),
  // Typing rarely changes a hint, and a new result would render every field again.
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: isEqual } },
);

export const selectTaxSignatureLines = createSelector(
  [selectRecognizedSources, selectPages],
  (formSources, pages) => formSources.flatMap(formSource => listSignatureLines(pages, formSource)),
);

function selectFormOfPage(state, pageId) {
  const page = selectPages(state).find(({ id }) => id === pageId);
  return selectTaxFormsBySourceId(state)[page?.sourceId];
}

/** Returns the date-fns pattern that the page's form expects, or null. */
export function selectFormDateFormat(state, pageId) {
  return selectFormOfPage(state, pageId)?.dateFormat ?? null;
}

/** Returns the translation key of the signature rule of the page's form, or null. */
export function selectSignatureRuleKey(state, pageId) {
  const rule = selectFormOfPage(state, pageId)?.signatureRule;
  return rule ? `taxForms.signatureRules.${rule}` : null;
}
