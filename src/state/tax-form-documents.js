import { AppError } from '../services/app-error';
import { runWithBlankForm } from '../storage/tax-form-files';
import { writeAnswers } from '../tax-forms/write-answers';
import { saveOpenDraft } from './autosave';
import { editDraft } from './draft-slice';
import { consumeFreeUse } from './entitlement-slice';
import { importDocument } from './import-document';
import { openDocument } from './open-document';
import { selectOpenDocument } from './open-document-slice';
import { selectFormSources } from './tax-form-selectors';

/** Creates a document from a blank catalog form, and resolves with its id. */
export function createFormDocument(form) {
  const name = form.language === 'es' ? `${form.code} (SP)` : form.code;
  return (dispatch, _getState, services) =>
    runWithBlankForm(services, form, path => dispatch(importDocument({ path, name })));
}

function openNewForm(form) {
  return async (dispatch, getState) => {
    const documentId = await dispatch(createFormDocument(form));
    if (!(await dispatch(openDocument(documentId)))) {
      const { errorCode } = selectOpenDocument(getState());
      throw new AppError(errorCode, `cannot open document ${documentId} of form '${form.id}'`);
    }
    return selectFormSources(getState())[0];
  };
}

/**
 * Writes the answers of resolved questions as one undo step, and consumes the wizard's free use.
 * They go to formSource in the open document or, without one, to a new document, which stays open.
 * Resolves with the document's id.
 */
export function completeWizard({ form, formSource, questions }) {
  return async (dispatch, getState) => {
    const targetSource = formSource ?? (await dispatch(openNewForm(form)));
    dispatch(editDraft(draft => writeAnswers(draft, targetSource, questions)));
    await dispatch(saveOpenDraft());
    dispatch(consumeFreeUse({ feature: 'wizard', formId: form.id }));
    return selectOpenDocument(getState()).documentId;
  };
}
