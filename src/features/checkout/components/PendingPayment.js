import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { formatAmount } from '../../../utils/money';
import { CardPage } from './CardPage';
import { HoldCountdown } from './HoldCountdown';
import { CopyPixCodeButton, PixInstructions } from './PixInstructions';
import { ReleaseSheet } from './ReleaseSheet';
import { WaitingIndicator } from './WaitingIndicator';

/**
 * The Payment screen while the hold is live.
 *
 * @param {object} props
 * @param {import('../purchases').PurchaseFlow} props.flow
 * @param {import('../purchases').Purchase} props.purchase
 */
export function PendingPayment({ flow, purchase, countdown, onReleased }) {
  const { t } = useTranslation('checkout');
  const isOffline = useIsOffline();
  const [isReleaseSheetOpen, setIsReleaseSheetOpen] = useState(false);
  const { method, pixCode, cardPageUrl } = purchase.payment;
  const holdCountdown = <HoldCountdown label={t(`purchases.${flow.kind}.held`)} {...countdown} />;

  return (
    <Screen
      header={<ScreenHeader title={t(`payment.titles.${method}`)} />}
      offlineMessage={t('payment.offline')}
      isScrollable={method !== 'card'}
      footer={
        <>
          {method === 'pix' && <CopyPixCodeButton pixCode={pixCode} />}
          <Button
            variant="quiet"
            label={t(`purchases.${flow.kind}.release`)}
            isDisabled={isOffline}
            onPress={() => setIsReleaseSheetOpen(true)}
          />
        </>
      }
    >
      {method === 'card' ? (
        <CardPage url={cardPageUrl} header={holdCountdown} />
      ) : (
        <>
          {holdCountdown}
          <AmountDue purchase={purchase} />
          {method === 'pix' && <PixInstructions pixCode={pixCode} />}
          {method === 'wallet' && <WaitingIndicator message={t('payment.walletWaiting')} />}
        </>
      )}
      {isReleaseSheetOpen && (
        <ReleaseSheet
          flow={flow}
          purchaseId={purchase.id}
          onReleased={onReleased}
          onClose={() => setIsReleaseSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

function AmountDue({ purchase }) {
  const { t } = useTranslation('checkout');
  return (
    <View accessible>
      <Text variant="caption" color="textMuted" align="center" numberOfLines={1}>
        {t(`payModes.${purchase.payMode}`)} · {purchase.summary.venue.name}
      </Text>
      <Text variant="display" align="center" maxFontSizeMultiplier={1.4}>
        {formatAmount(purchase.payment.amountCents)}
      </Text>
    </View>
  );
}
