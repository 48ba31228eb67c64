import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Pattern, Rect } from 'react-native-svg';

import { Icon } from '../../../../components/Icon';
import { Touchable } from '../../../../components/Touchable';
import { spacing, tones, useTheme } from '../../../../theme';
import { describeEntry, formatPeriod, getDisplayKind } from '../entryTexts';
import { GridText } from './GridText';

export const TILE_RADIUS = 10;
const HATCH_SPACING = 9;
/** An entry this long has room for a second line of its title. */
const TALL_ENTRY_DURATION_MS = 90 * 60000;

function HatchFill() {
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Pattern
          id={patternId}
          width={HATCH_SPACING}
          height={HATCH_SPACING}
          patternUnits="userSpaceOnUse"
          patternTransform="rotate(45)"
        >
          <Line x1={1} x2={1} y2={HATCH_SPACING} stroke={colors.border} strokeWidth={1.5} />
        </Pattern>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

/** An entry in the grid. `isCompact` fits it into a column of the week. */
export function EntryTile({ entry, courtName, frame, isCompact, onPress }) {
  const { colors } = useTheme();
  const { title, status, icon, tone } = describeEntry(entry);
  const { foreground, background } = tones[tone];
  const kind = getDisplayKind(entry);
  const isTall = Date.parse(entry.end) - Date.parse(entry.start) >= TALL_ENTRY_DURATION_MS;
  const surface =
    kind === 'hold'
      ? [styles.held, { borderColor: colors[foreground], backgroundColor: colors.background }]
      : { backgroundColor: colors[background] };

  return (
    <Touchable
      aria-label={[title, status, courtName, formatPeriod(entry)].join(', ')}
      onPress={onPress}
      style={[frame, styles.touchTarget]}
    >
      <View style={[styles.tile, isCompact && styles.compactTile, surface]}>
        {kind === 'block' && <HatchFill />}
        <GridText
          isStrong
          color={foreground}
          numberOfLines={isTall && !isCompact ? 2 : 1}
          ellipsizeMode={isCompact ? 'clip' : 'tail'}
        >
          {isCompact ? title.split(' ')[0] : title}
        </GridText>
        <View style={styles.status}>
          <Icon name={icon} size={isCompact ? 16 : 13} color={foreground} style={styles.icon} />
          {!isCompact && (
            <GridText color={foreground} numberOfLines={2} style={styles.statusText}>
              {status}
            </GridText>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { padding: 2 },
  tile: {
    flex: 1,
    overflow: 'hidden',
    paddingHorizontal: 7,
    paddingTop: spacing.xs,
    borderRadius: TILE_RADIUS,
  },
  compactTile: { paddingLeft: 3, paddingRight: 1, borderRadius: spacing.sm },
  held: { borderWidth: 1, borderStyle: 'dashed' },
  status: { flexDirection: 'row', gap: 3 },
  icon: { marginTop: 1 },
  statusText: { flex: 1 },
});
