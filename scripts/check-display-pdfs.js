// Usage: node scripts/check-display-pdfs.js DIRECTORY...
// Compares each page's display PDF with MuPDF's rendering of its source, for every PDF that opens.
// The two must match except in the widgets whose values the editor draws. Needs mutool.
require('../test-utils/register-babel');
const { execFileSync } = require('node:child_process');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { describeWidgetOverlay } = require('../src/page-layout/field-shapes');
const { findAppearance } = require('../src/pdf/drawing/appearance');
const { getOnStateName } = require('../src/pdf/forms/read-widget');
const { withPdfWorkspace } = require('../test-utils/pdf-workspace');

const REFUSAL_CODES = ['encrypted', 'dynamic-xfa'];
const MIN_GRAY_DIFFERENCE = 64;
const MAX_CHANGED_PIXEL_COUNT = 40;

function drawPage(pdfPath, pageIndex, format) {
  const args = ['draw', '-q', '-r', '72', '-F', format, '-o', '-', pdfPath, String(pageIndex + 1)];
  return execFileSync('mutool', args, { maxBuffer: Infinity, stdio: ['ignore', 'pipe', 'ignore'] });
}

/** Returns one gray byte for each point. */
function renderPage(pdfPath, pageIndex) {
  const image = drawPage(pdfPath, pageIndex, 'pgm');
  const [header, width] = /^P5\s(\d+) \d+\s255\s/.exec(image.toString('latin1', 0, 32));
  return { width: Number(width), pixels: image.subarray(header.length) };
}

function countChangedPixels(expected, actual, ignoredRects) {
  const isIgnored = (x, y) =>
    ignoredRects.some(
      rect =>
        x >= rect.x - 1 && x <= rect.x + rect.width && y >= rect.y - 1 && y <= rect.y + rect.height,
    );
  return expected.pixels.filter(
    (gray, index) =>
      !(Math.abs(gray - actual.pixels[index]) < MIN_GRAY_DIFFERENCE) &&
      !isIgnored(index % expected.width, Math.floor(index / expected.width)),
  ).length;
}

function listEditorWidgets({ fields }, pageIndex) {
  return fields
    .filter(field => !field.isReadOnly)
    .flatMap(field => field.widgets.map(widget => ({ field, widget })))
    .filter(({ widget }) => widget.pageIndex === pageIndex)
    .filter(({ field, widget }) => describeWidgetOverlay(field, widget, field.value).length > 0);
}

/**
 * The editor leaves out screen-only buttons. MuPDF draws its own "Sign" tag in an empty signature
 * field, and its own square for a check box with no appearance.
 */
function listExemptWidgets({ widgetAnnotations }, pageIndex) {
  const isExempt = ({ node: { dict }, field: { type, isSigned }, isVisible }) =>
    (type === 'button' && !isVisible) ||
    (type === 'signature' && !isSigned) ||
    (type === 'checkbox' && !findAppearance(dict, getOnStateName(dict)));
  return [...widgetAnnotations.values()]
    .filter(({ widget }) => widget.pageIndex === pageIndex)
    .filter(isExempt);
}

function findFaults({ pdf, sourcePath, displayPath, pageIndex }) {
  const editorWidgets = listEditorWidgets(pdf, pageIndex);
  const changedCount = countChangedPixels(
    renderPage(sourcePath, pageIndex),
    renderPage(displayPath, 0),
    [...editorWidgets, ...listExemptWidgets(pdf, pageIndex)].map(({ widget }) => widget.rect),
  );
  const countText = (pdfPath, index, text) =>
    drawPage(pdfPath, index, 'txt').toString().split(text).length - 1;
  const isDrawnTwice = ({ field: { type, value } }) =>
    type === 'text' &&
    countText(displayPath, 0, value) >= Math.max(1, countText(sourcePath, pageIndex, value));
  return [
    ...(changedCount > MAX_CHANGED_PIXEL_COUNT ? [`${changedCount} pixels differ`] : []),
    ...editorWidgets.filter(isDrawnTwice).map(({ field }) => `'${field.name}' would show twice`),
  ];
}

/** Returns the faults of each page. A file that the app refuses has no pages. */
async function checkFile(workspace, sourcePath) {
  const pdf = await workspace.openBytes(readFileSync(sourcePath)).catch(error => {
    if (!REFUSAL_CODES.includes(error.code)) {
      throw error;
    }
  });
  const faultsByPage = [];
  for (const pageIndex of pdf?.pageSizes.keys() ?? []) {
    const displayPath = workspace.storeBytes(await workspace.writeDisplayBytes(pdf, pageIndex));
    faultsByPage.push(findFaults({ pdf, sourcePath, displayPath, pageIndex }));
  }
  return faultsByPage;
}

async function checkDirectories(directories) {
  const sourcePaths = directories
    .flatMap(directory =>
      readdirSync(directory, { recursive: true }).map(name => path.join(directory, name)),
    )
    .filter(sourcePath => sourcePath.endsWith('.pdf'));
  const results = [];
  for (const sourcePath of sourcePaths) {
    const faultsByPage = await withPdfWorkspace(workspace => checkFile(workspace, sourcePath));
    faultsByPage.forEach((faults, pageIndex) => {
      faults.forEach(fault => console.log(`FAIL ${sourcePath} page ${pageIndex + 1}: ${fault}`));
      results.push(faults.length === 0);
    });
  }
  console.log(`display ${results.filter(Boolean).length}/${results.length} pages`);
  process.exitCode = results.length > 0 && results.every(Boolean) ? 0 : 1;
}

checkDirectories(process.argv.slice(2));
