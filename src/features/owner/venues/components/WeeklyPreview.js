import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePreviewPricesQuery } from '../../../../api';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { ErrorNotice } from '../../../../components/Notice';
import { CardSkeletons } from '../../../../components/Skeleton';
import { Text } from '../../../../components/Text';
import { WEEKDAYS } from '../../../../components/WeekdayPicker';
import { useDebouncedValue } from '../../../../hooks/useDebouncedValue';
import { spacing } from '../../../../theme';
import { formatWeekday } from '../../../../utils/datetime';
import { pricesSchema, toCourtInput } from '../courtForm';
import { formatBands, WeeklyPriceGrid } from './WeeklyPriceGrid';

function PreviewContent({ pricePreviewInput }) {
  const { t } = useTranslation('ownerVenues');
  const [areAmountsShown, setAreAmountsShown] = useState(false);
  // `data` keeps the previous week on screen while an edit is priced.
  const { data: days, error, isFetching, refetch } = usePreviewPricesQuery({ pricePreviewInput });

  if (error?.code === 'offline') {
    return <Text color="textMuted">{t('prices.previewOffline')}</Text>;
  }
  if (error) {
    return (
      <>
        <ErrorNotice error={error} />
        {!error.field && (
          <Button
            variant="link"
            label={t('common:actions.retry')}
            isBusy={isFetching}
            onPress={refetch}
          />
        )}
      </>
    );
  }
  if (!days) {
    return <CardSkeletons heights={[170]} />;
  }
  if (days.every(day => day.hours.length === 0)) {
    return <Text color="textMuted">{t('errors:opening_hours_empty')}</Text>;
  }
  return (
    <>
      <WeeklyPriceGrid days={days} />
      {areAmountsShown &&
        WEEKDAYS.map(weekday => (
          <View key={weekday} accessible>
            <Text variant="bodyStrong">{formatWeekday(weekday, 'dddd')}</Text>
            <Text variant="caption" color="textMuted">
              {formatBands(days[weekday].bands)}
            </Text>
          </View>
        ))}
      <Button
        variant="link"
        label={t(areAmountsShown ? 'prices.hideAmounts' : 'prices.showAmounts')}
        onPress={() => setAreAmountsShown(!areAmountsShown)}
        style={styles.toggle}
      />
    </>
  );
}

/** Shows how the server would price the week from the form's unsaved hours and rules. */
export function WeeklyPreview({ control }) {
  const { t } = useTranslation('ownerVenues');
  const [openingHours, basePriceCents, priceRules] = useDebouncedValue(
    useWatch({ control, name: ['openingHours', 'basePriceCents', 'priceRules'] }),
  );
  const values = { openingHours, basePriceCents, priceRules };

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="bodyStrong">
        {t('prices.preview')}
      </Text>
      {pricesSchema.isValidSync(values) ? (
        <PreviewContent pricePreviewInput={toCourtInput(pricesSchema.cast(values))} />
      ) : (
        <Text color="textMuted">{t('prices.previewIncomplete')}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  toggle: { marginBottom: -spacing.md },
});
