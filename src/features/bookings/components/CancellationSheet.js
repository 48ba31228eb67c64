import { useTranslation } from 'react-i18next';

import { useCancelBookingMutation } from '../../../api';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Notice } from '../../../components/Notice';
import { useExpectedRefund } from '../../../hooks/useExpectedRefund';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { formatDateAndTimeRange } from '../../../utils/datetime';
import { AmountSummary } from './AmountSummary';
import { OnSiteRefundNotice } from './OnSiteRefundNotice';

export function CancellationSheet({ booking, onClose }) {
  const { t } = useTranslation('bookings');
  const isOffline = useIsOffline();
  const [cancelBooking, { isLoading, error }] = useCancelBookingMutation();
  const { refundCents, confirm } = useExpectedRefund(
    booking.refundCents,
    cancellationInput => cancelBooking({ id: booking.id, cancellationInput }),
    onClose,
  );

  return (
    <ConfirmSheet
      title={t('cancellation.title')}
      message={`${booking.venue.name}\n${formatDateAndTimeRange(booking.start, booking.end)}`}
      confirmLabel={t('actions.cancel')}
      cancelLabel={t('cancellation.keep')}
      isBusy={isLoading}
      isDisabled={isOffline}
      error={error}
      onConfirm={confirm}
      onClose={onClose}
    >
      <AmountSummary
        baseLabel={t('cancellation.paid')}
        baseCents={booking.paidCents}
        resultLabel={t('cancellation.refund')}
        resultCents={refundCents}
        resultColor={refundCents > 0 ? 'success' : 'danger'}
      />
      {refundCents > 0 ? (
        <Notice tone="success" icon="shield-check-outline" message={t('cancellation.fullRefund')} />
      ) : (
        <Notice tone="warning" message={t('cancellation.noRefund')} />
      )}
      {refundCents > 0 && <OnSiteRefundNotice booking={booking} />}
      {booking.monthlyPlanId && (
        <Notice tone="plan" icon="repeat" message={t('cancellation.planContinues')} />
      )}
      {isOffline && !error && <Notice icon="wifi-off" message={t('cancellation.offline')} />}
    </ConfirmSheet>
  );
}
