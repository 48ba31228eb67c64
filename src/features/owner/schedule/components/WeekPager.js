import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../../components/IconButton';
import { Text } from '../../../../components/Text';
import { spacing } from '../../../../theme';
import { addDays, formatDate } from '../../../../utils/datetime';

export const DAYS_PER_WEEK = 7;

/** Names the week from `firstDate`. `onShift` receives the number of days to move by. */
export function WeekPager({ firstDate, onShift }) {
  const { t } = useTranslation('ownerSchedule');
  const bounds = [firstDate, addDays(firstDate, DAYS_PER_WEEK - 1)];
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label={t('week.previous')}
        onPress={() => onShift(-DAYS_PER_WEEK)}
      />
      <Text role="heading" variant="subheading" align="center" style={styles.title}>
        {bounds.map(date => formatDate(date, 'D MMM')).join(' – ')}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('week.next')}
        onPress={() => onShift(DAYS_PER_WEEK)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
  title: { flex: 1 },
});
