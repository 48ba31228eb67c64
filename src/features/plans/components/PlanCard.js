import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { VenueSummary } from '../../../components/VenueSummaryCard';
import { i18n } from '../../../i18n';
import { createStyles, radii, spacing } from '../../../theme';
import { formatPrice } from '../../../utils/money';
import {
  formatDayAndMonth,
  formatWeeklyTime,
  getPlanBadge,
  getPlanPhase,
  getPlanSummary,
} from '../../../utils/plans';

function formatNextStep(plan) {
  const phase = getPlanPhase(plan);
  const { graceEndsAt, nextChargeAt, paidUntil } = plan.subscription;
  const time = { due: graceEndsAt, active: nextChargeAt, cancelling: paidUntil }[phase];
  return (
    time &&
    i18n.t(`plans:list.nextStep.${phase}`, {
      date: formatDayAndMonth(time),
      amount: formatPrice(plan.nextChargeCents ?? 0),
    })
  );
}

/** @param {{plan: import('../../../utils/plans').Schemas['MonthlyPlan']}} props */
export function PlanCard({ plan, onPress }) {
  const styles = useStyles();
  const badge = getPlanBadge(plan);
  const nextStep = formatNextStep(plan);
  const labelParts = [plan.venue.name, formatWeeklyTime(plan), badge.label, nextStep];

  return (
    <Card aria-label={labelParts.filter(Boolean).join(', ')} onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.summary}>
          <VenueSummary {...getPlanSummary(plan)} photoSize={56} />
        </View>
        <Icon name="chevron-right" color="textMuted" />
      </View>
      {plan.status !== 'ended' && (
        <View style={styles.games}>
          {plan.games.map(game => (
            <GameTile key={game.date} game={game} />
          ))}
        </View>
      )}
      <View style={styles.footer}>
        <Badge {...badge} />
        {nextStep && (
          <Text variant="caption" color="textMuted">
            {nextStep}
          </Text>
        )}
      </View>
    </Card>
  );
}

function GameTile({ game: { date, status } }) {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const isPaid = status === 'paid';
  const isScheduled = isPaid || status === 'reserved';
  const textProps = { align: 'center', maxFontSizeMultiplier: 1.3 };
  return (
    <View style={[styles.game, isPaid && styles.paidGame]}>
      <Text
        {...textProps}
        variant="bodyStrong"
        color={isScheduled ? 'text' : 'textMuted'}
        style={!isScheduled && styles.struck}
      >
        {formatDayAndMonth(date)}
      </Text>
      <Text {...textProps} variant="label" color={isPaid ? 'success' : 'textMuted'}>
        {t(`games.statuses.${status}`)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.md, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
  games: { flexDirection: 'row', gap: spacing.xs },
  game: {
    flex: 1,
    maxWidth: '25%',
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  paidGame: { backgroundColor: colors.successSoft },
  struck: { textDecorationLine: 'line-through' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));
