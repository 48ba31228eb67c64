import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddToCalendarButton } from '../../../components/AddToCalendarButton';
import { BookingTicket } from '../../../components/BookingTicket';
import { Button } from '../../../components/Button';
import { CancellationNotice } from '../../../components/CancellationNotice';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { CardSkeletons } from '../../../components/Skeleton';
import { useOpenDirections } from '../../../hooks/useOpenDirections';
import { useScrollReset } from '../../../hooks/useScrollReset';
import { useServerTime } from '../../../hooks/useServerTime';
import { useBookingQuery } from '../bookingsApi';
import { getBookAgainParams, getBookingPhase, isActivePhase } from '../bookingState';
import { CancellationSheet } from '../components/CancellationSheet';
import { OnSiteRefundNotice } from '../components/OnSiteRefundNotice';
import { PhaseNotice } from '../components/PhaseNotice';
import { RefundList } from '../components/RefundList';
import { UnplayedBookingCard } from '../components/UnplayedBookingCard';

/** Route parameter: `bookingId`. */
export function BookingDetailScreen({ route }) {
  const { t } = useTranslation('bookings');
  const bookingQuery = useBookingQuery(route.params.bookingId);
  const booking = bookingQuery.currentData;
  const header = <ScreenHeader title={t('detail.title')} />;

  if (!booking) {
    return (
      <Screen header={header}>
        <QueryView query={bookingQuery} skeleton={<CardSkeletons heights={[320, 130, 54]} />} />
      </Screen>
    );
  }
  return <BookingDetail key={booking.id} booking={booking} header={header} />;
}

function BookingDetail({ booking, header }) {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  const serverTimeMs = useServerTime();
  const openDirections = useOpenDirections(booking.venue);
  const [isCancelling, setIsCancelling] = useState(false);
  const { venue, monthlyPlanId } = booking;
  const phase = getBookingPhase(booking, serverTimeMs);
  // Cancelling is at the bottom of the screen, and its result at the top.
  const scrollRef = useScrollReset(booking.status);
  const isActive = isActivePhase(phase);
  const isRefundedOnSite =
    phase === 'cancelled' && (booking.cancellationCause === 'owner' || booking.refundCents > 0);
  const bookAgain = () => navigation.navigate('Venue', getBookAgainParams(booking, serverTimeMs));

  return (
    <Screen
      header={header}
      scrollRef={scrollRef}
      offlineMessage={t('common:offline.savedData')}
      footer={<MainAction booking={booking} phase={phase} onBookAgain={bookAgain} />}
    >
      <PhaseNotice booking={booking} phase={phase} />
      {isActive || phase === 'played' ? (
        <BookingTicket booking={booking} />
      ) : (
        <UnplayedBookingCard booking={booking} />
      )}
      <RefundList booking={booking} />
      {isRefundedOnSite && <OnSiteRefundNotice booking={booking} />}
      <ListGroup>
        <ListRow
          icon="navigation-variant-outline"
          title={t('actions.directions')}
          subtitle={`${venue.address}, ${venue.city}`}
          onPress={openDirections}
        />
        {monthlyPlanId && (
          <ListRow
            icon="repeat"
            color="plan"
            title={t('badges.plan')}
            subtitle={t('actions.seePlan')}
            onPress={() =>
              navigation.navigate('PlanDetail', { planId: monthlyPlanId }, { pop: true })
            }
          />
        )}
        {isActive && !monthlyPlanId && (
          <ListRow
            icon="calendar-refresh-outline"
            title={t('actions.bookAgain')}
            onPress={bookAgain}
          />
        )}
      </ListGroup>
      {phase === 'upcoming' && (
        <>
          <AddToCalendarButton booking={booking} />
          <CancellationNotice deadline={booking.freeCancellationUntil} timeZone={venue.timeZone} />
          <Button
            variant="danger"
            label={t('actions.cancel')}
            onPress={() => setIsCancelling(true)}
          />
        </>
      )}
      {isCancelling && (
        <CancellationSheet booking={booking} onClose={() => setIsCancelling(false)} />
      )}
    </Screen>
  );
}

function MainAction({ booking: { id }, phase, onBookAgain }) {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();

  if (isActivePhase(phase)) {
    return (
      <Button
        icon="share-variant-outline"
        label={t('actions.invite')}
        onPress={() => navigation.navigate('Invitation', { bookingId: id })}
      />
    );
  }
  if (phase === 'held') {
    const paymentParams = { purchaseKind: 'booking', purchaseId: id, isResumed: true };
    return (
      <Button
        label={t('actions.resumePayment')}
        onPress={() => navigation.navigate('Payment', paymentParams)}
      />
    );
  }
  return (
    <Button icon="calendar-refresh-outline" label={t('actions.bookAgain')} onPress={onBookAgain} />
  );
}
