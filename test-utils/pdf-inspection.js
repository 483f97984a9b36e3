// Judges the engine's output with pdf.js and with pdf-lib's own loader.
import { PDFDocument } from 'pdf-lib';
import { readPdfPages, renderPdfPage } from './pdfjs';

const PIXELS_PER_POINT = 4;
const MAX_INK_GRAY = 160;

export async function readFirstPage(bytes) {
  return (await readPdfPages(bytes))[0];
}

export async function readPageTexts(bytes) {
  return (await readPdfPages(bytes)).map(page => page.text);
}

export function loadWithPdfLib(bytes) {
  return PDFDocument.load(new Uint8Array(bytes), { updateMetadata: false });
}

/** Returns the bounds in points of all that is dark on the rendered page, or null if it is blank. */
export async function measureInkBounds(bytes, pageIndex = 0) {
  const image = await renderPdfPage(bytes, { pageIndex, pixelsPerPoint: PIXELS_PER_POINT });
  const { width, pixels } = image;
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  for (let index = 0; index < pixels.length; index++) {
    if (pixels[index] <= MAX_INK_GRAY) {
      const [x, y] = [index % width, Math.floor(index / width)];
      [left, right] = [Math.min(left, x), Math.max(right, x + 1)];
      [top, bottom] = [Math.min(top, y), y + 1];
    }
  }
  if (right === 0) {
    return null;
  }
  return {
    x: left / PIXELS_PER_POINT,
    y: top / PIXELS_PER_POINT,
    width: (right - left) / PIXELS_PER_POINT,
    height: (bottom - top) / PIXELS_PER_POINT,
  };
}

/** Returns the largest distance between corresponding edges of two rects. */
export function measureEdgeError(first, second) {
  const listEdges = ({ x, y, width, height }) => [x, y, x + width, y + height];
  return Math.max(
    ...listEdges(first).map((edge, index) => Math.abs(edge - listEdges(second)[index])),
  );
}

/** Returns the gray value, from 0 for black to 255, at each of points on the first page. */
export async function readGrayValues(bytes, points) {
  const { width, pixels } = await renderPdfPage(bytes);
  return points.map(({ x, y }) => pixels[y * width + x]);
}
