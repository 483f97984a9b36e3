// What is known about the print on the open document's pages. It is derived, so it is never stored.
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { selectDraft } from './draft-slice';

const INITIAL_STATE = { documentId: null, analysesByPageId: {}, rulesByPageId: {} };
const NO_RULES = [];

function getDocumentState(state, documentId) {
  return state.documentId === documentId ? state : { ...INITIAL_STATE, documentId };
}

export const pageAnalysisSlice = createSlice({
  name: 'pageAnalysis',
  initialState: INITIAL_STATE,
  reducers: {
    pageAnalyzed(state, { payload: { documentId, pageId, analysis } }) {
      const { analysesByPageId, rulesByPageId } = getDocumentState(state, documentId);
      return {
        documentId,
        analysesByPageId: { ...analysesByPageId, [pageId]: analysis },
        rulesByPageId,
      };
    },
    pageRulesFound(state, { payload: { documentId, pageId, rules } }) {
      const { analysesByPageId, rulesByPageId } = getDocumentState(state, documentId);
      return { documentId, analysesByPageId, rulesByPageId: { ...rulesByPageId, [pageId]: rules } };
    },
  },
});

const selectPageAnalyses = createSelector(
  [state => selectDraft(state)?.pages, state => state.pageAnalysis.analysesByPageId],
  (pages = [], analysesByPageId) =>
    pages
      .filter(page => analysesByPageId[page.id])
      .map(page => ({ page, ...analysesByPageId[page.id] })),
);

/** Returns `{ [sourceId]: { [fieldName]: label } }` for the pages analyzed so far. */
export const selectNearbyLabels = createSelector([selectPageAnalyses], analyses => {
  const labelsBySourceId = {};
  for (const { page, fieldLabels } of analyses) {
    labelsBySourceId[page.sourceId] = { ...fieldLabels, ...labelsBySourceId[page.sourceId] };
  }
  return labelsBySourceId;
});

/** Returns `{ [sourceId]: { [fieldName]: { [onState]: label } } }` for check boxes and radios. */
export const selectWidgetLabels = createSelector([selectPageAnalyses], analyses => {
  const labelsBySourceId = {};
  for (const { page, widgetLabels } of analyses) {
    const sourceLabels = (labelsBySourceId[page.sourceId] ??= {});
    for (const { fieldName, onState, label } of widgetLabels) {
      sourceLabels[fieldName] = { [onState]: label, ...sourceLabels[fieldName] };
    }
  }
  return labelsBySourceId;
});

/** Returns the printed signature and initials lines of the pages analyzed so far, in page order. */
export const selectPrintedSignatureLines = createSelector([selectPageAnalyses], analyses =>
  analyses.flatMap(analysis => analysis.signatureLines),
);

/**
 * Returns the page's printed horizontal rules as `{ x, y, width }` in page space. The list is empty
 * until findPageRules has run for the page.
 */
export const selectPrintedRules = (state, pageId) =>
  state.pageAnalysis.rulesByPageId[pageId] ?? NO_RULES;
