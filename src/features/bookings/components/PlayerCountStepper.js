import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { MAX_PLAYER_COUNT, MIN_PLAYER_COUNT } from '../invitation';

export function PlayerCountStepper({ playerCount, onChange }) {
  const { t } = useTranslation('bookings');
  return (
    <Card style={styles.card}>
      <IconButton
        icon="minus"
        label={t('invitation.decrease')}
        isDisabled={playerCount === MIN_PLAYER_COUNT}
        onPress={() => onChange(playerCount - 1)}
      />
      <View accessible aria-live="polite" style={styles.value}>
        <Text variant="headline" align="center" maxFontSizeMultiplier={1.4}>
          {t('invitation.playerCountValue', { playerCount })}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {t('invitation.playerCountHint')}
        </Text>
      </View>
      <IconButton
        icon="plus"
        label={t('invitation.increase')}
        isDisabled={playerCount === MAX_PLAYER_COUNT}
        onPress={() => onChange(playerCount + 1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1 },
});
