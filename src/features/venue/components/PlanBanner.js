import { useNavigation } from '@react-navigation/native';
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
export function PlanBanner({ venue, grid: { court, date, selection, restriction } }) {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const navigation = useNavigation();

  function openSetup() {
    const { selectedSlots } = selection;
    navigation.navigate('PlanSetup', {
      venueId: venue.id,
      courtId: court.id,
      weekday: parseVenueTime(date).day(),
      ...(selectedSlots.length > 0 && {
        startTime: formatTime(selectedSlots[0].start),
        hourCount: Math.min(selectedSlots.length, MAX_PLAN_HOUR_COUNT),
      }),
    });
  }

  if (!venue.allowsMonthly || restriction) {
    return null;
  }
  return (
    <Touchable onPress={openSetup} style={styles.banner}>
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
}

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
