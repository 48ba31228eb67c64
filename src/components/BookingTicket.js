import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { createStyles, radii, shadows, spacing, useTheme } from '../theme';
import { formatShortDate, formatTimeRange } from '../utils/datetime';
import { formatAmount } from '../utils/money';
import { Card } from './Card';
import { DetailRow } from './DetailRow';
import { Text } from './Text';
import { VenueSummary } from './VenueSummaryCard';

/** @param {{booking: import('../api/generated/schema').components['schemas']['Booking']}} props */
export function BookingTicket({ booking }) {
  const { t } = useTranslation('checkout');
  const styles = useStyles();
  const { venue, court, start, end, code } = booking;

  return (
    <Card style={styles.ticket}>
      <VenueSummary venue={venue} subtitle={`${court.name} · ${venue.address}`} photoSize={60} />
      <View style={styles.schedule}>
        <TicketField label={t('ticket.date')} value={formatShortDate(start)} align="left" />
        <TicketField label={t('ticket.time')} value={formatTimeRange(start, end)} align="right" />
      </View>
      <DashedDivider />
      <View accessible accessibilityLabel={`${t('ticket.code')}: ${[...code].join(' ')}`}>
        <Text variant="overline" color="textMuted" align="center">
          {t('ticket.code')}
        </Text>
        <Text variant="display" align="center" maxFontSizeMultiplier={1.1} style={styles.code}>
          {code}
        </Text>
      </View>
      <PaidAmounts booking={booking} />
      {booking.balanceCents > 0 ? (
        <DetailRow
          label={t('ticket.balance')}
          value={formatAmount(booking.balanceCents)}
          labelColor="warning"
          valueColor="warning"
          style={styles.balance}
        />
      ) : (
        <Text variant="bodyStrong" color="success" style={[styles.balance, styles.settled]}>
          {t('ticket.noBalance')}
        </Text>
      )}
    </Card>
  );
}

/** What was paid in the app and, if anything, at the court. */
export function PaidAmounts({ booking }) {
  const { t } = useTranslation('checkout');
  const { method, installments, paidCents, paidOnSiteCents } = booking;
  const paidLabel = t(installments > 1 ? 'ticket.paidInInstallments' : 'ticket.paid', {
    method: t(`methodNames.${method}`),
    installmentCount: installments,
  });

  return (
    <>
      <DetailRow label={paidLabel} value={formatAmount(paidCents)} />
      {paidOnSiteCents > 0 && (
        <DetailRow label={t('ticket.paidOnSite')} value={formatAmount(paidOnSiteCents)} />
      )}
    </>
  );
}

function TicketField({ label, value, align }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.field}>
      <Text variant="overline" color="textMuted" align={align}>
        {label}
      </Text>
      <Text variant="subheading" align={align} maxFontSizeMultiplier={1.3}>
        {value}
      </Text>
    </View>
  );
}

// iOS does not draw a dashed border on a single side.
function DashedDivider() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.divider}>
      <Svg width="100%" height={2}>
        <Line x2="100%" y1={1} y2={1} stroke={colors.border} strokeWidth={2} strokeDasharray="6" />
      </Svg>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ticket: { gap: spacing.md, boxShadow: shadows.raised },
  schedule: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
  divider: { marginHorizontal: -spacing.lg },
  code: { letterSpacing: 6 },
  balance: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.warningSoft,
  },
  settled: { textAlign: 'center', backgroundColor: colors.successSoft },
}));
