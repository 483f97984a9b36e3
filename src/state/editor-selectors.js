import { createSelector } from '@reduxjs/toolkit';
import { groupWidgetsByPage } from '../model/page-widgets';
import { selectDraft } from './draft-slice';
import { selectSelectedPlacementId } from './editor-slice';
import { selectOpenDocument } from './open-document-slice';

const EMPTY_LIST = [];

// Mounted components run their selectors once more after the document has closed.
export const selectPages = state => selectDraft(state)?.pages ?? EMPTY_LIST;
export const selectPlacements = state => selectDraft(state)?.placements ?? EMPTY_LIST;
export const selectDocumentId = state => selectOpenDocument(state).documentId;
const selectSources = state => selectOpenDocument(state).sources;

export const selectWidgetsByPageId = createSelector(
  [selectPages, selectSources],
  groupWidgetsByPage,
);

export const selectPage = (state, pageId) => selectPages(state).find(({ id }) => id === pageId);

export const selectPlacement = (state, placementId) =>
  selectPlacements(state).find(({ id }) => id === placementId);

/** Returns undefined if nothing is selected, or if an undo has removed the selection. */
export const selectSelectedPlacement = state =>
  selectPlacement(state, selectSelectedPlacementId(state));
