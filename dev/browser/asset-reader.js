import { toBase64 } from '@exodus/bytes/base64.js';
import { AppError } from '../../src/services/app-error';

export function createBrowserAssetReader(fileSystem) {
  async function readAssetBase64(assetPath) {
    const response = await fetch(`/${assetPath}`);
    if (!response.ok) {
      throw new AppError('file-not-found', `asset '${assetPath}' is not bundled`);
    }
    return toBase64(new Uint8Array(await response.arrayBuffer()));
  }

  return {
    readAssetBase64,
    copyAsset: async (assetPath, destinationPath) =>
      fileSystem.writeBase64(destinationPath, await readAssetBase64(assetPath)),
  };
}
