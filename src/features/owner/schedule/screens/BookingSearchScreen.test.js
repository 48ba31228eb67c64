import { screen, waitFor } from '@testing-library/react-native';

import { createBooking } from '../../../../testing/bookingFixtures';
import { createProblemResponse, mockRoute } from '../../../../testing/mockApi';
import { renderScreen } from '../../../../testing/renderScreen';
import { BookingSearchScreen } from './BookingSearchScreen';

const ROUTE = 'GET /venues/:id/booking-by-code';

async function searchCode(code) {
  const options = { params: { venueId: 'venue-1' }, routeNames: ['OwnerBookingDetail'] };
  const rendered = await renderScreen(BookingSearchScreen, options);
  await rendered.user.paste(screen.getByLabelText('Código da reserva'), code);
  await rendered.user.press(screen.getByRole('button', { name: 'Buscar' }));
  return rendered;
}

test('opens the booking of a code typed with spaces and punctuation', async () => {
  mockRoute(ROUTE, createBooking());

  const { getCurrentRoute } = await searchCode(' #k7m-2qd ');

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({
      name: 'OwnerBookingDetail',
      params: { bookingId: 'booking-1' },
    }),
  );
});

test('says when no booking has the code', async () => {
  mockRoute(ROUTE, () => createProblemResponse(404, 'not_found'));

  await searchCode('K7M2QD');

  expect(await screen.findByText(/Nenhuma reserva desta arena/)).toBeOnTheScreen();
});

test('refuses an incomplete code', async () => {
  await searchCode('K7M');

  expect(await screen.findByText('O código tem 6 letras e números.')).toBeOnTheScreen();
});
