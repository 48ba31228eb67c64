import { useTranslation } from 'react-i18next';

import { useCancelMonthlyPlanMutation } from '../../../api';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Notice } from '../../../components/Notice';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { formatInlineDate } from '../../../utils/datetime';
import { formatWeeklyTime } from '../../../utils/plans';

export function PlanCancellationSheet({ plan, onClose }) {
  const { t } = useTranslation('plans');
  const isOffline = useIsOffline();
  const [cancelPlan, { isLoading, error }] = useCancelMonthlyPlanMutation();
  const lastPaidGame = plan.games.filter(game => game.status === 'paid').at(-1);

  async function confirmCancellation() {
    const result = await cancelPlan({ id: plan.id });
    if (!result.error) {
      onClose();
    }
  }

  return (
    <ConfirmSheet
      title={t('cancellation.title')}
      message={`${plan.venue.name}\n${formatWeeklyTime(plan)}`}
      confirmLabel={t('cancellation.confirm')}
      cancelLabel={t('cancellation.keep')}
      isBusy={isLoading}
      isDisabled={isOffline}
      error={error}
      onConfirm={confirmCancellation}
      onClose={onClose}
    >
      {lastPaidGame && (
        <Notice
          tone="success"
          icon="shield-check-outline"
          message={t('cancellation.paidGames', { date: formatInlineDate(lastPaidGame.date) })}
        />
      )}
      <Notice tone="warning" message={t('cancellation.consequence')} />
    </ConfirmSheet>
  );
}
