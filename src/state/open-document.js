import mapValues from 'lodash/mapValues';
import { createId } from '../model/create-id';
import { AppError } from '../services/app-error';
import { copyDirectory, removeTemporaryPath } from '../storage/directories';
import {
  createStagingPath,
  DOCUMENTS,
  getDocumentPaths,
  getImageDirectory,
  getSourcePath,
} from '../storage/document-paths';
import { readItem, removeUnusedFiles } from '../storage/item-repository';
import { closeSourcePdfs, openDraftPdfs, openSourcePdf } from '../storage/source-pdfs';
import { getAutosave, saveOpenDraft, startAutosave } from './autosave';
import { documentStored, selectDocument } from './documents-slice';
import { resetDraft, selectDraft } from './draft-slice';
import {
  documentClosed,
  openingFailed,
  openingStarted,
  openingSucceeded,
  selectOpenDocument,
  sourceAdded,
} from './open-document-slice';

function describeSource({ pageSizes, fields, hasCalculatedFields, isSigned }) {
  return { pageCount: pageSizes.length, fields, hasCalculatedFields, wasSignedOnImport: isSigned };
}

function selectStatus(state, documentId) {
  const openDocumentState = selectOpenDocument(state);
  return openDocumentState.documentId === documentId ? openDocumentState.status : 'closed';
}

// A draft that refers to a file in another document's directory cannot be opened or exported.
function assertStillOpen(state, documentId) {
  if (selectStatus(state, documentId) !== 'ready') {
    throw new AppError('cancelled', `documentId '${documentId}' is no longer open`);
  }
}

/** Resolves with a document's newest draft, saved or not. */
export function readLatestDraft(documentId) {
  return async (dispatch, getState, services) => {
    const { unsavedDraftsById } = getAutosave(services);
    if (unsavedDraftsById.has(documentId)) {
      return unsavedDraftsById.get(documentId);
    }
    const { summary, draft } = await readItem(services, { collection: DOCUMENTS, id: documentId });
    // A crash between the two writes of a save leaves the index one save behind.
    if (summary.updatedAt > selectDocument(getState(), documentId)?.updatedAt) {
      dispatch(documentStored({ ...summary, title: selectDocument(getState(), documentId).title }));
    }
    return draft;
  };
}

function loadDocument(documentId) {
  return async (dispatch, getState, services) => {
    const isLoading = () => selectStatus(getState(), documentId) === 'loading';
    if (!isLoading()) {
      return;
    }
    try {
      const draft = await dispatch(readLatestDraft(documentId));
      const pdfsBySourceId = await openDraftPdfs(services, { documentId, draft });
      if (isLoading()) {
        dispatch(startAutosave());
        dispatch(resetDraft(draft));
        dispatch(openingSucceeded(mapValues(pdfsBySourceId, describeSource)));
      }
    } catch (error) {
      if (isLoading()) {
        dispatch(openingFailed(error.code ?? 'unknown'));
      }
    }
  };
}

/** Resolves with whether the document is open and ready. It never rejects. */
export function openDocument(documentId) {
  return async (dispatch, getState, services) => {
    if (['closed', 'failed'].includes(selectStatus(getState(), documentId))) {
      dispatch(closeDocument());
      dispatch(openingStarted(documentId));
    }
    await getAutosave(services).enqueueTask(() => dispatch(loadDocument(documentId)));
    return selectStatus(getState(), documentId) === 'ready';
  };
}

/**
 * Closes the open document at once, and resolves when it is saved. Given expectedId, it leaves any
 * other document open: a screen can unmount after its successor has opened one.
 */
export function closeDocument(expectedId) {
  return async (dispatch, getState, services) => {
    const { documentId } = selectOpenDocument(getState());
    const draft = selectDraft(getState());
    if (documentId === null || documentId !== (expectedId ?? documentId)) {
      return;
    }
    dispatch(documentClosed());
    dispatch(resetDraft(null));
    closeSourcePdfs(services);
    dispatch(saveOpenDraft());

    const { enqueueTask, unsavedDraftsById } = getAutosave(services);
    await enqueueTask(async () => {
      if (draft !== null && !unsavedDraftsById.has(documentId)) {
        const paths = getDocumentPaths(services, documentId);
        // After a failure, the next close removes them.
        await Promise.allSettled([removeUnusedFiles(services, paths, draft)]);
      }
    });
  };
}

/**
 * Copies the PDF at path into the open document. Throws the codes of openPdf, and 'cancelled' if the
 * document closes meanwhile.
 */
export function addSource({ path, signal, onProgress }) {
  return async (dispatch, getState, services) => {
    const { documentId } = selectOpenDocument(getState());
    const sourceId = createId();
    const sourcePath = getSourcePath(getDocumentPaths(services, documentId), sourceId);
    try {
      await services.fileSystem.copyFile(path, sourcePath);
      const pdf = await openSourcePdf(services, { documentId, sourceId, signal, onProgress });
      assertStillOpen(getState(), documentId);
      dispatch(sourceAdded({ sourceId, source: describeSource(pdf) }));
      return { sourceId, pageSizes: pdf.pageSizes };
    } catch (error) {
      await removeTemporaryPath(services.fileSystem, sourcePath);
      throw error;
    }
  };
}

/** Copies a stamp's directory into the open document, unless it is there already. */
export function addImage({ imageId, directory }) {
  return async (dispatch, getState, services) => {
    const { fileSystem } = services;
    const { documentId } = selectOpenDocument(getState());
    const imagePath = `${getImageDirectory(services, documentId)}/${imageId}`;
    if (!(await fileSystem.hasPath(imagePath))) {
      const stagedPath = createStagingPath(services);
      await copyDirectory(fileSystem, directory, stagedPath);
      await fileSystem.moveFile(stagedPath, imagePath);
    }
    assertStillOpen(getState(), documentId);
  };
}
