// What is known about the print on the open document's pages. It is derived, so it is never stored.
import { createSelector, createSlice, lruMemoize } from '@reduxjs/toolkit';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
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

const hasFindings = analysis =>
  analysis && (analysis.signatureLines.length > 0 || !isEmpty(analysis.fieldLabels));

// The result keeps its identity while pages with no findings arrive, so those render nothing again.
const selectPageAnalyses = createSelector(
  [state => selectDraft(state)?.pages, state => state.pageAnalysis.analysesByPageId],
  (pages = [], analysesByPageId) =>
    pages.map(page => analysesByPageId[page.id]).filter(hasFindings),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: isEqual } },
);

/** Returns `{ [sourceId]: { [fieldName]: label } }` for the pages analyzed so far. */
export const selectNearbyLabels = createSelector([selectPageAnalyses], analyses => {
  const labelsBySourceId = {};
  for (const { sourceId, fieldLabels } of analyses) {
    labelsBySourceId[sourceId] = { ...fieldLabels, ...labelsBySourceId[sourceId] };
  }
  return labelsBySourceId;
});

/** Returns `{ [sourceId]: { [fieldName]: { [onState]: label } } }` for check boxes and radios. */
export const selectWidgetLabels = createSelector([selectPageAnalyses], analyses => {
  const labelsBySourceId = {};
  for (const { sourceId, widgetLabels } of analyses) {
    const sourceLabels = (labelsBySourceId[sourceId] ??= {});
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
