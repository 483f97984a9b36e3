// The entry point that scripts/run-engine-on-hermes.js bundles. The VM has no file access: the input
// arrives in a global, and the output leaves as base64 on stdout.
/* global print */
import nth from 'lodash/nth';
import { arrayAsString, decodeFromBase64, encodeToBase64, typedArrayFor } from 'pdf-lib';
import { createDraft } from '../../src/model/draft';
import { setFieldValues } from '../../src/model/field-values';
import { exportPdf } from '../../src/pdf/export-pdf';
import { openPdf } from '../../src/pdf/open-pdf';

const SOURCE_ID = 'source';

// The phone's Hermes has these built in.
globalThis.atob = base64 => arrayAsString(decodeFromBase64(base64));
globalThis.btoa = text => encodeToBase64(typedArrayFor(text));
// eslint-disable-next-line no-extend-native
Object.defineProperty(Array.prototype, 'at', {
  value(index) {
    return nth(this, index);
  },
});

async function fillForm({ formBase64, assets, fieldValues }) {
  const formBytes = decodeFromBase64(formBase64);
  const printChunk = async (path, base64) => print(base64);
  const fileSystem = {
    getFileSize: async () => formBytes.length,
    readBase64: async (path, { position, length }) =>
      encodeToBase64(formBytes.subarray(position, position + length)),
    writeBase64: printChunk,
    appendBase64: printChunk,
    hasPath: async () => false,
    moveFile: async () => {},
    removePath: async () => {},
  };
  const assetReader = { readAssetBase64: async assetPath => assets[assetPath] };

  const pdf = await openPdf(fileSystem, 'form.pdf');
  const draft = createDraft({ sourceId: SOURCE_ID, pageSizes: pdf.pageSizes });
  await exportPdf(
    { fileSystem, assetReader },
    {
      draft: setFieldValues(draft, SOURCE_ID, fieldValues),
      pdfsBySourceId: { [SOURCE_ID]: pdf },
      mode: 'flat',
      outputPath: 'stdout',
    },
  );
}

// The VM exits with an error status only for an exception that is thrown outside a promise.
fillForm(globalThis.engineInput).catch(error =>
  setTimeout(() => {
    throw error.cause ?? error;
  }),
);
