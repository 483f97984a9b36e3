// Translates between the corpus checker's contract and the functions that the app calls.
require('./register-babel');
const { createTextPlacement } = require('../src/model/placements');
const { SOURCE_ID } = require('./builders');
const { detectFields } = require('./corpus-detection');
const { withPdfWorkspace } = require('./pdf-workspace');

function inspectPdf(bytes) {
  return withPdfWorkspace(async workspace => {
    const { pageSizes, isSigned } = await workspace.openBytes(bytes);
    return { pageCount: pageSizes.length, isSigned };
  });
}

function exportPdf(bytes, { mode, fieldValues, textPlacements, pageOrder }) {
  const placements = textPlacements.map(({ pageIndex, x, y, text }) =>
    createTextPlacement({ pageId: `${SOURCE_ID}-${pageIndex}`, x, y, content: text }),
  );
  return withPdfWorkspace(workspace =>
    workspace.exportBytes(bytes, { mode, fieldValues, placements, pageOrder }),
  );
}

module.exports = { inspectPdf, exportPdf, detectFields };
