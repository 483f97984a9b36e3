// What the editor is doing with the open document. None of it is stored or undone.
import { createSlice } from '@reduxjs/toolkit';
import { documentClosed } from './open-document-slice';

const INITIAL_STATE = {
  activeTool: null,
  selectedPlacementId: null,
  focus: null,
  revealRequest: null,
  viewportCenter: null,
};

export const editorSlice = createSlice({
  name: 'editor',
  initialState: INITIAL_STATE,
  reducers: {
    toolActivated(state, { payload: tool }) {
      state.activeTool = tool;
      state.selectedPlacementId = null;
      state.focus = null;
    },
    placementSelected(state, { payload: placementId }) {
      state.activeTool = null;
      state.selectedPlacementId = placementId;
      state.focus = null;
    },
    /** The payload is `{ id, inputId, locationIndex }`, or `{ id, placement }` for placed text. */
    textFocused(state, { payload: focus }) {
      state.activeTool = null;
      state.selectedPlacementId = null;
      state.focus = focus;
    },
    /** The payload is `{ pageId, rect }`, where rect is optional and in page space. */
    revealRequested(state, { payload: request }) {
      state.revealRequest = request;
    },
    viewportMoved(state, { payload: center }) {
      state.viewportCenter = center;
    },
  },
  extraReducers: builder => builder.addCase(documentClosed, () => INITIAL_STATE),
});

export const { placementSelected, revealRequested, textFocused, toolActivated, viewportMoved } =
  editorSlice.actions;

/** Clears the active tool, the selection and the focus. */
export const finishEditing = () => placementSelected(null);

export const selectActiveTool = state => state.editor.activeTool;
export const selectSelectedPlacementId = state => state.editor.selectedPlacementId;
export const selectFocus = state => state.editor.focus;
export const selectRevealRequest = state => state.editor.revealRequest;

/** Returns `{ pageId, x, y }` in page space, or null until the editor has shown a page. */
export const selectViewportCenter = state => state.editor.viewportCenter;
