// A photo is `{ id, directory, displaySize, detectedQuad, quad, rotation, filter }`. Its directory
// holds the picked file and a smaller, upright copy for the screen, to whose pixels the quads refer.
import { ImageFormat } from '@shopify/react-native-skia';
import { createId } from '../model/create-id';
import { detectPaper } from './detect-paper';
import { estimateAspectRatio } from './perspective';
import { createRectQuad, rotateQuad, scaleQuad } from './quad';
import {
  decodeImage,
  flattenOnWhite,
  getImageSize,
  limitPixelSize,
  resizeImage,
} from './skia-images';
import { runInSkiaScope } from './skia-scope';

const DISPLAY_LENGTH_PIXELS = 1280;
const DISPLAY_JPEG_QUALITY = 88;

export const getOriginalPath = photo => `${photo.directory}/original`;
export const getDisplayPath = photo => `${photo.directory}/display.jpg`;

/** Returns process(image, track) for the image in a file. track is as in runInSkiaScope. */
export async function processImageFile(fileSystem, path, process) {
  const base64 = await fileSystem.readBase64(path);
  return runInSkiaScope(track => process(track(decodeImage(base64)), track));
}

/** Returns a base64 JPEG for the screen. */
export function encodeDisplayJpeg(image) {
  return image.encodeToBase64(ImageFormat.JPEG, DISPLAY_JPEG_QUALITY);
}

/** Returns the width / height of the photo after its crop and rotation. */
export function getCropAspectRatio({ quad, rotation, displaySize }) {
  return estimateAspectRatio(rotateQuad(quad, rotation), displaySize);
}

/** Returns the quad that crops and rotates image, which is the photo at any resolution. */
export function getCropQuad({ quad, rotation, displaySize }, image) {
  return scaleQuad(rotateQuad(quad, rotation), displaySize, getImageSize(image));
}

/**
 * Copies the picked file at path into parentDirectory and returns it as a photo, cropped to the paper
 * in it unless isCropped. Throws 'photo-unreadable'.
 */
export async function importPhoto(fileSystem, { path, parentDirectory, isCropped = false }) {
  const { displayBase64, displaySize, detectedQuad } = await processImageFile(
    fileSystem,
    path,
    (image, track) => {
      const size = limitPixelSize(getImageSize(image), DISPLAY_LENGTH_PIXELS);
      const displayImage = track(flattenOnWhite(track(resizeImage(image, size))));
      return {
        displayBase64: encodeDisplayJpeg(displayImage),
        displaySize: size,
        detectedQuad: isCropped ? null : detectPaper(displayImage),
      };
    },
  );
  const id = createId();
  const photo = {
    id,
    directory: `${parentDirectory}/${id}`,
    displaySize,
    detectedQuad,
    quad: detectedQuad ?? createRectQuad(displaySize),
    rotation: 0,
    // Without a sheet of paper in it, the photo can be a card or a picture, which Clean would bleach.
    filter: detectedQuad ? 'clean' : 'original',
  };
  await fileSystem.makeDirectory(photo.directory);
  await fileSystem.writeBase64(getDisplayPath(photo), displayBase64);
  await fileSystem.copyFile(path, getOriginalPath(photo));
  return photo;
}
