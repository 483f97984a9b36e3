import { markUncounted } from '../model/signing-session';
import { removeTemporaryPath } from '../storage/directories';
import { DOCUMENTS, getDocumentCacheDirectory, getDocumentPaths } from '../storage/document-paths';
import { removeItem } from '../storage/item-repository';
import { writeSummary } from '../storage/item-summaries';
import { removeUnusedPhotos } from '../storage/unfinished-photos';
import { getAutosave, saveOpenDraft } from './autosave';
import { documentRemoved, documentStored, selectDocument } from './documents-slice';
import { copyToNewDocument } from './import-document';
import { closeDocument, readLatestDraft } from './open-document';

function updateSummary(documentId, changes) {
  return (dispatch, getState, services) =>
    getAutosave(services).enqueueTask(() => {
      const storedSummary = selectDocument(getState(), documentId);
      // A share sheet can report its result after the document has been deleted.
      if (storedSummary) {
        const summary = { ...storedSummary, ...changes };
        writeSummary(services, DOCUMENTS, summary);
        dispatch(documentStored(summary));
      }
    });
}

export const renameDocument = (documentId, title) => updateSummary(documentId, { title });

export function markDocumentExported(documentId) {
  return dispatch => {
    // A save that is still scheduled would set the status back to 'draft'.
    dispatch(saveOpenDraft());
    return dispatch(updateSummary(documentId, { status: 'exported' }));
  };
}

/** Resolves with the id of the copy. */
export function duplicateDocument(documentId) {
  return (dispatch, getState, services) =>
    getAutosave(services).enqueueTask(async () => {
      const { title } = selectDocument(getState(), documentId);
      const draft = markUncounted(await dispatch(readLatestDraft(documentId)));
      const fromPaths = getDocumentPaths(services, documentId);
      return dispatch(copyToNewDocument({ title, draft, fromPaths }));
    });
}

export function deleteDocument(documentId) {
  return async (dispatch, getState, services) => {
    const { enqueueTask, unsavedDraftsById } = getAutosave(services);
    await enqueueTask(async () => {
      await removeItem(services, { collection: DOCUMENTS, id: documentId });
      unsavedDraftsById.delete(documentId);
      dispatch(documentRemoved(documentId));
      dispatch(closeDocument(documentId));
    });
    await removeTemporaryPath(services.fileSystem, getDocumentCacheDirectory(services, documentId));
    // After a failure, the next launch removes them.
    await Promise.allSettled([removeUnusedPhotos(services)]);
    // The freed space may be what another document's draft was waiting for.
    await dispatch(saveOpenDraft());
  };
}
