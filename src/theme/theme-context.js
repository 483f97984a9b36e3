import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

export const ThemeContext = createContext(null);

/** Returns `{ colorScheme, colors }`. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the styles that buildStyles(colors) defines for the current theme. */
export function createThemedStyles(buildStyles) {
  const stylesByTheme = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme.colors)));
    }
    return stylesByTheme.get(theme);
  };
}
