import path from 'node:path';
import { buildSampleTaxForm, findFormByAssetPath } from '../dev/samples/tax-forms';

const ASSET_DIRECTORY = path.join(__dirname, '../assets');

/** Tax forms are always the samples, so that a test's result does not depend on the official PDFs. */
export function createNodeAssetReader(fileSystem) {
  async function readAssetBase64(assetPath) {
    const form = findFormByAssetPath(assetPath);
    return form
      ? Buffer.from(await buildSampleTaxForm(form)).toString('base64')
      : fileSystem.readBase64(path.join(ASSET_DIRECTORY, assetPath));
  }

  return {
    readAssetBase64,
    copyAsset: async (assetPath, destinationPath) =>
      fileSystem.writeBase64(destinationPath, await readAssetBase64(assetPath)),
  };
}
