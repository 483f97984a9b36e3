// Strokes are stored in pad space, whose origin is the pad's center, so they outlive any layout.
import clamp from 'lodash/clamp';
import max from 'lodash/max';
import { composeMatrices, createRotation, createTranslation } from '../../page-layout/matrix';

/** Touches are kept this far inside the view, in points, so that no ink is cut off. */
export const PAD_MARGIN = 8;

const MIN_HALF_WIDTH = 160;
const MIN_HALF_HEIGHT = 75;
const RULE_Y = 42;
const RULE_INSET = 14;
const SCALE_RANGE = [0.1, 2.2];

/**
 * Returns the matrix from pad space to a view of size, which shows every stroke, and the ends of the
 * signature rule in pad space. isRotated turns the pad a quarter turn clockwise.
 */
export function computePadLayout({ size, strokes, isRotated }) {
  const halfWidth = (isRotated ? size.height : size.width) / 2 - PAD_MARGIN;
  const halfHeight = (isRotated ? size.width : size.height) / 2 - PAD_MARGIN;
  const samples = strokes.flat();
  const extentX = max([MIN_HALF_WIDTH, ...samples.map(sample => Math.abs(sample.x))]);
  const extentY = max([MIN_HALF_HEIGHT, ...samples.map(sample => Math.abs(sample.y))]);
  const scale = clamp(Math.min(halfWidth / extentX, halfHeight / extentY), ...SCALE_RANGE);
  const ruleEndX = (halfWidth - RULE_INSET) / scale;
  return {
    padToView: composeMatrices(
      [scale, 0, 0, scale, 0, 0],
      createRotation(isRotated ? 90 : 0),
      createTranslation(size.width / 2, size.height / 2),
    ),
    ruleStart: { x: -ruleEndX, y: RULE_Y },
    ruleEnd: { x: ruleEndX, y: RULE_Y },
  };
}
