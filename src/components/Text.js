import { Text as NativeText } from 'react-native';

import { typography, useTheme } from '../theme';

const MAX_FONT_SCALE = 2;

/**
 * @param {object} props
 * @param {keyof typeof typography} [props.variant]
 * @param {string} [props.color] The name of a theme colour.
 * @param {'left' | 'center' | 'right'} [props.align]
 */
export function Text({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
