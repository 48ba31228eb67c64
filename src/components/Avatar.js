import { StyleSheet, View } from 'react-native';

import { radii, tones, useTheme } from '../theme';
import { Text } from './Text';

const SIZES = {
  small: { diameter: 32, variant: 'label' },
  medium: { diameter: 44, variant: 'bodyStrong' },
  large: { diameter: 64, variant: 'headline' },
};

/** Returns the first letters of the first and last words of `name`. */
function getInitials(name) {
  const letters = name.split(' ').map(([firstLetter]) => firstLetter);
  return [letters[0], ...letters.slice(1).slice(-1)].join('').toUpperCase();
}

/** @param {{name: string, size?: keyof typeof SIZES, tone?: keyof typeof tones}} props */
export function Avatar({ name, size = 'medium', tone = 'accentSoft' }) {
  const { colors } = useTheme();
  const { diameter, variant } = SIZES[size];
  const { foreground, background } = tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor: colors[background] },
      ]}
    >
      <Text variant={variant} color={foreground} maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
