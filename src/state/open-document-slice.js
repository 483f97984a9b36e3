import { createSlice } from '@reduxjs/toolkit';

const CLOSED_STATE = { documentId: null, status: 'closed', errorCode: null, sources: {} };

export const openDocumentSlice = createSlice({
  name: 'openDocument',
  // saveErrorCode outlasts closing, because an unsaved draft stays in memory until it is saved.
  initialState: { ...CLOSED_STATE, saveErrorCode: null },
  reducers: {
    openingStarted: (state, { payload: documentId }) => ({
      ...state,
      ...CLOSED_STATE,
      documentId,
      status: 'loading',
    }),
    openingSucceeded: (state, { payload: sources }) => ({ ...state, status: 'ready', sources }),
    openingFailed: (state, { payload: errorCode }) => ({ ...state, status: 'failed', errorCode }),
    documentClosed: state => ({ ...state, ...CLOSED_STATE }),
    sourceAdded(state, { payload: { sourceId, source } }) {
      state.sources[sourceId] = source;
    },
    savingFinished(state, { payload: errorCode }) {
      state.saveErrorCode = errorCode;
    },
  },
});

export const {
  openingStarted,
  openingSucceeded,
  openingFailed,
  documentClosed,
  sourceAdded,
  savingFinished,
} = openDocumentSlice.actions;

export const selectOpenDocument = state => state.openDocument;
