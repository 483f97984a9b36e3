// Runs the detector on a PDF's bytes, with pdf.js in place of the phone's rasterizer.
import { createPageRasterizer } from '../dev/stand-ins/page-rasterizer';
import { detectFields as detectFieldsInScan } from '../src/detection/detect-fields';
import { getScanRequest, scanPage } from '../src/detection/page-scan';
import { openPdf } from '../src/pdf/open-pdf';
import { createTask } from '../src/pdf/task';
import { readPageWords } from '../src/pdf/text/read-page-words';
import { withPdfWorkspace } from './pdf-workspace';
import { createCanvas, loadDocument } from './pdfjs';

/** Resolves with the page's detected fields, each with its rectangle's properties as its own. */
export function detectFields(bytes, pageIndex = 0) {
  return withPdfWorkspace(async ({ services: { fileSystem }, storeBytes }) => {
    const path = storeBytes(bytes);
    const pdf = await openPdf(fileSystem, path);
    const page = { ...pdf.pageSizes[pageIndex], rotation: 0 };
    const rasterizer = createPageRasterizer({ fileSystem, loadDocument, createCanvas });
    const bitmap = await rasterizer.renderGrayPixels({ path, pageIndex, ...getScanRequest(page) });
    const task = createTask();
    const words = await readPageWords(pdf, { pageIndex }, task);
    const fields = await detectFieldsInScan(await scanPage(bitmap, page, task), words, task);
    return fields.map(field => ({ ...field, ...field.rect }));
  });
}
