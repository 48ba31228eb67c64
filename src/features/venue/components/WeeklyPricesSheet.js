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
import { formatPrice } from '../../../utils/money';
import { formatWeekdays } from '../courtTexts';
import { groupWeekdays } from '../weeklyPrices';

function WeekdayGroup({ weekdays, bands }) {
  const { t } = useTranslation('venue');
  return (
    <View style={styles.group}>
      <Text role="heading" variant="bodyStrong">
        {formatWeekdays(weekdays)}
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
