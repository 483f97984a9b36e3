import { importPhoto } from '../src/imaging/photo-files';
import { getDistance, scaleQuad } from '../src/imaging/quad';
import { createId } from '../src/model/create-id';
import { writeFileBytes } from '../src/services/file-bytes';
import { buildSamplePhoto } from './photos';

/** Imports a `{ bytes }` file as if it had been picked. options are those of importPhoto. */
export async function importPhotoFile(fileSystem, { bytes }, options) {
  const path = `${fileSystem.cacheDirectory}/${createId()}`;
  await writeFileBytes(fileSystem, path, bytes);
  return importPhoto(fileSystem, { path, parentDirectory: fileSystem.cacheDirectory, ...options });
}

/** Resolves with the worst corner's error as a fraction of the photo's height, or null if no paper is found. */
export async function measureCornerError(fileSystem, scene) {
  const file = await buildSamplePhoto('form', scene);
  const { detectedQuad, displaySize } = await importPhotoFile(fileSystem, file);
  if (!detectedQuad) {
    return null;
  }
  const errors = scaleQuad(detectedQuad, displaySize, scene.size).map((corner, index) =>
    getDistance(corner, scene.quad[index]),
  );
  return Math.max(...errors) / scene.size.height;
}
