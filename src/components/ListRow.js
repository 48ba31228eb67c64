import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row that is a button when it has `onPress`. `leading` and `trailing` take elements. */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  color = 'text',
  ...viewProps
}) {
  const Container = viewProps.onPress ? Touchable : View;
  const chevron = viewProps.onPress && <Icon name="chevron-right" color="textMuted" />;

  return (
    <Container style={styles.row} {...viewProps}>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="caption" color="textMuted" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ?? chevron}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  value: { maxWidth: '40%' },
});
