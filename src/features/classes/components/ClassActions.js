import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { countFreeSeats } from '../../../utils/classes';
import { formatInlineDate } from '../../../utils/datetime';
import { getResumePaymentParams } from '../../../utils/enrollments';
import { formatPrice } from '../../../utils/money';
import { TrialSheet } from './TrialSheet';

/** Why a player who has no seat cannot take one, as a translation key. */
function getRefusalKey({ classGroup, isOnSale, trial }) {
  if (classGroup.isEnded) {
    return 'errors:class_ended';
  }
  if (!isOnSale) {
    return 'errors:venue_unavailable';
  }
  // A trial to come keeps its seat for the player's enrolment.
  return countFreeSeats(classGroup) === 0 && trial?.status !== 'active'
    ? 'errors:class_full'
    : null;
}

/** The footer of Class detail: what the viewer can do, or why they cannot. */
export function ClassActions({ detail }) {
  const [isChoosingTrial, setIsChoosingTrial] = useState(false);

  return (
    <>
      <MainActions detail={detail} onChooseTrial={() => setIsChoosingTrial(true)} />
      {/* The sheet outlives its button, so that it can show a refusal. */}
      {isChoosingTrial && <TrialSheet detail={detail} onClose={() => setIsChoosingTrial(false)} />}
    </>
  );
}

function MainActions({ detail, onChooseTrial }) {
  const { t } = useTranslation('classes');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { classGroup, enrollment, isOwnVenue } = detail;
  const { id: classId, monthlyPriceCents } = classGroup;
  const refusalKey = getRefusalKey(detail);

  if (isOwnVenue) {
    return (
      <Button
        label={t('detail.manage')}
        onPress={() => navigation.navigate('ClassRoster', { classId })}
      />
    );
  }
  if (enrollment?.status === 'held') {
    return (
      <Button
        label={t('bookings:actions.resumePayment')}
        onPress={() => navigation.navigate('Payment', getResumePaymentParams(enrollment))}
      />
    );
  }
  if (enrollment) {
    return (
      <Button
        label={t('detail.seeEnrollment')}
        onPress={() => navigation.navigate('EnrollmentDetail', { enrollmentId: enrollment.id })}
      />
    );
  }
  if (refusalKey) {
    return <Notice tone="warning" message={t(refusalKey)} />;
  }
  return (
    <>
      <TrialAction detail={detail} isDisabled={isOffline} onChooseTrial={onChooseTrial} />
      <Button
        label={t('detail.enroll', { price: formatPrice(monthlyPriceCents) })}
        isDisabled={isOffline}
        onPress={() =>
          navigation.navigate('Checkout', {
            purchaseKind: 'enrollment',
            classId,
            expectedTotalCents: monthlyPriceCents,
          })
        }
      />
    </>
  );
}

function TrialAction({ detail: { classGroup, trial }, isDisabled, onChooseTrial }) {
  const { t } = useTranslation('classes');
  const navigation = useNavigation();

  if (trial?.status === 'active') {
    return (
      <Button
        variant="secondary"
        label={t('trial.booked', { date: formatInlineDate(trial.date) })}
        onPress={() => navigation.navigate('EnrollmentDetail', { enrollmentId: trial.id })}
      />
    );
  }
  if (!classGroup.trialOffered) {
    return null;
  }
  if (trial) {
    return <Notice message={t('errors:trial_already_used')} />;
  }
  return (
    <Button
      variant="secondary"
      icon="gift-outline"
      label={t('trial.badge')}
      isDisabled={isDisabled}
      onPress={onChooseTrial}
    />
  );
}
