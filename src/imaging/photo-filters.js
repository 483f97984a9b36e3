import { correctLighting } from './lighting';
import { BLACK_AND_WHITE_SHADER, CLEAN_SHADER } from './shaders';
import { flattenOnWhite } from './skia-images';

const LIGHT_MAP_LENGTH_PIXELS = 400;

const createLightingFilter = shaderSource => image =>
  correctLighting(image, { shaderSource, lightMapLength: LIGHT_MAP_LENGTH_PIXELS });

/** Each filter maps a cropped image to a new, opaque one. */
export const PHOTO_FILTERS = {
  original: flattenOnWhite,
  clean: createLightingFilter(CLEAN_SHADER),
  blackAndWhite: createLightingFilter(BLACK_AND_WHITE_SHADER),
};
