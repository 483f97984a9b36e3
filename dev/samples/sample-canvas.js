// The samples that are pictures take a renderer, `{ createCanvas, loadDocument }`: the exports of
// dev/browser/pdfjs.js in a browser and of test-utils/pdfjs.js in Node.
import { fromBase64 } from '@exodus/bytes/base64.js';

/** Returns a function that yields the same numbers in [0, 1) for the same seed. */
export function createRandomGenerator(seed) {
  let state = (seed * 2654435761) % 2 ** 32;
  return function generateNumber() {
    state = (state * 1664525 + 1013904223) % 2 ** 32;
    return state / 2 ** 32;
  };
}

/** Returns a canvas for each page of the PDF. */
export async function renderPageCanvases({ createCanvas, loadDocument }, pdfBytes, dpi) {
  const pdf = await loadDocument(pdfBytes);
  const canvases = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: dpi / 72 });
    const canvas = createCanvas(Math.round(viewport.width), Math.round(viewport.height));
    await page.render({ canvas, viewport }).promise;
    canvases.push(canvas);
  }
  await pdf.destroy();
  return canvases;
}

export function encodeJpeg(canvas, quality) {
  return fromBase64(canvas.toDataURL('image/jpeg', quality).split(',')[1]);
}
