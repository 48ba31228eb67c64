import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { OptionRow } from '../../../components/OptionCard';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { formatAmount } from '../../../utils/money';
import { formatInstallments, formatMethod } from '../paymentTexts';

const WALLET_ICONS = { apple_pay: 'apple', google_pay: 'google' };

/** @param {{choice: import('../hooks/usePaymentChoice').PaymentChoice}} props */
export function MethodPicker({ choice, isDisabled, onChange }) {
  const { t } = useTranslation('checkout');
  const longestSplit = choice.option.installmentOptions.at(-1);
  const allowsInstallments = longestSplit.count > 1;
  const cardHint = allowsInstallments
    ? t('methods.cardInstallmentsHint', {
        installmentCount: longestSplit.count,
        amount: formatAmount(longestSplit.amountsCents[0]),
      })
    : t('methods.cardHint');

  const getRadioProps = method => ({
    isSelected: method === choice.method,
    isDisabled,
    onPress: () => onChange({ method }),
  });

  return (
    <Section title={t('methods.title')}>
      <View role="radiogroup" aria-label={t('methods.title')} style={styles.methods}>
        <OptionRow
          icon="qrcode"
          title={formatMethod('pix')}
          subtitle={t('methods.pixHint')}
          {...getRadioProps('pix')}
        />
        <OptionRow
          icon="credit-card-outline"
          title={t('methods.card')}
          subtitle={cardHint}
          {...getRadioProps('card')}
        />
        {choice.method === 'card' && allowsInstallments && (
          <InstallmentPicker choice={choice} isDisabled={isDisabled} onChange={onChange} />
        )}
        {choice.walletKind && (
          <OptionRow
            icon={WALLET_ICONS[choice.walletKind]}
            title={formatMethod('wallet', choice.walletKind)}
            subtitle={t('methods.walletHint')}
            {...getRadioProps('wallet')}
          />
        )}
      </View>
    </Section>
  );
}

function InstallmentPicker({ choice, isDisabled, onChange }) {
  const { t } = useTranslation('checkout');
  const { installmentOptions } = choice.option;
  const selectedOption = installmentOptions.find(({ count }) => count === choice.installmentCount);

  return (
    <View style={styles.installments}>
      <ChipRow isWrapping label={t('installments.title')}>
        {installmentOptions.map(({ count, amountsCents }) => (
          <Chip
            key={count}
            label={`${count}x`}
            aria-label={formatInstallments(amountsCents)}
            isSelected={count === choice.installmentCount}
            isDisabled={isDisabled}
            onPress={() => onChange({ installmentCount: count })}
          />
        ))}
      </ChipRow>
      <Text variant="captionStrong" color="textMuted">
        {t('installments.interestFree', { split: formatInstallments(selectedOption.amountsCents) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  methods: { gap: spacing.sm },
  installments: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
});
