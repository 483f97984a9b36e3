import { PageSizes, PDFDocument } from 'pdf-lib';
import { createRandomGenerator, encodeJpeg, renderPageCanvases } from './sample-canvas';
import { SAMPLE_DOCUMENTS } from './sample-documents';

const SCAN_DPI = 120;
const MAX_SKEW_RADIANS = 0.008;
const PAPER_COLOR = '#f7f6f1';

function scanPage({ createCanvas }, pageCanvas, skewRadians) {
  const { width, height } = pageCanvas;
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = PAPER_COLOR;
  context.fillRect(0, 0, width, height);
  context.globalCompositeOperation = 'multiply';
  context.translate(width / 2, height / 2);
  context.rotate(skewRadians);
  context.drawImage(pageCanvas, -width / 2, -height / 2);
  return encodeJpeg(canvas, 0.7);
}

/** Builds the 12-page lease as a scanner would: each page is one slightly skewed picture. */
export async function buildScannedLease(renderer) {
  const generateNumber = createRandomGenerator(1);
  const leaseBytes = await SAMPLE_DOCUMENTS.lease.buildBytes();
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const pageCanvas of await renderPageCanvases(renderer, leaseBytes, SCAN_DPI)) {
    const skewRadians = (2 * generateNumber() - 1) * MAX_SKEW_RADIANS;
    const image = await pdf.embedJpg(scanPage(renderer, pageCanvas, skewRadians));
    const page = pdf.addPage(PageSizes.Letter);
    page.drawImage(image, page.getSize());
  }
  return pdf.save();
}
