import { createSelector } from '@reduxjs/toolkit';
import { groupWidgetsByPage } from '../model/page-widgets';
import { selectDraft } from './draft-slice';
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
