import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { darkColors, lightColors } from './colors';

const themes = {
  light: { isDark: false, colors: lightColors },
  dark: { isDark: true, colors: darkColors },
};

const ThemeContext = createContext(themes.light);

/** @param {{preference: 'system' | 'light' | 'dark', children: import('react').ReactNode}} props */
export function ThemeProvider({ preference, children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}
