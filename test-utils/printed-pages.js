import { PDFDocument, degrees } from 'pdf-lib';
import { createSampleDocument } from '../dev/samples/sample-page';
import { createCanvas, renderPdfPage } from './pdfjs';

const SCAN_PIXELS_PER_POINT = 1.5;

/** Builds a one-page PDF. drawPage receives the drawing functions of dev/samples/sample-page.js. */
export async function buildPrintedPage(drawPage) {
  const { pdf, addPage } = await createSampleDocument();
  drawPage(addPage());
  return pdf.save();
}

function encodeJpeg({ width, height, pixels }) {
  const context = createCanvas(width, height).getContext('2d');
  const image = context.createImageData(width, height);
  const data = image.data.fill(255);
  pixels.forEach((level, index) => data.fill(level, 4 * index, 4 * index + 3));
  context.putImageData(image, 0, 0);
  return new Uint8Array(context.canvas.toBuffer('image/jpeg'));
}

/**
 * Builds a PDF that holds only a picture of the first page of bytes. alterBitmap changes the gray
 * bitmap first, and rotation turns the page clockwise.
 */
export async function buildScan(bytes, { alterBitmap = bitmap => bitmap, rotation = 0 } = {}) {
  const bitmap = await renderPdfPage(bytes, { pixelsPerPoint: SCAN_PIXELS_PER_POINT });
  const pdf = await PDFDocument.create();
  const image = await pdf.embedJpg(encodeJpeg(alterBitmap(bitmap)));
  const size = image.scale(1 / SCAN_PIXELS_PER_POINT);
  const page = pdf.addPage([size.width, size.height]);
  page.drawImage(image, size);
  page.setRotation(degrees(rotation));
  return pdf.save();
}
