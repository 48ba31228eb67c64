import { StyleSheet } from 'react-native';

import { useTheme } from './ThemeProvider';

/** Returns a hook that gives the styles of `buildStyles(theme)`, built once per theme. */
export function createStyles(buildStyles) {
  const stylesByTheme = new Map();

  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };
}
