import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, radii, sizes, spacing } from '../../../theme';
import { formatTime, parseVenueTime } from '../../../utils/datetime';
import { MAX_PLAN_HOUR_COUNT } from '../../../utils/plans';

/**
 * Opens the monthly plan setup with the court, weekday and hours that are chosen in the grid.
 *
 * @param {{venue: object, grid: import('../useSlotGrid').SlotGrid}} props
 */
export function PlanBanner({ venue, grid }) {
  const navigation = useNavigation();
  // Reading the grid on press keeps the banner from rendering on every slot tap.
  const gridRef = useRef(grid);
  useEffect(() => {
    gridRef.current = grid;
  });
  const openSetup = useCallback(
    () => navigation.navigate('PlanSetup', { venueId: venue.id, ...getSelection(gridRef.current) }),
    [navigation, venue.id],
  );

  return venue.allowsMonthly && !grid.restriction && <BannerButton onPress={openSetup} />;
}

function getSelection({ court, date, selection: { selectedSlots } }) {
  return {
    courtId: court.id,
    weekday: parseVenueTime(date).day(),
    ...(selectedSlots.length > 0 && {
      startTime: formatTime(selectedSlots[0].start),
      hourCount: Math.min(selectedSlots.length, MAX_PLAN_HOUR_COUNT),
    }),
  };
}

const BannerButton = memo(function BannerButtonView({ onPress }) {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.banner}>
      <Icon name="repeat" size={20} color="plan" />
      <Text variant="caption" color="plan" style={styles.message}>
        <Text variant="captionStrong" color="plan">
          {t('banner.title')}
        </Text>{' '}
        {t('banner.message')}
      </Text>
      <Icon name="chevron-right" size={20} color="plan" />
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.planSoft,
  },
  message: { flex: 1 },
}));
