import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetMonthlyPlanQuery } from '../../../api';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { PlanOverview } from '../../../components/PlanOverview';
import { QueryView } from '../../../components/QueryView';
import { ResumeRenewalButton } from '../../../components/ResumeRenewalButton';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { CardSkeletons } from '../../../components/Skeleton';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import { useScrollReset } from '../../../hooks/useScrollReset';
import { formatAmount } from '../../../utils/money';
import { getPlanPhase, getPlanSetupRoute } from '../../../utils/plans';
import { PlanCancellationSheet } from '../components/PlanCancellationSheet';

/** Returns the label and route of the next step of a held, due or ended plan. */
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
  return { label: t('detail.startAgain'), route: getPlanSetupRoute(plan) };
}

function MainAction({ plan }) {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const openRoute = ({ name, params }) => navigation.navigate(name, params);

  if (plan.status === 'cancelling') {
    return (
      <ResumeRenewalButton
        subscriptionId={plan.id}
        onChooseTime={() => openRoute(getPlanSetupRoute(plan))}
      />
    );
  }
  const { label, route } = getMainAction(plan, t);
  return <Button label={label} isDisabled={isOffline} onPress={() => openRoute(route)} />;
}

/** Route parameter: `planId`. */
export function PlanDetailScreen({ navigation, route }) {
  const { t } = useTranslation('plans');
  const isOffline = useIsOffline();
  const planQuery = useGetMonthlyPlanQuery({ id: route.params.planId }, usePollingOptions());
  const [isCancelling, setIsCancelling] = useState(false);
  const scrollRef = useScrollReset(planQuery.currentData?.status);
  const hasMainAction = planQuery.currentData && getPlanPhase(planQuery.currentData) !== 'active';

  return (
    <Screen
      header={<ScreenHeader title={t('detail.title')} />}
      scrollRef={scrollRef}
      offlineMessage={t('common:offline.savedData')}
      footer={hasMainAction && <MainAction plan={planQuery.currentData} />}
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
