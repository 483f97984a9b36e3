import mapValues from 'lodash/mapValues';
import { findWidgetLabels } from '../detection/widget-labels';
import { planTemplate } from '../model/template-draft';
import { exportPdf } from '../pdf/export-pdf';
import { createTask } from '../pdf/task';
import { AppError } from '../services/app-error';
import { getItemPaths, getSourcePath, TEMPLATES } from '../storage/document-paths';
import { createItem, readItem, removeItem } from '../storage/item-repository';
import { writeSummary } from '../storage/item-summaries';
import { readPageText } from '../storage/page-print';
import { openDraftPdfs } from '../storage/source-pdfs';
import { selectDraft } from './draft-slice';
import { selectWidgetsByPageId } from './editor-selectors';
import { copyToNewDocument } from './import-document';
import { selectMyDetails } from './my-details-slice';
import { closeDocument, openDocument } from './open-document';
import { selectOpenDocument } from './open-document-slice';
import { selectFieldHints } from './tax-form-selectors';
import { selectTemplate, templateRemoved, templateStored } from './templates-slice';

/**
 * Resolves with `{ [sourceId]: { [fieldName]: label } }`. Unlike analyzePage it renders nothing and
 * skips no page, because a printed label can be the only sign that a field holds a TIN.
 */
async function readFieldLabels(services, state, task) {
  const { documentId } = selectOpenDocument(state);
  const { pages } = selectDraft(state);
  const widgetsByPageId = selectWidgetsByPageId(state);
  const labelsBySourceId = {};
  await task.forEach(pages, async (page, index) => {
    if (widgetsByPageId[page.id]?.length > 0) {
      task.reportProgress(index + 1, pages.length);
      const request = { documentId, page: { ...page, rotation: 0 } };
      const { words, widgetBoxes } = await readPageText(services, request, task);
      const { fieldLabels } = await findWidgetLabels(widgetBoxes, words, task);
      labelsBySourceId[page.sourceId] = { ...fieldLabels, ...labelsBySourceId[page.sourceId] };
    }
  });
  return labelsBySourceId;
}

function selectTemplatePlan(state, labelsBySourceId) {
  const hintsBySourceId = selectFieldHints(state, 'en');
  const sourcesById = mapValues(selectOpenDocument(state).sources, ({ fields }, sourceId) => ({
    fields,
    hints: hintsBySourceId[sourceId],
    labels: labelsBySourceId[sourceId],
  }));
  const { foreignTin } = selectMyDetails(state);
  return planTemplate(selectDraft(state), { sourcesById, foreignTin });
}

function writeTemplate(services, { documentId, title, plan, ...taskOptions }) {
  return createItem(services, { collection: TEMPLATES, title }, async paths => {
    for (const [sourceId, draft] of Object.entries(plan.pdfDraftsBySourceId)) {
      await exportPdf(services, {
        draft,
        pdfsBySourceId: await openDraftPdfs(services, { documentId, draft }),
        mode: 'editable',
        removesSignatures: true,
        outputPath: getSourcePath(paths, sourceId),
        ...taskOptions,
      });
    }
    return plan.templateDraft;
  });
}

/** Saves a template of a document, which need not be open. taskOptions is `{ signal, onProgress }`. */
export function createTemplate({ documentId, title, ...taskOptions }) {
  return async (dispatch, getState, services) => {
    const wasOpen = selectOpenDocument(getState()).documentId === documentId;
    try {
      if (!(await dispatch(openDocument(documentId)))) {
        const { errorCode } = selectOpenDocument(getState());
        throw new AppError(errorCode, `cannot open documentId '${documentId}'`);
      }
      const state = getState();
      const labelsBySourceId = await readFieldLabels(services, state, createTask(taskOptions));
      const plan = selectTemplatePlan(state, labelsBySourceId);
      const summary = await writeTemplate(services, { documentId, title, plan, ...taskOptions });
      dispatch(templateStored(summary));
      return summary.id;
    } finally {
      if (!wasOpen) {
        await dispatch(closeDocument(documentId));
      }
    }
  };
}

/** Resolves with the id of the new document. */
export function startDocumentFromTemplate(templateId) {
  return async (dispatch, getState, services) => {
    const { title } = selectTemplate(getState(), templateId);
    const { draft } = await readItem(services, { collection: TEMPLATES, id: templateId });
    const fromPaths = getItemPaths(services, TEMPLATES, templateId);
    return dispatch(copyToNewDocument({ title, draft, fromPaths }));
  };
}

export function renameTemplate(templateId, title) {
  return async (dispatch, getState, services) => {
    const summary = { ...selectTemplate(getState(), templateId), title };
    writeSummary(services, TEMPLATES, summary);
    dispatch(templateStored(summary));
  };
}

export function deleteTemplate(templateId) {
  return async (dispatch, getState, services) => {
    await removeItem(services, { collection: TEMPLATES, id: templateId });
    dispatch(templateRemoved(templateId));
  };
}
