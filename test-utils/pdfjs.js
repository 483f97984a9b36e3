// Reads PDFs with pdf.js, so that tests do not judge the engine's output with the engine.
import path from 'node:path';
import { runInThisContext } from 'node:vm';
import once from 'lodash/once';
import { readGrayPixels } from '../dev/stand-ins/page-rasterizer';

// pdf.js is an ES module with a native canvas, which only Node's own require can load under Jest.
const nodeRequire = process.getBuiltinModule('module').createRequire(__filename);
const packageDirectory = path.dirname(nodeRequire.resolve('pdfjs-dist/package.json'));

export function createCanvas(width, height) {
  return nodeRequire('@napi-rs/canvas').createCanvas(width, height);
}

// On Node 20, pdf.js replaces these built-ins with polyfills that slow Jest and Babel down.
const loadPdfjs = once(() => {
  const [nodeJson, nodeArray] = runInThisContext('[JSON, Array]');
  const { parse, stringify } = nodeJson;
  const { push } = nodeArray.prototype;
  const pdfjs = nodeRequire('pdfjs-dist/legacy/build/pdf.mjs');
  nodeRequire('pdfjs-dist/legacy/build/pdf.worker.mjs');
  Object.assign(nodeJson, { parse, stringify });
  Object.assign(nodeArray.prototype, { push });
  return pdfjs;
});

export function loadDocument(bytes) {
  const { getDocument, VerbosityLevel } = loadPdfjs();
  return getDocument({
    data: new Uint8Array(bytes),
    cMapUrl: `${packageDirectory}/cmaps/`,
    standardFontDataUrl: `${packageDirectory}/standard_fonts/`,
    wasmUrl: `${packageDirectory}/wasm/`,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
}

async function readPage(page) {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const textItems = [...items]
    .filter(item => item.str.trim() !== '')
    .map(item => {
      const [x, y] = viewport.convertToViewportPoint(item.transform[4], item.transform[5]);
      return { text: item.str, x, y, width: item.width, height: item.height };
    });
  const annotations = [...(await page.getAnnotations())];
  return {
    width: viewport.width,
    height: viewport.height,
    rotation: page.rotate,
    text: textItems.map(item => item.text).join(' '),
    textItems,
    annotations,
    widgets: annotations.filter(annotation => annotation.subtype === 'Widget'),
  };
}

/** Returns each page's size, text, annotations and widgets. A text item's y is its baseline, from the top. */
export async function readPdfPages(bytes) {
  const pdf = await loadDocument(bytes);
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    pages.push(await readPage(await pdf.getPage(pageNumber)));
  }
  await pdf.destroy();
  return pages;
}

/** Renders a page with its annotations, as `{ width, height, pixels }` with one gray byte a pixel. */
export async function renderPdfPage(bytes, { pageIndex = 0, pixelsPerPoint = 1 } = {}) {
  const pdf = await loadDocument(bytes);
  const page = await pdf.getPage(pageIndex + 1);
  const viewport = page.getViewport({ scale: pixelsPerPoint });
  const canvas = createCanvas(Math.round(viewport.width), Math.round(viewport.height));
  await page.render({ canvas, viewport }).promise;
  await pdf.destroy();
  return readGrayPixels(canvas);
}
