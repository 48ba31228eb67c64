import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { formatInlineDate, formatShortDate, formatTime } from '../utils/datetime';
import { formatAmount } from '../utils/money';
import { getPlanBadge, getPlanPhase, getPlanSummary } from '../utils/plans';
import { Badge } from './Badge';
import { Card } from './Card';
import { DetailRow } from './DetailRow';
import { Notice } from './Notice';
import { PlanGameList } from './PlanGameList';
import { VenueSummary } from './VenueSummaryCard';

/**
 * A plan's time, status, dates and next charge.
 *
 * @param {object} props
 * @param {import('../utils/plans').Schemas['MonthlyPlan']} props.plan
 * @param {'player' | 'owner'} props.viewer Selects the wording.
 * @param {(bookingId: string) => void} props.onPressBooking
 */
export function PlanOverview({ plan, viewer, onPressBooking }) {
  const { t } = useTranslation('plans');
  const hasPaidGame = plan.games.some(game => game.status === 'paid');
  return (
    <>
      <Card style={styles.summaryCard}>
        <VenueSummary {...getPlanSummary(plan)} />
        <Badge {...getPlanBadge(plan)} style={styles.badge} />
      </Card>
      <PhaseNotice plan={plan} viewer={viewer} />
      {plan.games.length > 0 && (
        <PlanGameList
          title={t('games.title')}
          hint={hasPaidGame && t(`${viewer}.gamesHint`)}
          games={plan.games}
          laterSkippedDates={plan.laterSkippedDates}
          onPressBooking={onPressBooking}
        />
      )}
      {plan.status === 'active' && <BillingCard plan={plan} viewer={viewer} />}
    </>
  );
}

function PhaseNotice({ plan, viewer }) {
  const { t } = useTranslation('plans');
  const { graceEndsAt, paidUntil, endCause, paidCycleCount } = plan.subscription;

  switch (getPlanPhase(plan)) {
    case 'due':
      return (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          message={t(`${viewer}.due`, {
            amount: formatAmount(plan.nextChargeCents),
            date: formatInlineDate(graceEndsAt),
            time: formatTime(graceEndsAt),
          })}
        />
      );
    case 'cancelling':
      return <Notice message={t(`${viewer}.cancelling`, { date: formatInlineDate(paidUntil) })} />;
    case 'ended': {
      const notice = t(paidCycleCount > 0 ? `${viewer}.ended.${endCause}` : 'player.neverStarted');
      const reason = plan.endReason;
      return (
        <Notice
          message={reason ? t('bookings:detail.notices.reason', { notice, reason }) : notice}
        />
      );
    }
    default:
      return null;
  }
}

function BillingCard({ plan, viewer }) {
  const { t } = useTranslation('plans');
  const { savedCard, laterPriceCents } = plan.subscription;
  const method = savedCard
    ? t('billing.savedCard', { digits: savedCard.lastFourDigits })
    : t('billing.reminder');

  return (
    <Card style={styles.billingCard}>
      <DetailRow label={t('everyFourWeeks')} value={formatAmount(plan.priceCentsPerMonth)} />
      {getPlanPhase(plan) === 'active' && (
        <DetailRow
          label={t('billing.nextCharge')}
          value={`${formatShortDate(plan.nextChargeAt)} · ${formatAmount(plan.nextChargeCents)}`}
        />
      )}
      {viewer === 'player' && getPlanPhase(plan) === 'active' && (
        <DetailRow label={t('billing.method')} value={method} />
      )}
      {laterPriceCents !== undefined && (
        <Notice
          tone="warning"
          icon="tag-outline"
          message={t('billing.laterPrice', { amount: formatAmount(laterPriceCents) })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summaryCard: { gap: spacing.md, padding: spacing.md },
  badge: { alignSelf: 'flex-start' },
  billingCard: { gap: spacing.md },
});
