import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetBookingQuery } from '../../../../api';
import { Button } from '../../../../components/Button';
import { Notice } from '../../../../components/Notice';
import { Screen } from '../../../../components/Screen';
import { ScreenHeader } from '../../../../components/ScreenHeader';
import { useIsOffline } from '../../../../hooks/useIsOffline';
import { usePollingOptions } from '../../../../hooks/usePollingOptions';
import { formatAmount } from '../../../../utils/money';
import { PendingScreen } from '../../components/PendingScreen';
import { PlayerCard } from '../../components/PlayerCard';
import { BalanceSheet } from '../components/BalanceSheet';
import { AmountsCard, GameCard } from '../components/BookingCards';

function CancellationNotices({ booking }) {
  const { t } = useTranslation('ownerSchedule');
  const { cancellationCause, cancellationReason, paidOnSiteCents } = booking;
  const cause = t([`booking.causes.${cancellationCause}`, 'booking.causes.unpaid']);
  const reason = cancellationReason && t('booking.reason', { reason: cancellationReason });
  return (
    <>
      <Notice
        tone="danger"
        icon="close-circle-outline"
        message={[cause, reason].filter(Boolean).join(' ')}
      />
      {paidOnSiteCents > 0 && (
        <Notice
          tone="warning"
          icon="cash-refund"
          message={t('booking.returnOnSite', { amount: formatAmount(paidOnSiteCents) })}
        />
      )}
    </>
  );
}

/** A player's booking, named by the route parameter `bookingId`, as its venue's owner sees it. */
export function OwnerBookingDetailScreen({ navigation, route }) {
  const { t } = useTranslation('ownerSchedule');
  const isOffline = useIsOffline();
  const { bookingId } = route.params;
  const query = useGetBookingQuery({ id: bookingId }, usePollingOptions());
  const [isBalanceSheetOpen, setIsBalanceSheetOpen] = useState(false);
  const booking = query.currentData;
  const header = <ScreenHeader title={t('booking.title')} />;

  if (!booking) {
    return <PendingScreen query={query} header={header} skeletonHeights={[142, 164, 132]} />;
  }

  const isCancellable = booking.status === 'confirmed';
  const hasBalanceDue =
    booking.balanceCents > 0 && (isCancellable || booking.status === 'completed');
  const footer = hasBalanceDue && (
    <Button
      icon="cash-check"
      label={t('balance.mark')}
      isDisabled={isOffline}
      onPress={() => setIsBalanceSheetOpen(true)}
    />
  );

  return (
    <Screen header={header} offlineMessage={t('offlineMessage')} footer={footer}>
      {booking.status === 'cancelled' && <CancellationNotices booking={booking} />}
      {booking.player && <PlayerCard name={booking.player.name} phone={booking.player.phone} />}
      <GameCard booking={booking} />
      <AmountsCard booking={booking} />
      {booking.monthlyPlanId && (
        <Button
          variant="secondary"
          icon="repeat"
          label={t('booking.openPlan')}
          onPress={() =>
            navigation.navigate('OwnerPlanDetail', { planId: booking.monthlyPlanId }, { pop: true })
          }
        />
      )}
      {isCancellable && (
        <Button
          variant="danger"
          label={t('cancellation.title')}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('OwnerBookingCancellation', { bookingId })}
        />
      )}
      {isBalanceSheetOpen && (
        <BalanceSheet booking={booking} onClose={() => setIsBalanceSheetOpen(false)} />
      )}
    </Screen>
  );
}
