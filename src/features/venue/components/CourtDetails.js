import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LiveBadge } from '../../../components/LiveBadge';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing } from '../../../theme';
import { formatCourtKind, formatPriceRange } from '../courtTexts';
import { WeeklyPricesSheet } from './WeeklyPricesSheet';

/** The sports, surface and price range of `court`, which open its weekly price table. */
export const CourtDetails = memo(function CourtDetailsView({ court, liveStatus }) {
  const { t } = useTranslation('venue');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={styles.row}>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.details}>
        <Text variant="caption" color="textMuted">
          {formatCourtKind(court)}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatPriceRange(court)} ·{' '}
          <Text variant="captionStrong" color="accentText">
            {t('prices.open')}
          </Text>
        </Text>
      </Touchable>
      {liveStatus && <LiveBadge status={liveStatus} />}
      {isSheetOpen && <WeeklyPricesSheet court={court} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: -spacing.xs },
  details: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
