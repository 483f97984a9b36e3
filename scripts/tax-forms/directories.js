const { existsSync } = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/** The directory that both phone builds bundle. */
const ASSET_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/tax-forms');

const SOURCE_DIRECTORY = path.resolve(
  PROJECT_DIRECTORY,
  process.env.TAX_FORMS_DIRECTORY || '../shared/irs-forms',
);

/** Returns the path of an official PDF in either directory, or undefined. */
function findOfficialPdf(fileName) {
  return [ASSET_DIRECTORY, SOURCE_DIRECTORY]
    .map(directory => path.join(directory, fileName))
    .find(existsSync);
}

module.exports = { ASSET_DIRECTORY, SOURCE_DIRECTORY, findOfficialPdf };
