import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, sizes, spacing } from '../../../theme';
import { formatDate, formatDateAndTimeRange, formatTime } from '../../../utils/datetime';
import { formatPrice } from '../../../utils/money';

/** The next free hours of `venue`. The first one on each date after `baseDate` names its weekday. */
export function FreeHourChips({ venue, baseDate, onSelect }) {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const { name, nextFreeHours } = venue;

  return (
    <View style={styles.row}>
      {nextFreeHours.map((hours, index) => {
        const isNewDate = hours.date !== (nextFreeHours[index - 1]?.date ?? baseDate);
        const range = formatDateAndTimeRange(hours.start, hours.end);
        return (
          <Touchable
            key={hours.start}
            aria-label={t('card.freeHours', { name, range, price: formatPrice(hours.totalCents) })}
            onPress={() => onSelect(hours)}
            style={styles.touchTarget}
          >
            <View style={styles.chip}>
              <Text variant="captionStrong" color="accentText">
                {isNewDate ? formatDate(hours.start, 'ddd HH:mm') : formatTime(hours.start)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginBottom: -6 },
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minWidth: 54,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: 10,
    backgroundColor: colors.accentSoft,
  },
}));
