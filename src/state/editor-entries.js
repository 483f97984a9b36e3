// What the open draft draws on its pages (model/page-entries.js).
import { createSelector } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import { listPageEntries } from '../model/page-entries';
import { getCenter, getDistanceToBox } from '../page-layout/box-geometry';
import { selectDraft } from './draft-slice';
import { selectInputWidgetsByPageId, selectTextEditing } from './editor-inputs';
import { selectPage, selectPages, selectPlacements } from './editor-selectors';
import { selectFocus } from './editor-slice';
import { selectUnsignedSignatureLines } from './signature-lines';

const selectPlacementsByPageId = createSelector([selectPlacements], placements =>
  groupBy(placements, 'pageId'),
);

/** Takes (state, language, pageId). A page that an undo has removed has no entries. */
const selectPageEntries = createSelector(
  [
    selectDraft,
    (state, _language, pageId) => selectPage(state, pageId),
    (state, language, pageId) => selectInputWidgetsByPageId(state, language)[pageId],
    (state, _language, pageId) => selectPlacementsByPageId(state)[pageId],
  ],
  (draft, page, inputWidgets, placements) =>
    page ? listPageEntries(draft, { page, inputWidgets, placements }) : [],
);

/** Returns the entries that would lose a part in the export, on pageIds or else on every page. */
export function selectIncompleteEntries(state, language, pageIds) {
  return (pageIds ?? selectPages(state).map(page => page.id))
    .flatMap(pageId => selectPageEntries(state, language, pageId))
    .filter(entry => entry.isIncomplete);
}

function selectHasTextOnLine(state, language, { pageId, rect }) {
  const editing = selectTextEditing(state, language, selectFocus(state));
  return [editing, ...selectPageEntries(state, language, pageId)].some(
    entry =>
      entry?.pageId === pageId &&
      entry.shape.type === 'text' &&
      getDistanceToBox(rect, getCenter(entry.box)) === 0,
  );
}

/** Returns the lines on pageIds that wait for the user, except where a tag would hide text. */
export function selectTaggedLines(state, language, pageIds) {
  return selectUnsignedSignatureLines(state).filter(
    line =>
      pageIds.includes(line.pageId) &&
      !line.isForOtherParty &&
      !selectHasTextOnLine(state, language, line),
  );
}
