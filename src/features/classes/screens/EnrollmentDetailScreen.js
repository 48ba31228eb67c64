import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetEnrollmentQuery } from '../../../api';
import { Button } from '../../../components/Button';
import { AddSessionToCalendarButton, EnrollmentCard } from '../../../components/EnrollmentCard';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { ResumeRenewalButton } from '../../../components/ResumeRenewalButton';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { CardSkeletons } from '../../../components/Skeleton';
import { useOfflineFallback } from '../../../hooks/useOfflineFallback';
import { useOpenDirections } from '../../../hooks/useOpenDirections';
import { getEnrollmentState, getResumePaymentParams } from '../../../utils/enrollments';
import { formatAmount } from '../../../utils/money';
import { CancelEnrollmentSheet } from '../components/CancelEnrollmentSheet';
import { EnrollmentNotices } from '../components/EnrollmentNotices';
import { SessionList } from '../components/SessionList';

/** Route parameter: `enrollmentId`. */
export function EnrollmentDetailScreen({ route }) {
  const { t } = useTranslation('classes');
  const queryArg = { id: route.params.enrollmentId };
  const enrollmentQuery = useOfflineFallback(
    useGetEnrollmentQuery(queryArg),
    'getEnrollment',
    queryArg,
  );
  const enrollment = enrollmentQuery.currentData;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(enrollment?.kind === 'trial' ? 'states.trial' : 'enrollment.title')}
        />
      }
      offlineMessage={enrollment && t('common:offline.savedData')}
      footer={enrollment && <MainAction enrollment={enrollment} />}
    >
      <QueryView query={enrollmentQuery} skeleton={<CardSkeletons heights={[280, 160, 54]} />}>
        {() => <EnrollmentOverview enrollment={enrollment} />}
      </QueryView>
    </Screen>
  );
}

function EnrollmentOverview({ enrollment }) {
  const { t } = useTranslation('classes');
  const {
    classGroup: { venue },
    kind,
    status,
    nextSessions,
    cancellationRefundCents,
  } = enrollment;
  const openDirections = useOpenDirections(venue);
  const [isCancelling, setIsCancelling] = useState(false);
  const isCancellable = status === 'active' || cancellationRefundCents > 0;

  return (
    <>
      <EnrollmentNotices enrollment={enrollment} />
      <EnrollmentCard enrollment={enrollment} />
      {kind === 'paid' && <SessionList sessions={nextSessions} />}
      <ListGroup>
        <ListRow
          icon="navigation-variant-outline"
          title={t('bookings:actions.directions')}
          subtitle={`${venue.address}, ${venue.city}`}
          onPress={openDirections}
        />
      </ListGroup>
      <AddSessionToCalendarButton enrollment={enrollment} />
      {isCancellable && (
        <Button
          variant="danger"
          label={t(`cancellation.${kind}.action`)}
          onPress={() => setIsCancelling(true)}
        />
      )}
      {isCancelling && (
        <CancelEnrollmentSheet enrollment={enrollment} onClose={() => setIsCancelling(false)} />
      )}
    </>
  );
}

function MainAction({ enrollment }) {
  const { t } = useTranslation('classes');
  const navigation = useNavigation();
  const { id, classId, kind, subscription } = enrollment;
  const state = getEnrollmentState(enrollment);

  if (state === 'held') {
    return (
      <Button
        label={t('bookings:actions.resumePayment')}
        onPress={() => navigation.navigate('Payment', getResumePaymentParams(enrollment))}
      />
    );
  }
  if (state === 'due') {
    const checkoutParams = {
      purchaseKind: 'renewal',
      subscriptionId: id,
      expectedTotalCents: subscription.priceCents,
    };
    return (
      <Button
        label={t('enrollment.payRenewal', { amount: formatAmount(subscription.priceCents) })}
        onPress={() => navigation.navigate('Checkout', checkoutParams)}
      />
    );
  }
  if (state === 'cancelling') {
    return <ResumeRenewalButton subscriptionId={id} />;
  }
  return (
    <Button
      variant={kind === 'trial' ? 'primary' : 'secondary'}
      label={t('enrollment.seeClass')}
      onPress={() => navigation.navigate('ClassDetail', { classId }, { pop: true })}
    />
  );
}
