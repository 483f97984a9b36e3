// The summary of each document, which is all that Home needs: docs/storage-format.md.
import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import { selectOpenDocument } from './open-document-slice';

const adapter = createEntityAdapter();

export const documentsSlice = createSlice({
  name: 'documents',
  initialState: adapter.getInitialState(),
  reducers: {
    documentsLoaded: adapter.setAll,
    documentStored: adapter.setOne,
    documentRemoved: adapter.removeOne,
  },
});

export const { documentsLoaded, documentStored, documentRemoved } = documentsSlice.actions;

export const { selectAll: selectDocuments, selectById: selectDocument } = adapter.getSelectors(
  state => state.documents,
);

/** Returns '' while no document is open. */
export const selectOpenDocumentTitle = state =>
  selectDocument(state, selectOpenDocument(state).documentId)?.title ?? '';
