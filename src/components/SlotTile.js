import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme } from '../theme';
import { formatTime } from '../utils/datetime';
import { formatPrice } from '../utils/money';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const UNAVAILABLE = { fill: 'surfaceMuted', foreground: 'textMuted', isStruck: true };

const APPEARANCES = {
  free: { fill: 'surface', border: 'border', foreground: 'text', detail: 'textMuted' },
  selected: { fill: 'accent', foreground: 'onAccent', icon: 'check' },
  ownHold: { fill: 'accentSoft', border: 'accentText', foreground: 'accentText' },
  held: {
    fill: 'warningSoft',
    border: 'warning',
    foreground: 'warning',
    icon: 'timer-sand',
    isDashed: true,
  },
  booked: UNAVAILABLE,
  blocked: UNAVAILABLE,
};

function getAppearance(appearanceName, isStale) {
  const appearance = APPEARANCES[appearanceName];
  if (!isStale) {
    return appearance;
  }
  const fill = { free: 'surface', selected: 'border' }[appearanceName] ?? 'surfaceMuted';
  return { ...appearance, fill, border: 'border', foreground: 'textMuted' };
}

/**
 * One hour with its price or its state. The slot's fields are separate props, so a refetch renders
 * only the tiles whose values changed; `onPress` must be stable for the same reason.
 *
 * @param {object} props
 * @param {'free' | 'ownHold' | 'held' | 'booked' | 'blocked'} props.state
 * @param {string} [props.stateLabel] Replaces the name of a state other than `free`.
 * @param {boolean} [props.isStale] Greys the tile and disables it.
 * @param {(slot: {start: string, end: string, priceCents: number, state: string}) => void} props.onPress
 */
export const SlotTile = memo(function SlotTileView({
  start,
  end,
  priceCents,
  state,
  stateLabel,
  isSelected = false,
  isDisabled = false,
  isStale = false,
  onPress,
}) {
  const { t } = useTranslation('slots');
  const { colors } = useTheme();
  const appearance = getAppearance(isSelected ? 'selected' : state, isStale);
  const { fill, foreground, border = fill, detail = foreground } = appearance;
  const time = formatTime(start);
  const price = formatPrice(priceCents);
  const description = state === 'free' ? price : (stateLabel ?? t(`states.${state}`));

  return (
    <Touchable
      role="checkbox"
      aria-label={`${time}, ${description}`}
      aria-checked={isSelected}
      isDisabled={isDisabled || isStale}
      onPress={() => onPress({ start, end, priceCents, state })}
      style={[
        styles.tile,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        appearance.isDashed && styles.dashed,
        isStale && styles.stale,
      ]}
    >
      <Text
        variant={appearance.isStruck ? 'body' : 'bodyStrong'}
        color={foreground}
        style={[styles.time, appearance.isStruck && styles.struck]}
      >
        {time}
      </Text>
      <View style={styles.detail}>
        {appearance.icon && <Icon name={appearance.icon} size={14} color={detail} />}
        <Text
          variant={isSelected ? 'captionStrong' : 'caption'}
          color={detail}
          align="center"
          style={styles.description}
        >
          {isSelected ? price : description}
        </Text>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: sizes.slot,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.tile,
    borderWidth: 1,
  },
  dashed: { borderStyle: 'dashed' },
  stale: { opacity: 0.7 },
  time: { fontSize: 16 },
  struck: { textDecorationLine: 'line-through' },
  detail: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 2 },
  description: { flexShrink: 1 },
});
