// Opens, fills and exports a form on a Hermes VM, to catch engine code that works only on V8.
// The VM is older than the phone's. Arguments, such as --max-workers 2, go to `react-native bundle`.
require('@babel/register')(require('../test-utils/node-babel-options'));
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { buildVendorForm } = require('../dev/samples/vendor-form');
const { PAGE_FONT_NAME } = require('../src/fonts/font-files');
const { readPdfPages } = require('../test-utils/pdfjs');
const {
  buildBundle,
  HAS_HERMES_BINARIES,
  HERMES_VM_PATH,
  ROOT_DIRECTORY,
} = require('./hermes/toolchain');

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/hermes-engine');
const FONT_ASSET_PATH = `fonts/${PAGE_FONT_NAME}.ttf`;

// The name is outside Latin-1, so the export must subset and embed a font.
const FIELD_VALUES = { fullName: 'Łucja Nguyễn', city: 'San José' };

async function buildProgram() {
  const bundlePath = path.join(OUTPUT_DIRECTORY, 'fill-form.jsbundle');
  buildBundle({
    entryPath: 'scripts/hermes/fill-form.js',
    platform: 'android',
    bundlePath,
    // This VM has no classes, which the phone's transform profile leaves in place.
    extraArguments: ['--unstable-transform-profile=default', ...process.argv.slice(2)],
  });
  const fontBase64 = readFileSync(path.join(ROOT_DIRECTORY, 'assets', FONT_ASSET_PATH), 'base64');
  const input = JSON.stringify({
    formBase64: Buffer.from(await buildVendorForm()).toString('base64'),
    assets: { [FONT_ASSET_PATH]: fontBase64 },
    fieldValues: FIELD_VALUES,
  });
  writeFileSync(bundlePath, `globalThis.engineInput = ${input};\n${readFileSync(bundlePath)}`);
  return bundlePath;
}

function runProgram(programPath) {
  const output = execFileSync(HERMES_VM_PATH, ['-w', programPath], {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  return Buffer.concat(output.split('\n').map(line => Buffer.from(line, 'base64')));
}

async function verifyEngine() {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const outputBytes = runProgram(await buildProgram());
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'filled-form.pdf'), outputBytes);

  const [page] = await readPdfPages(outputBytes);
  assert.equal(page.widgets.length, 0, 'the flat export still has widgets');
  for (const value of Object.values(FIELD_VALUES)) {
    assert.ok(page.text.includes(value), `the page text lacks '${value}': ${page.text}`);
  }
  console.log(`Hermes exported ${outputBytes.length} bytes, and pdf.js read every value back.`);
}

if (HAS_HERMES_BINARIES) {
  verifyEngine();
} else {
  console.warn(`not run: there is no Hermes VM for ${process.platform} on ${process.arch}`);
}
