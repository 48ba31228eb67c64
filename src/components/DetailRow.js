import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';

/** A label with its value at the right, read as one item by screen readers. */
export function DetailRow({
  label,
  value,
  labelColor = 'textMuted',
  valueColor = 'text',
  style,
  ...textProps
}) {
  return (
    <View accessible style={[styles.row, style]}>
      <Text color={labelColor} style={styles.label} {...textProps}>
        {label}
      </Text>
      <Text
        variant="bodyStrong"
        color={valueColor}
        align="right"
        style={styles.value}
        {...textProps}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  value: { maxWidth: '65%' },
});
