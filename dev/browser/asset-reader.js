import { toBase64 } from '@exodus/bytes/base64.js';
import { AppError } from '../../src/services/app-error';
import { buildSampleTaxForm, findFormByAssetPath } from '../samples/tax-forms';

// The preview's server answers this for a tax form whose official PDF it does not have.
const NO_CONTENT_STATUS = 204;

export function createBrowserAssetReader(fileSystem) {
  async function readAssetBase64(assetPath) {
    const response = await fetch(`/${assetPath}`);
    if (!response.ok) {
      throw new AppError('file-not-found', `asset '${assetPath}' is not bundled`);
    }
    if (response.status === NO_CONTENT_STATUS) {
      return toBase64(await buildSampleTaxForm(findFormByAssetPath(assetPath)));
    }
    return toBase64(new Uint8Array(await response.arrayBuffer()));
  }

  return {
    readAssetBase64,
    copyAsset: async (assetPath, destinationPath) =>
      fileSystem.writeBase64(destinationPath, await readAssetBase64(assetPath)),
  };
}
