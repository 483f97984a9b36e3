// Puts the official IRS PDFs in the asset directory that both phone builds bundle.
const catalog = require('../src/tax-forms/catalog.json');
const fieldLayouts = require('../src/tax-forms/field-layouts.json');
const { ASSET_DIRECTORY, SOURCE_DIRECTORY } = require('./tax-forms/directories');
const { syncForms } = require('./tax-forms/sync-forms');

syncForms({
  forms: catalog.map(entry => ({ ...entry, layout: fieldLayouts[entry.id] })),
  sourceDirectory: SOURCE_DIRECTORY,
  outputDirectory: ASSET_DIRECTORY,
}).then(failures => {
  if (failures.length === 0) {
    console.log(`${catalog.length} tax forms are in assets/tax-forms.`);
    return;
  }
  console.error(failures.join('\n'));
  console.error(
    'Some tax forms are missing. Put them in a directory and set TAX_FORMS_DIRECTORY to it.',
  );
  process.exitCode = 1;
});
