// A stamp's design is `{ photo, removesBackground }`, where photo is as in photo-files.js.
import { ImageFormat } from '@shopify/react-native-skia';
import { deflate } from 'pako';
import { getDistance } from '../page-layout/distance';
import { writeFileBytes } from '../services/file-bytes';
import { correctLighting } from './lighting';
import { extendColors } from './morphology';
import { getCropAspectRatio, getCropQuad, getOriginalPath, processImageFile } from './photo-files';
import { OPAQUE_COLOR_SHADER, renderShader, TRANSPARENT_PAPER_SHADER } from './shaders';
import {
  cropImage,
  fitPixelSize,
  flattenOnWhite,
  getImageSize,
  limitPixelSize,
  readRgbaPixels,
  resizeImage,
} from './skia-images';

const MAX_LENGTH_PIXELS = 720;
const LIGHT_MAP_LENGTH_PIXELS = 64;
const COLOR_BLEED_DISTANCES_PIXELS = [3, 6];
const JPEG_QUALITY = 88;

/** Returns the stamp's image, which track's scope disposes. */
function renderStamp(image, { photo, removesBackground }, track) {
  const quad = getCropQuad(photo, image);
  const quadLength = Math.max(getDistance(quad[0], quad[1]), getDistance(quad[1], quad[2]));
  // A perspective crop skips pixels when it reduces much, so resizeImage does the last halving.
  const length = Math.min(quadLength, 2 * MAX_LENGTH_PIXELS);
  const cropSize = fitPixelSize(
    { width: getCropAspectRatio(photo), height: 1 },
    { width: length, height: length },
  );
  const croppedImage = track(cropImage(image, quad, cropSize));
  const stampImage = track(resizeImage(croppedImage, limitPixelSize(cropSize, MAX_LENGTH_PIXELS)));
  if (!removesBackground) {
    return stampImage;
  }
  return track(
    correctLighting(track(flattenOnWhite(stampImage)), {
      shaderSource: TRANSPARENT_PAPER_SHADER,
      lightMapLength: LIGHT_MAP_LENGTH_PIXELS,
    }),
  );
}

/** Returns image's colors without alpha. Transparent black would bleed into the edges of a JPEG. */
function renderColorLayer(image, track) {
  const background = track(
    extendColors(image, { distances: COLOR_BLEED_DISTANCES_PIXELS, fallbackColor: [1, 1, 1] }),
  );
  return track(renderShader(OPAQUE_COLOR_SHADER, [image, background], []));
}

function readAlphaChannel(image) {
  const rgba = readRgbaPixels(image);
  const alpha = new Uint8Array(rgba.length / 4);
  for (let index = 0; index < alpha.length; index++) {
    alpha[index] = rgba[4 * index + 3];
  }
  return alpha;
}

/** Returns `{ uri, size }`. The URI holds the data, so a preview writes no file. */
export function renderStampPreview(fileSystem, design) {
  return processImageFile(fileSystem, getOriginalPath(design.photo), (image, track) => {
    const stampImage = renderStamp(image, design, track);
    return {
      uri: `data:image/png;base64,${stampImage.encodeToBase64(ImageFormat.PNG)}`,
      size: getImageSize(stampImage),
    };
  });
}

/**
 * Writes preview.png for the screen, and color.jpg and alpha.zlib (unless the stamp is opaque),
 * which a PDF embeds as they are. Returns the size in pixels.
 */
export async function writeStampImage(fileSystem, design, directory) {
  const { size, pngBase64, jpegBase64, alpha } = await processImageFile(
    fileSystem,
    getOriginalPath(design.photo),
    (image, track) => {
      const stampImage = renderStamp(image, design, track);
      const colorImage = renderColorLayer(stampImage, track);
      return {
        size: getImageSize(stampImage),
        pngBase64: stampImage.encodeToBase64(ImageFormat.PNG),
        jpegBase64: colorImage.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY),
        alpha: readAlphaChannel(stampImage),
      };
    },
  );
  await fileSystem.makeDirectory(directory);
  await fileSystem.writeBase64(`${directory}/preview.png`, pngBase64);
  await fileSystem.writeBase64(`${directory}/color.jpg`, jpegBase64);
  if (alpha.some(level => level < 255)) {
    await writeFileBytes(fileSystem, `${directory}/alpha.zlib`, deflate(alpha, { level: 1 }));
  }
  return size;
}

/** Resolves with the size in pixels of the stamp that writeStampImage wrote to directory. */
export function readStampSize(fileSystem, directory) {
  return processImageFile(fileSystem, `${directory}/color.jpg`, getImageSize);
}
