import { removeDarkStrokes } from './morphology';
import { findPaperQuad } from './paper-quad';
import { scaleQuad } from './quad';
import {
  blurImage,
  getImageSize,
  limitPixelSize,
  readRgbaPixels,
  resizeImage,
} from './skia-images';
import { runInSkiaScope } from './skia-scope';

const ANALYSIS_LENGTH_PIXELS = 320;
const STROKE_RADIUS_PIXELS = 3;
const BLUR_SIGMA_PIXELS = 1;

/** The darkest channel separates white paper from a desk that is as bright but has a color. */
function readDarkestChannel(image) {
  const rgba = readRgbaPixels(image);
  const pixels = new Uint8Array(rgba.length / 4);
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = Math.min(rgba[4 * index], rgba[4 * index + 1], rgba[4 * index + 2]);
  }
  return pixels;
}

/** Returns the quad of the sheet of paper in a Skia image, or null. */
export function detectPaper(image) {
  const size = limitPixelSize(getImageSize(image), ANALYSIS_LENGTH_PIXELS);
  const pixels = runInSkiaScope(track => {
    const smallImage = track(resizeImage(image, size));
    const blankImage = track(removeDarkStrokes(smallImage, STROKE_RADIUS_PIXELS));
    return readDarkestChannel(track(blurImage(blankImage, BLUR_SIGMA_PIXELS)));
  });
  const quad = findPaperQuad({ ...size, pixels });
  return quad && scaleQuad(quad, size, getImageSize(image));
}
