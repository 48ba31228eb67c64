import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PaidAmounts } from '../../../components/BookingTicket';
import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { Divider } from '../../../components/Divider';
import { VenueSummary } from '../../../components/VenueSummaryCard';
import { spacing } from '../../../theme';
import { formatDateAndTimeRange } from '../../../utils/datetime';
import { formatAmount } from '../../../utils/money';

/** Replaces the ticket of a held, expired or cancelled booking, whose code opens no court. */
export function UnplayedBookingCard({ booking }) {
  const { t } = useTranslation('bookings');
  const { venue, court, start, end, paidCents, refunds } = booking;
  return (
    <Card style={styles.card}>
      <VenueSummary
        venue={venue}
        subtitle={court.name}
        schedule={formatDateAndTimeRange(start, end)}
      />
      {paidCents > 0 && (
        <>
          <Divider />
          <PaidAmounts booking={booking} />
          {refunds.length === 0 && <DetailRow label={t('refunds.title')} value={formatAmount(0)} />}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
