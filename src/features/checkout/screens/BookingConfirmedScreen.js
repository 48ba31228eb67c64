import { useTranslation } from 'react-i18next';

import { useGetBookingQuery } from '../../../api';
import { Button } from '../../../components/Button';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { CardSkeletons } from '../../../components/Skeleton';
import { BookingTicket } from '../components/BookingTicket';
import { ConfirmationBackdrop, ConfirmationHero } from '../components/ConfirmationHero';

/** Route parameter: `bookingId`. */
export function BookingConfirmedScreen({ navigation, route }) {
  const { t } = useTranslation('checkout');
  const bookingQuery = useGetBookingQuery({ id: route.params.bookingId });

  return (
    <Screen
      header={bookingQuery.currentData && <ConfirmationBackdrop />}
      footer={<Button label={t('confirmed.goHome')} onPress={() => navigation.popTo('Home')} />}
    >
      <QueryView query={bookingQuery} skeleton={<CardSkeletons heights={[160, 320]} />}>
        {booking => (
          <ConfirmationHero title={t('confirmed.title')} message={t('confirmed.message')}>
            <BookingTicket booking={booking} />
          </ConfirmationHero>
        )}
      </QueryView>
    </Screen>
  );
}
