import { createSelector } from '@reduxjs/toolkit';
import keyBy from 'lodash/keyBy';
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

const selectPagesById = createSelector([selectPages], pages => keyBy(pages, 'id'));

export const selectPage = (state, pageId) => selectPagesById(state)[pageId];

export const selectPlacement = (state, placementId) =>
  selectPlacements(state).find(({ id }) => id === placementId);

/** Returns undefined if nothing is selected, or if an undo has removed the selection. */
export const selectSelectedPlacement = state =>
  selectPlacement(state, selectSelectedPlacementId(state));
