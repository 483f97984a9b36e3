// The open document's draft and its undo history.
import { createSlice } from '@reduxjs/toolkit';
import undoable, { ActionCreators } from 'redux-undo';
import { isEditAllowed } from '../model/edit-permissions';
import { selectGuestSigning } from './guest-signing-slice';

const MAX_UNDO_STEP_COUNT = 100;

const draftSlice = createSlice({
  name: 'draft',
  initialState: null,
  reducers: { draftReplaced: (_state, action) => action.payload.draft },
});
const { draftReplaced } = draftSlice.actions;

export const draftHistoryReducer = undoable(draftSlice.reducer, {
  // redux-undo counts the present state against its limit.
  limit: MAX_UNDO_STEP_COUNT + 1,
  groupBy: action => action.payload?.undoGroup ?? null,
});

/** Returns null while no document is open. */
export const selectDraft = state => state.draftHistory.present;

function selectActor(state) {
  const { documentId, signerId } = selectGuestSigning(state);
  return { isGuest: documentId !== null, signerId };
}

function selectCanChangeTo(state, nextDraft) {
  return isEditAllowed(selectDraft(state), nextDraft, selectActor(state));
}

function selectCanRestore(state, historyDraft) {
  // While resetDraft runs, the present or the past draft can be null.
  const hasBothDrafts = Boolean(selectDraft(state) && historyDraft);
  return hasBothDrafts && !selectActor(state).isGuest && selectCanChangeTo(state, historyDraft);
}

export const selectCanUndo = state => selectCanRestore(state, state.draftHistory.past.at(-1));
export const selectCanRedo = state => selectCanRestore(state, state.draftHistory.future[0]);

/** Replaces the draft (null closes it) and empties the undo history. */
export function resetDraft(draft) {
  return dispatch => {
    dispatch(draftReplaced({ draft }));
    dispatch(ActionCreators.clearHistory());
  };
}

/**
 * The only way to change the open draft. Applies edit, a pure function from draft to draft, as one
 * undo step; consecutive edits with the same undoGroup share a step. Returns false, and changes
 * nothing, if the signing session forbids the change.
 */
export function editDraft(edit, { undoGroup } = {}) {
  return (dispatch, getState) => {
    const previousDraft = selectDraft(getState());
    const draft = edit(previousDraft);
    if (draft === previousDraft) {
      return true;
    }
    if (!selectCanChangeTo(getState(), draft)) {
      return false;
    }
    dispatch(draftReplaced({ draft, undoGroup }));
    return true;
  };
}

export function undoEdit() {
  return (dispatch, getState) => {
    if (selectCanUndo(getState())) {
      dispatch(ActionCreators.undo());
    }
  };
}

export function redoEdit() {
  return (dispatch, getState) => {
    if (selectCanRedo(getState())) {
      dispatch(ActionCreators.redo());
    }
  };
}

/** Undoes every edit made since pastDraft, for a toast's Undo that later edits can precede. */
export function undoToDraft(pastDraft) {
  return (dispatch, getState) => {
    while (getState().draftHistory.past.includes(pastDraft) && selectCanUndo(getState())) {
      dispatch(ActionCreators.undo());
    }
  };
}
