import chunk from 'lodash/chunk';
import sortBy from 'lodash/sortBy';
import { extendColors, removeDarkStrokes } from './morphology';
import { renderShader, PAPER_MASK_SHADER } from './shaders';
import { getImageSize, limitPixelSize, readRgbaPixels, resizeImage } from './skia-images';
import { runInSkiaScope } from './skia-scope';

const COLOR_SAMPLE_LENGTH_PIXELS = 24;
const PAPER_PERCENTILE = 0.85;
const STROKE_RADIUS_PIXELS = 6;
const FILL_DISTANCES_PIXELS = [12, 28];

/** Returns `[red, green, blue]` of well-lit paper, each above 0 and at most 1. */
function estimatePaperColor(image) {
  const size = limitPixelSize(getImageSize(image), COLOR_SAMPLE_LENGTH_PIXELS);
  const rgba = runInSkiaScope(track => readRgbaPixels(track(resizeImage(image, size))));
  const colors = sortBy(
    chunk(rgba, 4).map(pixel => pixel.slice(0, 3)),
    color => Math.min(...color),
  );
  return colors[Math.floor(colors.length * PAPER_PERCENTILE)].map(level => (level + 1) / 256);
}

/** Returns a small image of the sheet as it would look with nothing printed on it. */
function renderLightMap(image, size) {
  return runInSkiaScope(track => {
    const smallImage = track(resizeImage(image, size));
    const blankImage = track(removeDarkStrokes(smallImage, STROKE_RADIUS_PIXELS));
    const paperColor = estimatePaperColor(blankImage);
    // Logos and banners leave holes in the mask, which the paper around them fills.
    const paperMask = track(renderShader(PAPER_MASK_SHADER, [blankImage], paperColor));
    return extendColors(paperMask, { distances: FILL_DISTANCES_PIXELS, fallbackColor: paperColor });
  });
}

/**
 * Returns image as shaderSource (shaders.js) draws it under even, white light. A longer
 * lightMapLength follows sharper shadows; a shorter one keeps wider areas of gray ink.
 */
export function correctLighting(image, { shaderSource, lightMapLength }) {
  const size = getImageSize(image);
  const lightMapSize = limitPixelSize(size, lightMapLength);
  const lightMapScale = [lightMapSize.width / size.width, lightMapSize.height / size.height];
  return runInSkiaScope(track =>
    renderShader(shaderSource, [image, track(renderLightMap(image, lightMapSize))], lightMapScale),
  );
}
