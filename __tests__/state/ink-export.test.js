import sumBy from 'lodash/sumBy';
import { DEFAULT_INK, FREE_INK_STYLE_ID } from '../../src/model/ink-styles';
import { createSignature, traceStrokes } from '../../src/model/signatures';
import { buildSampleStrokes } from '../../src/screens/signature-pad/sample-strokes';
import { readFileBytes } from '../../src/services/file-bytes';
import { stageExport } from '../../src/state/export-document';
import { createSigningTarget, placeSignature } from '../../src/state/signing';
import { launchWithDocument } from '../../test-utils/launch-store';
import { renderPdfPage } from '../../test-utils/pdfjs';

const STROKES = buildSampleStrokes({ loopCount: 4, loopWidth: 60, loopHeight: 80 });

async function renderSignedPage(styleId) {
  const { store, services } = await launchWithDocument('agreement');
  const ink = { ...DEFAULT_INK, styleId };
  const signature = createSignature({
    kind: 'signature',
    source: 'drawn',
    outline: traceStrokes(STROKES, ink),
    ink,
  });
  store.dispatch(placeSignature({ signature, target: createSigningTarget(), language: 'en' }));
  const { path } = await store.dispatch(stageExport({ mode: 'flat' }));
  const { pixels } = await renderPdfPage(await readFileBytes(services.fileSystem, path));
  return pixels;
}

/** Returns the area of full black, in square points, that is as dark as the page. */
const measureInkArea = pixels => sumBy(pixels, gray => 1 - gray / 255);

let penArea;

beforeAll(async () => {
  penArea = measureInkArea(await renderSignedPage(FREE_INK_STYLE_ID));
});

it.each(['fountain', 'felt-tip', 'brush'])(
  'exports heavier ink with %s than with the pen',
  async styleId => {
    expect(measureInkArea(await renderSignedPage(styleId))).toBeGreaterThan(penArea + 100);
  },
);
