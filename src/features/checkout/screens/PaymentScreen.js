import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { api } from '../../../api';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { CardSkeletons } from '../../../components/Skeleton';
import { useShowToast } from '../../../components/Toast';
import { useHoldCountdown } from '../../../hooks/useHoldCountdown';
import { PaymentOutcome } from '../components/PaymentOutcome';
import { PendingPayment } from '../components/PendingPayment';
import { getPurchaseFlow } from '../purchases';

// Covers a lost live update. It continues after expiry, when a late payment can still arrive.
const POLL_OPTIONS = { pollingInterval: 5000, skipPollingIfUnfocused: true };

/**
 * Route parameters: `purchaseKind`, `purchaseId` and, when it was not opened by its own Checkout,
 * `isResumed`, which makes a release go back instead of to the selection.
 */
export function PaymentScreen({ navigation, route }) {
  const { purchaseKind, purchaseId, isResumed } = route.params;
  const { t } = useTranslation('checkout');
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const flow = getPurchaseFlow(purchaseKind);
  const recordQuery = flow.useRecordQuery({ id: purchaseId }, POLL_OPTIONS);
  const record = recordQuery.currentData;
  const purchase = record && flow.toPurchase(record);
  const status = purchase?.status;
  const isConfirmed = status === 'confirmed';

  // An outcome found by polling comes without the live update that refreshes other screens.
  useEffect(() => {
    if (status && status !== 'pending') {
      dispatch(api.util.invalidateTags(flow.cacheTags));
    }
  }, [status, flow, dispatch]);

  useEffect(() => {
    if (isConfirmed) {
      const [homeRoute] = navigation.getState().routes;
      navigation.reset({ index: 1, routes: [homeRoute, flow.getSuccessRoute(record)] });
      if (flow.successToastKey) {
        showToast({ message: t(flow.successToastKey) });
      }
    }
  }, [isConfirmed, flow, navigation, record, showToast, t]);

  function returnToSelection() {
    const { name, params } = flow.getSelectionRoute(record);
    navigation.popTo(name, params);
  }

  if (!purchase || isConfirmed) {
    const skeleton = <CardSkeletons heights={[74, 60, 220, 52]} />;
    return (
      <Screen header={<ScreenHeader title={t('checkout.title')} />}>
        <QueryView query={recordQuery} skeleton={skeleton}>
          {() => skeleton}
        </QueryView>
      </Screen>
    );
  }
  return (
    <UnconfirmedPurchase
      flow={flow}
      purchase={purchase}
      onReleased={isResumed ? navigation.goBack : returnToSelection}
      onReturn={returnToSelection}
    />
  );
}

function UnconfirmedPurchase({ flow, purchase, onReleased, onReturn }) {
  const countdown = useHoldCountdown(purchase);
  // A hold ends at `holdExpiresAt`, even if the server cannot be reached to report it.
  const hasTimedOut = purchase.status === 'pending' && countdown.remainingMs === 0;
  const status = hasTimedOut ? 'expired' : purchase.status;

  return status === 'pending' ? (
    <PendingPayment flow={flow} purchase={purchase} countdown={countdown} onReleased={onReleased} />
  ) : (
    <PaymentOutcome flow={flow} purchase={purchase} status={status} onReturn={onReturn} />
  );
}
