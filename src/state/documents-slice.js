// The summary of each document, which is all that Home needs: docs/storage-format.md.
import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';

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
