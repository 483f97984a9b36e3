// What is known about the print on the open document's pages. It is derived, so it is never stored.
import { createSelector, createSlice, original } from '@reduxjs/toolkit';
import isEmpty from 'lodash/isEmpty';
import { selectDraft } from './draft-slice';

const INITIAL_STATE = {
  documentId: null,
  analysisKeys: [],
  // Only pages with findings, so that the others make no selector run again.
  analysesByPageId: {},
  rulesByPageId: {},
};
const NO_RULES = [];

/** A page is analyzed again when the user turns it, since other text may then be upright. */
export const getAnalysisKey = (pageId, rotation) => `${pageId}/${rotation}`;

const hasFindings = analysis =>
  analysis.signatureLines.length > 0 || !isEmpty(analysis.fieldLabels);

// The original, because spreading Immer's draft would create a proxy for every page.
function getDocumentState(state, documentId) {
  return state.documentId === documentId ? original(state) : { ...INITIAL_STATE, documentId };
}

export const pageAnalysisSlice = createSlice({
  name: 'pageAnalysis',
  initialState: INITIAL_STATE,
  reducers: {
    pageAnalyzed(state, { payload: { documentId, pageId, rotation, analysis } }) {
      const documentState = getDocumentState(state, documentId);
      const { analysisKeys, analysesByPageId } = documentState;
      return {
        ...documentState,
        analysisKeys: analysisKeys.concat(getAnalysisKey(pageId, rotation)),
        analysesByPageId: hasFindings(analysis)
          ? { ...analysesByPageId, [pageId]: analysis }
          : analysesByPageId,
      };
    },
    pageRulesFound(state, { payload: { documentId, pageId, rules } }) {
      const documentState = getDocumentState(state, documentId);
      return {
        ...documentState,
        rulesByPageId: { ...documentState.rulesByPageId, [pageId]: rules },
      };
    },
  },
});

const selectPageAnalyses = createSelector(
  [state => selectDraft(state)?.pages, state => state.pageAnalysis.analysesByPageId],
  (pages = [], analysesByPageId) => pages.map(page => analysesByPageId[page.id]).filter(Boolean),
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
