const { existsSync } = require('node:fs');
const { mkdir, readFile, rm, writeFile } = require('node:fs/promises');
const path = require('node:path');
const xor = require('lodash/xor');
const { readLayout } = require('./read-layout');

const DOWNLOAD_TIMEOUT_MS = 60_000;

/** The IRS re-saves files without changing the revision, so a checksum would reject good ones. */
async function assertMatchesCatalog(bytes, form) {
  const { pageCount, fields } = await readLayout(bytes);
  if (pageCount !== form.pageCount) {
    throw new Error(`pageCount is ${pageCount}, expected ${form.pageCount}`);
  }
  const listNames = layout => layout.map(field => field.name);
  const differingNames = xor(listNames(fields), listNames(form.layout));
  if (differingNames.length > 0) {
    throw new Error(
      `${differingNames.length} field names differ from the catalog's, such as '${differingNames[0]}'`,
    );
  }
}

async function downloadFile(url) {
  const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  if (!response.ok) {
    throw new Error(`HTTP status is ${response.status}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

/** Resolves with the reason that each origin was rejected, or with none once the form is in place. */
async function syncForm(form, { sourceDirectory, outputDirectory }) {
  const outputPath = path.join(outputDirectory, form.fileName);
  const localPaths = [outputPath, path.join(sourceDirectory, form.fileName)].filter(existsSync);
  const failures = [];
  for (const origin of [...localPaths, form.url]) {
    try {
      const bytes = origin === form.url ? await downloadFile(origin) : await readFile(origin);
      await assertMatchesCatalog(bytes, form);
      if (origin !== outputPath) {
        await writeFile(outputPath, bytes);
      }
      return [];
    } catch (error) {
      failures.push(`${origin}: ${error.message}`);
    }
  }
  // A native build checks only that the file exists.
  await rm(outputPath, { force: true });
  return failures;
}

/**
 * Puts each of forms (a catalog entry with its layout) in outputDirectory, from sourceDirectory or
 * else from its url. Resolves with one message for each failure.
 */
async function syncForms({ forms, ...directories }) {
  await mkdir(directories.outputDirectory, { recursive: true });
  const failures = await Promise.all(forms.map(form => syncForm(form, directories)));
  return failures.flat();
}

module.exports = { syncForms };
