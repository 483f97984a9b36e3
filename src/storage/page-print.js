// Reads what is printed on a document's page, in display space, for src/detection/.
import { getScanRequest, scanPage } from '../detection/page-scan';
import { readPageWords } from '../pdf/text/read-page-words';
import { getDisplayPdfPath } from './page-renditions';
import { openSourcePdf } from './source-pdfs';

/** Resolves with the page's `words` and the `fields` of its source. */
export async function readPageText(services, { documentId, page }, task) {
  const pdf = await openSourcePdf(services, { documentId, sourceId: page.sourceId });
  const words = await readPageWords(
    pdf,
    { pageIndex: page.sourcePageIndex, rotation: page.rotation },
    task,
  );
  return { words, fields: pdf.fields };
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
