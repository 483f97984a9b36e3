// Page space is the source page as it first displays: points from the top left, after CropBox and
// /Rotate. Fields and placements are stored in it. Display space adds the user's page rotation.
import { composeMatrices, createRotation, createTranslation } from './matrix';

/** Returns the size in display space. rotation is 0, 90, 180 or 270 degrees clockwise. */
export function getDisplaySize({ width, height, rotation }) {
  'worklet';
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

export function getPageToDisplayMatrix({ width, height, rotation }) {
  'worklet';
  const matricesByRotation = {
    0: [1, 0, 0, 1, 0, 0],
    90: [0, 1, -1, 0, height, 0],
    180: [-1, 0, 0, -1, width, height],
    270: [0, -1, 1, 0, 0, width],
  };
  return matricesByRotation[rotation];
}

/**
 * Maps a box's own space (points from its top left) to page space. x, y, width and height describe
 * the box before it turns rotationDeg clockwise about its center.
 */
export function getBoxToPageMatrix({ x, y, width, height, rotationDeg = 0 }) {
  'worklet';
  return composeMatrices(
    createTranslation(-width / 2, -height / 2),
    createRotation(rotationDeg),
    createTranslation(x + width / 2, y + height / 2),
  );
}
