// Checks the catalog and every field map against the official PDFs. Run sync-tax-forms first.
require('@babel/register')(require('../test-utils/node-babel-options'));
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { createDefaultOutcomes } = require('../dev/stand-ins/outcomes');
const { openPdf } = require('../src/pdf/open-pdf');
const { TAX_FORMS } = require('../src/tax-forms/catalog');
const { recognizeForm } = require('../src/tax-forms/recognize-form');
const { createNodeFileSystem } = require('../test-utils/node-file-system');
const { ASSET_DIRECTORY } = require('./tax-forms/directories');
const { listMapProblems } = require('./tax-forms/map-problems');

async function listFormProblems(fileSystem, form) {
  const { pageSizes, fields } = await openPdf(
    fileSystem,
    path.join(ASSET_DIRECTORY, form.fileName),
  );
  const recognizedId = recognizeForm({ pageCount: pageSizes.length, fields })?.id;
  const problems = form.fieldMap ? listMapProblems(form.fieldMap, fields) : [];
  if (recognizedId !== form.id) {
    problems.push(`the PDF is recognized as ${recognizedId}, expected ${form.id}`);
  }
  return problems;
}

async function verifyForms(fileSystem) {
  for (const form of TAX_FORMS) {
    const problems = await listFormProblems(fileSystem, form).catch(error => [error.message]);
    console.log(`${problems.length === 0 ? 'ok    ' : 'FAILED'} ${form.fileName}`);
    for (const problem of problems) {
      console.error(`       ${problem}`);
      process.exitCode = 1;
    }
  }
}

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'inkfield-verify-'));
verifyForms(createNodeFileSystem(rootDirectory, createDefaultOutcomes())).finally(() =>
  rmSync(rootDirectory, { recursive: true }),
);
