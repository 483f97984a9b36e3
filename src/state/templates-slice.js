import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';

const adapter = createEntityAdapter();

export const templatesSlice = createSlice({
  name: 'templates',
  initialState: adapter.getInitialState(),
  reducers: {
    templatesLoaded: adapter.setAll,
    templateStored: adapter.setOne,
    templateRemoved: adapter.removeOne,
  },
});

export const { templatesLoaded, templateStored, templateRemoved } = templatesSlice.actions;

export const {
  selectAll: selectTemplates,
  selectById: selectTemplate,
  selectTotal: selectTemplateCount,
} = adapter.getSelectors(state => state.templates);
