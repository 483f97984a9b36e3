import path from 'node:path';

const ASSET_DIRECTORY = path.join(__dirname, '../assets');

export function createNodeAssetReader(fileSystem) {
  return {
    readAssetBase64: assetPath => fileSystem.readBase64(path.join(ASSET_DIRECTORY, assetPath)),
    copyAsset: (assetPath, destinationPath) =>
      fileSystem.copyFile(path.join(ASSET_DIRECTORY, assetPath), destinationPath),
  };
}
