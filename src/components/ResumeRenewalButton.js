import { useTranslation } from 'react-i18next';

import { useResumeSubscriptionMutation } from '../api';
import { useIsOffline } from '../hooks/useIsOffline';
import { Button } from './Button';
import { ErrorNotice, Notice } from './Notice';

const UNAVAILABLE_TIME_ERROR_CODES = ['slot_taken', 'outside_opening_hours'];

/**
 * Undoes the cancellation of a plan or an enrolment. A plan passes `onChooseTime`, which is offered
 * when its weekly time is no longer available.
 */
export function ResumeRenewalButton({ subscriptionId, onChooseTime }) {
  const { t } = useTranslation('plans');
  const isOffline = useIsOffline();
  const [resumeSubscription, { isLoading, error }] = useResumeSubscriptionMutation();

  if (UNAVAILABLE_TIME_ERROR_CODES.includes(error?.code)) {
    return (
      <>
        <Notice isAlert tone="warning" message={t('resume.unavailable')} />
        <Button label={t('resume.chooseTime')} onPress={onChooseTime} />
      </>
    );
  }
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        icon="repeat"
        label={t('resume.action')}
        isBusy={isLoading}
        isDisabled={isOffline}
        onPress={() => resumeSubscription({ id: subscriptionId })}
      />
    </>
  );
}
