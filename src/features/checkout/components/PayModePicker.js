import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { OptionCard, RadioMark } from '../../../components/OptionCard';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { formatPrice } from '../../../utils/money';

/** Per unit of font scale. Cards that cannot both have this width are stacked. */
const CARD_MIN_WIDTH = 130;

/** The full amount or the deposit. Renders nothing when `options` leaves no choice. */
export function PayModePicker({ options, choice, isDisabled, onChange }) {
  const { t } = useTranslation('checkout');

  if (options.length < 2) {
    return null;
  }
  return (
    <Section title={t('payModes.title')}>
      <View role="radiogroup" aria-label={t('payModes.title')} style={styles.options}>
        {options.map(option => (
          <PayModeCard
            key={option.payMode}
            option={option}
            isSelected={option.payMode === choice.option.payMode}
            isDisabled={isDisabled}
            onPress={() => onChange({ payMode: option.payMode })}
          />
        ))}
      </View>
    </Section>
  );
}

function PayModeCard({ option, ...cardProps }) {
  const { t } = useTranslation('checkout');
  const { fontScale } = useWindowDimensions();
  return (
    <OptionCard style={[styles.option, { flexBasis: CARD_MIN_WIDTH * fontScale }]} {...cardProps}>
      <View style={styles.header}>
        <Text variant="caption" color="textMuted" style={styles.name}>
          {t(`payModes.${option.payMode}`)}
        </Text>
        <RadioMark isSelected={cardProps.isSelected} />
      </View>
      <Text variant="headline">{formatPrice(option.dueNowCents)}</Text>
      <Text variant="caption" color="textMuted">
        {option.balanceCents > 0
          ? t('payModes.balance', { amount: formatPrice(option.balanceCents) })
          : t('payModes.noBalance')}
      </Text>
    </OptionCard>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1, flexShrink: 1 },
  header: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
