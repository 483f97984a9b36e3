import { scaleScene } from '../dev/samples/desk-photo';
import { importPhoto, processImageFile } from '../src/imaging/photo-files';
import { scaleQuad } from '../src/imaging/quad';
import { getImageSize, readRgbaPixels } from '../src/imaging/skia-images';
import { createId } from '../src/model/create-id';
import { getDistance } from '../src/page-layout/distance';
import { writeFileBytes } from '../src/services/file-bytes';
import { buildSamplePhoto } from './photos';

// Corner finding works on a 320-pixel copy, so a larger photo only takes longer to generate.
const SCENE_SCALE = 0.25;

/** Imports a `{ bytes }` file as if it had been picked. options are those of importPhoto. */
export async function importPhotoFile(fileSystem, { bytes }, options) {
  const path = `${fileSystem.cacheDirectory}/${createId()}`;
  await writeFileBytes(fileSystem, path, bytes);
  return importPhoto(fileSystem, { path, parentDirectory: fileSystem.cacheDirectory, ...options });
}

/** Resolves with the worst corner's error as a fraction of the photo's height, or null if no paper is found. */
export async function measureCornerError(fileSystem, scene) {
  const file = await buildSamplePhoto('form', scaleScene(scene, SCENE_SCALE));
  const { detectedQuad, displaySize } = await importPhotoFile(fileSystem, file);
  if (!detectedQuad) {
    return null;
  }
  const errors = scaleQuad(detectedQuad, displaySize, scene.size).map((corner, index) =>
    getDistance(corner, scene.quad[index]),
  );
  return Math.max(...errors) / scene.size.height;
}

/** getColor takes fractions of the width and height, and returns `[red, green, blue]`. */
export function readImage(fileSystem, path) {
  return processImageFile(fileSystem, path, image => {
    const { width, height } = getImageSize(image);
    const rgba = readRgbaPixels(image);
    function getColor(x, y) {
      const offset = 4 * (Math.floor(y * height) * width + Math.floor(x * width));
      return [...rgba.subarray(offset, offset + 3)];
    }
    return { width, height, getColor };
  });
}
