// Writes src/tax-forms/field-layouts.json from the official PDFs. Run it after changing the catalog.
const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const catalog = require('../src/tax-forms/catalog.json');
const { findOfficialPdf, SOURCE_DIRECTORY } = require('./tax-forms/directories');
const { readLayout } = require('./tax-forms/read-layout');

const OUTPUT_PATH = path.join(__dirname, '../src/tax-forms/field-layouts.json');

async function serializeLayout({ id, fileName }) {
  const pdfPath = findOfficialPdf(fileName);
  if (!pdfPath) {
    throw new Error(`${fileName} is in neither assets/tax-forms nor ${SOURCE_DIRECTORY}`);
  }
  const { fields } = await readLayout(readFileSync(pdfPath));
  const lines = fields.map(field => `    ${JSON.stringify(field)}`);
  return `  "${id}": [\n${lines.join(',\n')}\n  ]`;
}

Promise.all(catalog.map(serializeLayout)).then(entries =>
  writeFileSync(OUTPUT_PATH, `{\n${entries.join(',\n')}\n}\n`),
);
