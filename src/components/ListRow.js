import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// With larger text, a value beside the title would break the title's words.
const MAX_INLINE_VALUE_FONT_SCALE = 1.3;

/** A row that is a button when it has `onPress`. `leading` and `trailing` take elements. */
export function ListRow({
  title,
  subtitle,
  value,
  valueProps,
  icon,
  leading,
  trailing,
  color = 'text',
  ...viewProps
}) {
  const Container = viewProps.onPress ? Touchable : View;
  const chevron = viewProps.onPress && <Icon name="chevron-right" color="textMuted" />;
  const isValueInline = useWindowDimensions().fontScale <= MAX_INLINE_VALUE_FONT_SCALE;
  const valueText = value ? (
    <Text
      variant="caption"
      color="textMuted"
      style={isValueInline && styles.inlineValue}
      {...valueProps}
    >
      {value}
    </Text>
  ) : null;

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
        {!isValueInline && valueText}
      </View>
      {isValueInline && valueText}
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
  inlineValue: { maxWidth: '40%', textAlign: 'right' },
});
