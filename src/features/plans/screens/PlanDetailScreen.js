import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetMonthlyPlanQuery } from '../../../api';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { PlanOverview } from '../../../components/PlanOverview';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { CardSkeletons } from '../../../components/Skeleton';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import { formatAmount } from '../../../utils/money';
import { getPlanPhase, getPlanSetupRoute } from '../../../utils/plans';
import { PlanCancellationSheet } from '../components/PlanCancellationSheet';

/** Returns the label and route of what the player should do next, if anything. */
function getMainAction(plan, t) {
  const phase = getPlanPhase(plan);
  const { payment } = plan.subscription;
  const createResumeAction = (purchaseKind, purchaseId) => ({
    label: t('bookings:actions.resumePayment'),
    route: { name: 'Payment', params: { purchaseKind, purchaseId, isResumed: true } },
  });

  if (phase === 'held') {
    return createResumeAction('plan', plan.id);
  }
  if (phase === 'due' && payment.status === 'pending') {
    return createResumeAction('renewal', payment.id);
  }
  if (phase === 'due') {
    const params = {
      purchaseKind: 'renewal',
      subscriptionId: plan.id,
      expectedTotalCents: plan.nextChargeCents,
    };
    return {
      label: t('detail.payRenewal', { amount: formatAmount(plan.nextChargeCents) }),
      route: { name: 'Checkout', params },
    };
  }
  return phase === 'ended' && { label: t('detail.startAgain'), route: getPlanSetupRoute(plan) };
}

/** Route parameter: `planId`. */
export function PlanDetailScreen({ navigation, route }) {
  const { t } = useTranslation('plans');
  const isOffline = useIsOffline();
  const planQuery = useGetMonthlyPlanQuery({ id: route.params.planId }, usePollingOptions());
  const [isCancelling, setIsCancelling] = useState(false);
  const mainAction = planQuery.currentData && getMainAction(planQuery.currentData, t);

  return (
    <Screen
      header={<ScreenHeader title={t('detail.title')} />}
      offlineMessage={t('common:offline.savedData')}
      footer={
        mainAction && (
          <Button
            label={mainAction.label}
            isDisabled={isOffline}
            onPress={() => navigation.navigate(mainAction.route.name, mainAction.route.params)}
          />
        )
      }
    >
      <QueryView query={planQuery} skeleton={<CardSkeletons heights={[130, 240, 120]} />}>
        {plan => (
          <>
            <PlanOverview
              plan={plan}
              viewer="player"
              onPressBooking={bookingId => navigation.navigate('BookingDetail', { bookingId })}
            />
            {plan.refundCents > 0 && (
              <Notice
                tone="success"
                icon="cash-refund"
                message={t('detail.refund', { amount: formatAmount(plan.refundCents) })}
              />
            )}
            {plan.status === 'active' && (
              <Button
                variant="danger"
                label={t('detail.cancel')}
                isDisabled={isOffline}
                onPress={() => setIsCancelling(true)}
              />
            )}
            {isCancelling && (
              <PlanCancellationSheet plan={plan} onClose={() => setIsCancelling(false)} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
