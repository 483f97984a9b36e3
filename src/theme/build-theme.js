import { BASE_COLORS, FIXED_COLORS } from './palettes';

export function buildTheme({ colorScheme }) {
  return { colorScheme, colors: { ...FIXED_COLORS, ...BASE_COLORS[colorScheme] } };
}
