import { addListener } from '@reduxjs/toolkit';
import debounce from 'lodash/debounce';
import memoize from 'lodash/memoize';
import { summarizeDraft } from '../model/summaries';
import { createTaskQueue } from '../services/task-queue';
import { DOCUMENTS } from '../storage/document-paths';
import { writeItem } from '../storage/item-repository';
import { documentStored, selectDocument } from './documents-slice';
import { selectDraft } from './draft-slice';
import { savingFinished, selectOpenDocument } from './open-document-slice';

const AUTOSAVE_DELAY_MS = 1000;
const MAX_AUTOSAVE_DELAY_MS = 5000;

/**
 * Returns the autosave state for services. A draft stays in unsavedDraftsById until it is written,
 * even after its document closes. Saving, opening, copying and deleting are serialized by enqueueTask.
 */
export const getAutosave = memoize(() => ({
  unsavedDraftsById: new Map(),
  enqueueTask: createTaskQueue(),
  scheduleSave: debounce(dispatch => dispatch(saveOpenDraft()), AUTOSAVE_DELAY_MS, {
    maxWait: MAX_AUTOSAVE_DELAY_MS,
  }),
}));

const DRAFT_LISTENER = {
  predicate: (action, state, previousState) =>
    selectOpenDocument(state).status === 'ready' &&
    selectDraft(state) !== selectDraft(previousState),
  effect(action, { dispatch, getState, extra: services }) {
    const { unsavedDraftsById, scheduleSave } = getAutosave(services);
    unsavedDraftsById.set(selectOpenDocument(getState()).documentId, selectDraft(getState()));
    scheduleSave(dispatch);
  },
};

/** Saves every later change to the open draft. Dispatching it again has no effect. */
export const startAutosave = () => addListener(DRAFT_LISTENER);

async function writeUnsavedDrafts(dispatch, getState, services) {
  const { unsavedDraftsById } = getAutosave(services);
  let errorCode = null;
  for (const [documentId, draft] of [...unsavedDraftsById]) {
    const summary = { ...selectDocument(getState(), documentId), ...summarizeDraft(draft) };
    try {
      await writeItem(services, DOCUMENTS, { summary, draft });
      dispatch(documentStored(summary));
      if (unsavedDraftsById.get(documentId) === draft) {
        unsavedDraftsById.delete(documentId);
      }
    } catch (error) {
      errorCode = error.code ?? 'unknown';
    }
  }
  dispatch(savingFinished(errorCode));
  return errorCode === null;
}

/**
 * Saves the open draft now, with any draft whose earlier save failed. Resolves with whether all
 * were saved; saveErrorCode holds the reason if not.
 */
export function saveOpenDraft() {
  return (dispatch, getState, services) => {
    const { enqueueTask, scheduleSave } = getAutosave(services);
    scheduleSave.cancel();
    return enqueueTask(() => dispatch(writeUnsavedDrafts));
  };
}

/** Resolves once no draft is being written or waits for a retry. */
export function discardUnsavedDrafts() {
  return (dispatch, getState, services) => {
    const { enqueueTask, unsavedDraftsById } = getAutosave(services);
    return enqueueTask(() => unsavedDraftsById.clear());
  };
}
