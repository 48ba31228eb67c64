import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { DetailRow } from '../../../components/DetailRow';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { formatAmount } from '../../../utils/money';
import { formatMethod } from '../paymentTexts';

// The footer does not scroll, so larger text would cover the payment choices.
const MAX_FONT_SCALE = 1.3;

/** The total and the Pay button, under any notice that the player must read before paying. */
export function CheckoutFooter({
  choice,
  savesCard,
  priceBreakdown,
  totalCents,
  expectedTotalCents,
  error,
  isBusy,
  onPay,
}) {
  const { t } = useTranslation('checkout');
  const isOffline = useIsOffline();
  const hasPriceChanged = totalCents !== expectedTotalCents;
  const isErrorRedundant = hasPriceChanged && error?.code === 'price_changed';

  return (
    <>
      {hasPriceChanged && (
        <Notice
          isAlert
          tone="warning"
          icon="tag-outline"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          message={t('checkout.priceChanged', {
            previousTotal: formatAmount(expectedTotalCents),
            total: formatAmount(totalCents),
          })}
        />
      )}
      {savesCard && choice.method === 'card' && (
        <Notice
          tone="plan"
          icon="repeat"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          message={t('plans:terms.savedCard')}
        />
      )}
      {!isErrorRedundant && <ErrorNotice error={error} />}
      <DetailRow
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        label={priceBreakdown}
        value={t('checkout.total', { amount: formatAmount(totalCents) })}
      />
      <Button
        label={t('checkout.pay', {
          amount: formatAmount(choice.option.dueNowCents),
          method: formatMethod(choice.method, choice.walletKind),
        })}
        isBusy={isBusy}
        isDisabled={isOffline}
        onPress={onPay}
      />
    </>
  );
}
