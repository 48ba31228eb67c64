import { View } from 'react-native';

import { createStyles, radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One choice of a radio group, as a card with any content. */
export function OptionCard({ isSelected, style, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selected, style]}
      {...touchableProps}
    />
  );
}

/** An `OptionCard` laid out as a row: icon, title, subtitle and radio mark. */
export function OptionRow({ icon, title, subtitle, ...cardProps }) {
  const styles = useStyles();
  return (
    <OptionCard style={styles.row} {...cardProps}>
      {icon && <Icon name={icon} size={24} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <RadioMark isSelected={cardProps.isSelected} />
    </OptionCard>
  );
}

export function RadioMark({ isSelected }) {
  return isSelected ? (
    <Icon name="check-circle" />
  ) : (
    <Icon name="radiobox-blank" color="textMuted" />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
