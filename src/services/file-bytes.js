import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

/** Reads a whole file into memory. PDFs can be too large for this; the engine reads ranges. */
export async function readFileBytes(fileSystem, path) {
  return fromBase64(await fileSystem.readBase64(path));
}

export function writeFileBytes(fileSystem, path, bytes) {
  return fileSystem.writeBase64(path, toBase64(bytes));
}

export async function readAssetBytes(assetReader, assetPath) {
  return fromBase64(await assetReader.readAssetBase64(assetPath));
}
