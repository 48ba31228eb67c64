import { StyleSheet } from 'react-native';

import { Card } from '../../../../components/Card';
import { Text } from '../../../../components/Text';

/** One figure with its label and caption, as a button that opens its details. */
export function StatCard({ label, value, caption, valueColor, onPress }) {
  return (
    <Card aria-label={`${label}: ${value}, ${caption}`} onPress={onPress} style={styles.card}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text
        variant="headline"
        color={valueColor}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {value}
      </Text>
      <Text variant="caption" color="textMuted">
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 14 },
});
