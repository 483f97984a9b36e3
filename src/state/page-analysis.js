import memoize from 'lodash/memoize';
import { detectFields } from '../detection/detect-fields';
import { listPrintedRules } from '../detection/page-scan';
import { findSignatureLines, hasSignatureLabel } from '../detection/signature-lines';
import { findWidgetLabels } from '../detection/widget-labels';
import { createTask } from '../pdf/task';
import { AppError } from '../services/app-error';
import { createTaskQueue } from '../services/task-queue';
import { readPageScan, readPageText } from '../storage/page-print';
import { selectDraft } from './draft-slice';
import { selectOpenDocument } from './open-document-slice';
import { pageAnalysisSlice } from './page-analysis-slice';

const { pageAnalyzed, pageRulesFound } = pageAnalysisSlice.actions;

// One queue for each services object, so that one bitmap is in memory at a time.
const getTaskQueue = memoize(createTaskQueue);

const hasAnalysis = (cache, pageId) => cache.analyzedPageIds.includes(pageId);
const hasRules = (cache, pageId) => pageId in cache.rulesByPageId;

/**
 * Queues readPage({ documentId, page }) for the page in page space, unless hasResult(cache, pageId)
 * or the page has gone. A page that cannot be read now has no result, and is tried again next time.
 */
function readPageOnce(pageId, hasResult, readPage) {
  return (_dispatch, getState, services) =>
    getTaskQueue(services)(async () => {
      const state = getState();
      const { documentId } = selectOpenDocument(state);
      const isCached =
        state.pageAnalysis.documentId === documentId && hasResult(state.pageAnalysis, pageId);
      const page = !isCached && selectDraft(state)?.pages.find(({ id }) => id === pageId);
      if (!page || page.sourceId === null) {
        return;
      }
      try {
        await readPage({ documentId, page: { ...page, rotation: 0 } });
      } catch (error) {
        if (!(error instanceof AppError)) {
          throw error;
        }
      }
    });
}

async function readAnalysis(services, request) {
  const task = createTask();
  const { words, widgetBoxes } = await readPageText(services, request, task);
  const detectedFields = hasSignatureLabel(words)
    ? await detectFields(await readPageScan(services, request, task), words, task)
    : [];
  return {
    sourceId: request.page.sourceId,
    ...(await findWidgetLabels(widgetBoxes, words, task)),
    signatureLines: findSignatureLines({ pageId: request.page.id, detectedFields, widgetBoxes }),
  };
}

/** Finds the labels of a page's fields and its printed signature lines. */
export function analyzePage(pageId) {
  return (dispatch, _getState, services) =>
    dispatch(
      readPageOnce(pageId, hasAnalysis, async request => {
        const analysis = await readAnalysis(services, request);
        dispatch(pageAnalyzed({ documentId: request.documentId, pageId, analysis }));
      }),
    );
}

/** Analyzes every page of the open draft. Code: 'cancelled'. */
export function analyzeAllPages({ signal, onProgress } = {}) {
  return (dispatch, getState) => {
    const { pages } = selectDraft(getState());
    const task = createTask({ signal, onProgress });
    return task.forEach(pages, async (page, index) => {
      await task.yieldIfDue();
      task.reportProgress(index + 1, pages.length);
      await dispatch(analyzePage(page.id));
    });
  };
}

/** Finds the page's printed rules, for selectPrintedRules. */
export function findPageRules(pageId) {
  return (dispatch, _getState, services) =>
    dispatch(
      readPageOnce(pageId, hasRules, async request => {
        const rules = listPrintedRules(await readPageScan(services, request, createTask()));
        dispatch(pageRulesFound({ documentId: request.documentId, pageId, rules }));
      }),
    );
}
