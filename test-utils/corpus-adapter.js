// Translates between the corpus checker's contract and the functions that the app calls.
require('./register-babel');
const { createTextPlacement } = require('../src/model/placements');
const { DEFAULT_ON_STATE } = require('../src/pdf/forms/read-widget');
const { SOURCE_ID } = require('./builders');
const { detectFields } = require('./corpus-detection');
const { withPdfWorkspace } = require('./pdf-workspace');

function inspectPdf(bytes) {
  return withPdfWorkspace(async workspace => {
    const { pageSizes, isSigned } = await workspace.openBytes(bytes);
    return { pageCount: pageSizes.length, isSigned };
  });
}

/** The checker calls an on-state with an empty name '', where the app's widget has a default. */
function translateEmptyOnStates(fields, fieldValues) {
  const entries = fields
    .filter(({ name, widgets }) => fieldValues[name] === '' && widgets[0]?.onState)
    .map(({ name }) => [name, DEFAULT_ON_STATE]);
  return Object.fromEntries(entries);
}

function exportPdf(bytes, { mode, fieldValues, textPlacements, pageOrder }) {
  const placements = textPlacements.map(({ pageIndex, x, y, text }) =>
    createTextPlacement({ pageId: `${SOURCE_ID}-${pageIndex}`, x, y, content: text }),
  );
  return withPdfWorkspace(async workspace => {
    const { fields } = await workspace.openBytes(bytes);
    const values = { ...fieldValues, ...translateEmptyOnStates(fields, fieldValues) };
    return workspace.exportBytes(bytes, { mode, fieldValues: values, placements, pageOrder });
  });
}

module.exports = { inspectPdf, exportPdf, detectFields };
