import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { radii, spacing } from '../../../theme';
import { formatInlineDate, formatTimeRange } from '../../../utils/datetime';
import { formatPrice } from '../../../utils/money';

/** @param {{alternatives?: import('../purchases').Schemas['SlotAlternative'][]}} props */
export function SlotTakenSheet({
  alternatives = [],
  takenDate,
  requestedStart,
  onSelect,
  onSeeAll,
  onClose,
}) {
  const { t } = useTranslation('checkout');
  return (
    <Sheet
      title={t('errors:slot_taken')}
      message={
        takenDate
          ? t('slotTaken.takenDate', { date: formatInlineDate(takenDate) })
          : t(alternatives.length > 0 ? 'slotTaken.alternatives' : 'slotTaken.noAlternatives')
      }
      onClose={onClose}
    >
      {alternatives.map(alternative => (
        <AlternativeCard
          key={`${alternative.courtId} ${alternative.start}`}
          alternative={alternative}
          isSameTime={alternative.start === requestedStart}
          onPress={() => onSelect(alternative)}
        />
      ))}
      <Button variant="secondary" label={t('slotTaken.seeAll')} onPress={onSeeAll} />
    </Sheet>
  );
}

function AlternativeCard({ alternative, isSameTime, onPress }) {
  const { t } = useTranslation('checkout');
  const timeRange = formatTimeRange(alternative.start, alternative.end);
  return (
    <Card onPress={onPress} style={styles.alternative}>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{alternative.courtName}</Text>
        <Text variant="caption" color="textMuted">
          {isSameTime ? t('slotTaken.sameTime', { timeRange }) : timeRange}
        </Text>
      </View>
      <Text variant="subheading">{formatPrice(alternative.totalCents)}</Text>
      <Icon name="chevron-right" color="textMuted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  alternative: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  texts: { flex: 1 },
});
