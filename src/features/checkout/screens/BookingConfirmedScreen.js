import { useTranslation } from 'react-i18next';

import { useGetBookingQuery } from '../../../api';
import { AddToCalendarButton } from '../../../components/AddToCalendarButton';
import { BookingTicket } from '../../../components/BookingTicket';
import { Button } from '../../../components/Button';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { CardSkeletons } from '../../../components/Skeleton';
import { ConfirmationBackdrop, ConfirmationHero } from '../components/ConfirmationHero';
import { useIsShortWindow } from '../hooks/useIsShortWindow';

/** Route parameter: `bookingId`. */
export function BookingConfirmedScreen({ navigation, route }) {
  const { t } = useTranslation('checkout');
  const { bookingId } = route.params;
  const bookingQuery = useGetBookingQuery({ id: bookingId });
  // In a short window this button scrolls, so that the footer does not cover the amounts.
  const isShortWindow = useIsShortWindow();
  const calendarButton = <AddToCalendarButton booking={bookingQuery.currentData} />;
  const footer = (
    <>
      {bookingQuery.currentData && (
        <>
          <Button
            icon="share-variant-outline"
            label={t('bookings:actions.invite')}
            onPress={() => navigation.navigate('Invitation', { bookingId })}
          />
          {!isShortWindow && calendarButton}
        </>
      )}
      <Button
        variant="quiet"
        label={t('confirmed.seeBookings')}
        onPress={() =>
          navigation.popTo('Home', { screen: 'Bookings', params: { segment: 'upcoming' } })
        }
      />
    </>
  );

  return (
    <Screen header={bookingQuery.currentData && <ConfirmationBackdrop />} footer={footer}>
      <QueryView query={bookingQuery} skeleton={<CardSkeletons heights={[160, 320]} />}>
        {booking => (
          <>
            <ConfirmationHero title={t('confirmed.title')} message={t('confirmed.message')}>
              <BookingTicket booking={booking} />
            </ConfirmationHero>
            {isShortWindow && calendarButton}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
