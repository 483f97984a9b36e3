// Reads what is printed on a document's page, in display space, for src/detection/.
import { getScanRequest, scanPage } from '../detection/page-scan';
import { listWidgetBoxes } from '../detection/widget-labels';
import { readPageWords } from '../pdf/text/read-page-words';
import { getDisplayPdfPath } from './page-renditions';
import { openSourcePdf } from './source-pdfs';

/** Resolves with the page's `words`, and its `widgetBoxes`, which are in page space. */
export async function readPageText(services, { documentId, page }, task) {
  const pdf = await openSourcePdf(services, { documentId, sourceId: page.sourceId });
  const words = await readPageWords(
    pdf,
    { pageIndex: page.sourcePageIndex, rotation: page.rotation },
    task,
  );
  return { words, widgetBoxes: listWidgetBoxes(pdf.fields, page.sourcePageIndex) };
}

export async function readPageScan(services, { documentId, page }, task) {
  const path = await getDisplayPdfPath(services, { documentId, page });
  const bitmap = await services.pageRasterizer.renderGrayPixels({
    path,
    pageIndex: 0,
    ...getScanRequest(page),
  });
  return scanPage(bitmap, page, task);
}
