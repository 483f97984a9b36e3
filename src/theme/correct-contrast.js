import { colord, extend } from 'colord';
import accessibilityPlugin from 'colord/plugins/a11y';

extend([accessibilityPlugin]);

export const MIN_TEXT_CONTRAST = 4.5;
const LIGHTNESS_STEP = 0.01;

export function computeContrast(firstColor, secondColor) {
  return colord(firstColor).contrast(secondColor);
}

/**
 * Returns the color of the same hue, nearest to color, that is readable on all of backgrounds.
 * These must be all light or all dark.
 */
export function correctContrast(color, backgrounds) {
  const direction = colord(backgrounds[0]).isDark() ? 1 : -1;
  for (let amount = 0; amount <= 1; amount += LIGHTNESS_STEP) {
    const candidate = colord(color)
      .lighten(direction * amount)
      .toHex();
    if (
      backgrounds.every(background => computeContrast(candidate, background) >= MIN_TEXT_CONTRAST)
    ) {
      return candidate;
    }
  }
  throw new RangeError(`no lightness of color ${color} is readable on backgrounds ${backgrounds}`);
}
