import {
  getDocument,
  GlobalWorkerOptions,
  PDFWorker,
  VerbosityLevel,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';

GlobalWorkerOptions.workerSrc = workerUrl;
const packageUrl = new URL('../..', new URL(workerUrl, location.href)).href;
const worker = new PDFWorker({ verbosity: VerbosityLevel.ERRORS });

export function loadDocument(data) {
  return getDocument({
    data,
    worker,
    cMapUrl: `${packageUrl}cmaps/`,
    standardFontDataUrl: `${packageUrl}standard_fonts/`,
    wasmUrl: `${packageUrl}wasm/`,
    // Draws glyphs as outlines. The browser's font hinting distorts small text.
    disableFontFace: true,
    useSystemFonts: false,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
}

export function createCanvas(width, height) {
  return Object.assign(document.createElement('canvas'), { width, height });
}
