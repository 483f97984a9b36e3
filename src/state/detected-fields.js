import { detectFields } from '../detection/detect-fields';
import { createDetectedPlacements } from '../detection/detected-placements';
import { createTask } from '../pdf/task';
import { readPageScan, readPageText } from '../storage/page-print';
import { selectDocumentId, selectPlacements } from './editor-selectors';

/**
 * Resolves with 'detected' placements for what is still free on a page of the open document. It
 * leaves the draft as it is. Codes: 'cancelled', 'render-error' and those of the file system.
 */
export function previewPageFields(page, { signal } = {}) {
  return async (_dispatch, getState, services) => {
    if (page.sourceId === null) {
      return [];
    }
    const task = createTask({ signal });
    const request = { documentId: selectDocumentId(getState()), page };
    const { words, widgetBoxes } = await readPageText(services, request, task);
    const scan = await readPageScan(services, request, task);
    return createDetectedPlacements(await detectFields(scan, words, task), {
      page,
      skewDeg: scan.skewDeg,
      widgetBoxes,
      placements: selectPlacements(getState()),
    });
  };
}
