export { tones } from './colors';
export { createStyles } from './createStyles';
export { getBottomPadding, getKeyboardOffset } from './safeArea';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { durations, fonts, radii, shadows, sizes, spacing, typography } from './tokens';
