// What the editor is doing with the open document. None of it is stored or undone.
import { createSlice } from '@reduxjs/toolkit';

const INITIAL_STATE = {
  activeTool: null,
  selectedPlacementId: null,
  focusedInputId: null,
  revealRequest: null,
  viewportCenter: null,
};

export const editorSlice = createSlice({
  name: 'editor',
  initialState: INITIAL_STATE,
  reducers: {
    editorReset: () => INITIAL_STATE,
    toolActivated(state, { payload: tool }) {
      state.activeTool = tool;
      state.selectedPlacementId = null;
      state.focusedInputId = null;
    },
    placementSelected(state, { payload: placementId }) {
      state.activeTool = null;
      state.selectedPlacementId = placementId;
      state.focusedInputId = null;
    },
    inputFocused(state, { payload: inputId }) {
      state.activeTool = null;
      state.selectedPlacementId = null;
      state.focusedInputId = inputId;
    },
    /** The payload is `{ pageId, rect }`, where rect is optional and in page space. */
    revealRequested(state, { payload: request }) {
      state.revealRequest = request;
    },
    viewportMoved(state, { payload: center }) {
      state.viewportCenter = center;
    },
  },
});

export const {
  editorReset,
  inputFocused,
  placementSelected,
  revealRequested,
  toolActivated,
  viewportMoved,
} = editorSlice.actions;

export const selectActiveTool = state => state.editor.activeTool;
export const selectSelectedPlacementId = state => state.editor.selectedPlacementId;
export const selectFocusedInputId = state => state.editor.focusedInputId;
export const selectRevealRequest = state => state.editor.revealRequest;

/** Returns `{ pageId, x, y }` in page space, or null until the editor has shown a page. */
export const selectViewportCenter = state => state.editor.viewportCenter;
