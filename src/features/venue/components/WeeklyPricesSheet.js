import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useListWeeklyPricesQuery } from '../../../api';
import { Button } from '../../../components/Button';
import { DetailRow } from '../../../components/DetailRow';
import { ListGroup } from '../../../components/ListGroup';
import { QueryView } from '../../../components/QueryView';
import { Sheet } from '../../../components/Sheet';
import { CardSkeletons } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { formatWeekday } from '../../../utils/datetime';
import { formatPrice } from '../../../utils/money';
import { groupWeekdays } from '../weeklyPrices';

function formatWeekdays(weekdays, t) {
  if (weekdays.length === 1) {
    return formatWeekday(weekdays[0], 'dddd');
  }
  if (weekdays.length === 7) {
    return t('prices.everyDay');
  }
  return t(weekdays.length === 2 ? 'prices.weekdayPair' : 'prices.weekdayRange', {
    first: formatWeekday(weekdays[0]),
    last: formatWeekday(weekdays.at(-1)),
  });
}

function WeekdayGroup({ weekdays, bands }) {
  const { t } = useTranslation('venue');
  return (
    <View style={styles.group}>
      <Text role="heading" variant="bodyStrong">
        {formatWeekdays(weekdays, t)}
      </Text>
      {bands.length === 0 && <Text color="textMuted">{t('prices.closed')}</Text>}
      {bands.map(({ from, to, priceCents }) => (
        <DetailRow key={from} label={`${from} – ${to}`} value={formatPrice(priceCents)} />
      ))}
    </View>
  );
}

export function WeeklyPricesSheet({ court, onClose }) {
  const { t } = useTranslation('venue');
  const pricesQuery = useListWeeklyPricesQuery({ id: court.id });
  return (
    <Sheet title={t('prices.title')} message={court.name} onClose={onClose}>
      <QueryView query={pricesQuery} skeleton={<CardSkeletons heights={[200]} />}>
        {weeklyPrices => (
          <ListGroup>
            {groupWeekdays(weeklyPrices).map(group => (
              <WeekdayGroup key={group.weekdays[0]} {...group} />
            ))}
          </ListGroup>
        )}
      </QueryView>
      <Button variant="secondary" label={t('common:actions.close')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs, paddingVertical: spacing.md },
});
