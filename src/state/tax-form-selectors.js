// Which sources of the open document are catalog forms. Recognition is derived, never stored.
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import { EMPTY_DETAILS } from '../model/my-details';
import { buildFieldHints } from '../tax-forms/field-hints';
import { hasAnotherFiler } from '../tax-forms/filer';
import { listSignatureLines } from '../tax-forms/form-source';
import { listMissingInputs, readAnswers } from '../tax-forms/read-answers';
import { recognizeForm } from '../tax-forms/recognize-form';
import { selectDraft } from './draft-slice';
import { selectPages } from './editor-selectors';
import { selectMyDetails } from './my-details-slice';
import { selectOpenDocument } from './open-document-slice';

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

const selectTaxFormsBySourceId = createSelector([selectFormSources], formSources =>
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

/**
 * Returns what a wizard starts from: `{ details }`, and with the sourceId of a form in the open
 * document, its formSource and formAnswers. A form that names someone else gets no details.
 */
export function selectWizardSources(state, sourceId) {
  const details = selectMyDetails(state);
  const formSource = selectFormSources(state).find(source => source.sourceId === sourceId);
  if (!formSource) {
    return { details };
  }
  const formAnswers = readAnswers(selectDraft(state), formSource);
  const isForAnotherFiler = hasAnotherFiler(formSource.form.fieldMap, { formAnswers, details });
  return { formSource, formAnswers, details: isForAnotherFiler ? EMPTY_DETAILS : details };
}

/** Returns the date-fns pattern that the page's form expects, or null. */
export function selectFormDateFormat(state, pageId) {
  const page = selectPages(state).find(({ id }) => id === pageId);
  return selectTaxFormsBySourceId(state)[page?.sourceId]?.dateFormat ?? null;
}
