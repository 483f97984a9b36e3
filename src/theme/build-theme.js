import { COLOR_THEMES, DEFAULT_THEME_ID } from './color-themes';
import { correctContrast } from './correct-contrast';
import { BASE_COLORS, FIXED_COLORS } from './palettes';

function applyAccent(colors, accentColor) {
  const accent = correctContrast(accentColor, [
    colors.surface,
    colors.background,
    colors.surfaceSelected,
  ]);
  return { ...colors, accent, indicator: accent, primary: accent, onPrimary: colors.surface };
}

/** colorScheme is 'light' or 'dark'. accentColor is a hex color, or null for the theme's own. */
export function buildTheme({ colorScheme, themeId = DEFAULT_THEME_ID, accentColor = null }) {
  const colors = {
    ...FIXED_COLORS,
    ...BASE_COLORS[colorScheme],
    ...COLOR_THEMES[themeId][colorScheme],
  };
  return { colorScheme, colors: accentColor ? applyAccent(colors, accentColor) : colors };
}
