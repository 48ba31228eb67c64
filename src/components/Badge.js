import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** @param {{label: string, tone?: keyof typeof tones, icon?: string, style?: object}} props */
export function Badge({ label, tone = 'neutral', icon, style }) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="label" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
