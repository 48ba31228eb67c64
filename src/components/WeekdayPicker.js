import { useState } from 'react';
import { View } from 'react-native';

import { createStyles, radii, sizes, spacing } from '../theme';
import { formatWeekday } from '../utils/datetime';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The weekdays in display order, Monday first. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

const SINGLE_ROW_MIN_WIDTH = WEEKDAYS.length * sizes.touchTarget;
const TILE_MARGIN = spacing.xs / 2;

/**
 * A row of weekday tiles. `value` is one weekday (0 is Sunday), or an array with `isMultiple`.
 *
 * @param {object} props
 * @param {string} props.label The accessible name of the group.
 * @param {number[]} [props.disabledWeekdays]
 */
export function WeekdayPicker({ label, value, onChange, isMultiple = false, disabledWeekdays }) {
  const styles = useStyles();
  const [isWrapping, setIsWrapping] = useState(false);
  const isSelected = weekday => (isMultiple ? value.includes(weekday) : value === weekday);
  const toggleWeekday = weekday =>
    WEEKDAYS.filter(other => (other === weekday ? !isSelected(other) : isSelected(other)));

  return (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      onLayout={event => setIsWrapping(event.nativeEvent.layout.width < SINGLE_ROW_MIN_WIDTH)}
      style={styles.row}
    >
      {WEEKDAYS.map(weekday => {
        const isDisabled = disabledWeekdays?.includes(weekday);
        const idleColor = isDisabled ? 'textMuted' : 'text';
        return (
          <Touchable
            key={weekday}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-label={formatWeekday(weekday, 'dddd')}
            aria-checked={isSelected(weekday)}
            isDisabled={isDisabled}
            onPress={() => onChange(isMultiple ? toggleWeekday(weekday) : weekday)}
            style={[styles.touchTarget, isWrapping ? styles.quarter : styles.seventh]}
          >
            <View
              style={[
                styles.tile,
                isDisabled && styles.disabled,
                isSelected(weekday) && styles.selected,
              ]}
            >
              <Text
                variant="captionStrong"
                color={isSelected(weekday) ? 'onAccent' : idleColor}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {formatWeekday(weekday)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_MARGIN },
  touchTarget: { padding: TILE_MARGIN },
  seventh: { flex: 1 },
  quarter: { width: '25%' },
  tile: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  disabled: { borderColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
