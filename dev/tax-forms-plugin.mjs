import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const catalog = require('../src/tax-forms/catalog.json');
const { findOfficialPdf } = require('../scripts/tax-forms/directories');

function serveTaxForm(request, response, next) {
  const form = catalog.find(({ fileName }) => request.url === `/tax-forms/${fileName}`);
  if (!form) {
    next();
    return;
  }
  const path = findOfficialPdf(form.fileName);
  if (path) {
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(readFileSync(path));
  } else {
    response.writeHead(204).end();
  }
}

/** Serves each official tax form that is on this computer, and status 204 for the others. */
export const taxFormsPlugin = {
  name: 'tax-forms',
  configureServer({ middlewares, config }) {
    middlewares.use(serveTaxForm);
    const sampleCount = catalog.filter(({ fileName }) => !findOfficialPdf(fileName)).length;
    if (sampleCount > 0) {
      config.logger.warn(
        `${sampleCount} of ${catalog.length} tax forms are samples. Run "npm run sync-tax-forms" to get the official PDFs.`,
      );
    }
  },
};
