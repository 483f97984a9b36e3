import memoize from 'lodash/memoize';
import { toBox, toRect } from '../detection/box';
import { detectFields } from '../detection/detect-fields';
import { listPrintedRules } from '../detection/page-scan';
import { findSignatureLines, hasSignatureLabel } from '../detection/signature-lines';
import { findWidgetLabels } from '../detection/widget-labels';
import { transformRect } from '../page-layout/matrix';
import { getPageToDisplayMatrix } from '../page-layout/page-geometry';
import { createTask } from '../pdf/task';
import { AppError } from '../services/app-error';
import { createTaskQueue } from '../services/task-queue';
import { readPageScan, readPageText } from '../storage/page-print';
import { selectDraft } from './draft-slice';
import { selectPage } from './editor-selectors';
import { selectOpenDocument } from './open-document-slice';
import { getAnalysisKey, pageAnalysisSlice } from './page-analysis-slice';

const { pageAnalyzed, pageRulesFound } = pageAnalysisSlice.actions;

// One queue for each services object, so that one bitmap is in memory at a time.
const getTaskQueue = memoize(createTaskQueue);

const hasAnalysis = (cache, page) =>
  cache.analysisKeys.includes(getAnalysisKey(page.id, page.rotation));
const hasRules = (cache, page) => page.id in cache.rulesByPageId;

/**
 * Queues readPage({ documentId, page }), unless hasResult(cache, page) or the page has gone.
 * A page that cannot be read now has no result, and is tried again next time.
 */
function readPageOnce(pageId, hasResult, readPage) {
  return (_dispatch, getState, services) =>
    getTaskQueue(services)(async () => {
      const state = getState();
      const { documentId } = selectOpenDocument(state);
      const page = selectPage(state, pageId);
      const cache = state.pageAnalysis;
      if (!page?.sourceId || (cache.documentId === documentId && hasResult(cache, page))) {
        return;
      }
      try {
        await readPage({ documentId, page });
      } catch (error) {
        if (!(error instanceof AppError)) {
          throw error;
        }
      }
    });
}

const removeRotation = request => ({ ...request, page: { ...request.page, rotation: 0 } });

/** Resolves with readPageText's result and its `page`: turned or not, whichever has more upright words. */
async function readUprightText(services, request, task) {
  const readText = async ({ documentId, page }) => ({
    page,
    ...(await readPageText(services, { documentId, page }, task)),
  });
  const text = await readText(removeRotation(request));
  const turnedText = request.page.rotation === 0 ? text : await readText(request);
  return turnedText.words.length > text.words.length ? turnedText : text;
}

function toDisplayBox(box, page) {
  return { ...box, ...toBox(transformRect(getPageToDisplayMatrix(page), toRect(box))) };
}

async function readAnalysis(services, request) {
  const task = createTask();
  const { page, words, widgetBoxes: pageBoxes } = await readUprightText(services, request, task);
  const widgetBoxes = pageBoxes.map(box => toDisplayBox(box, page));

  async function readSignatureLines() {
    const scan = await readPageScan(services, { ...request, page }, task);
    const detectedFields = await detectFields(scan, words, task);
    return findSignatureLines({ page, detectedFields, widgetBoxes, words });
  }

  return {
    sourceId: page.sourceId,
    ...(await findWidgetLabels(widgetBoxes, words, task)),
    signatureLines: hasSignatureLabel(words) ? await readSignatureLines() : [],
  };
}

/** Finds the labels of a page's fields and its printed signature lines. */
export function analyzePage(pageId) {
  return (dispatch, _getState, services) =>
    dispatch(
      readPageOnce(pageId, hasAnalysis, async request => {
        const analysis = await readAnalysis(services, request);
        const { documentId, page } = request;
        dispatch(pageAnalyzed({ documentId, pageId, rotation: page.rotation, analysis }));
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
        const scan = await readPageScan(services, removeRotation(request), createTask());
        const rules = listPrintedRules(scan);
        dispatch(pageRulesFound({ documentId: request.documentId, pageId, rules }));
      }),
    );
}
