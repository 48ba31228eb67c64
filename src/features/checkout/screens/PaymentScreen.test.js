import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { api } from '../../../api';
import {
  CARD_PAGE_URL,
  createBooking,
  createHold,
  PIX_CODE,
  SELECTION_PARAMS,
} from '../../../testing/bookingFixtures';
import { createJsonResponse, createProblemResponse, mockRoute } from '../../../testing/mockApi';
import { createRenewal } from '../../../testing/planFixtures';
import { renderScreen } from '../../../testing/renderScreen';
import { PaymentScreen } from './PaymentScreen';

const CONFIRMATION_ROUTE = { name: 'BookingConfirmed', params: { bookingId: 'booking-1' } };
const GRID_ROUTE = { name: 'Venue', params: SELECTION_PARAMS };

const findButton = name => screen.findByRole('button', { name });

async function renderPayment(response, params) {
  mockRoute('GET /bookings/:id', response);
  const view = await renderScreen(PaymentScreen, {
    params: { purchaseKind: 'booking', purchaseId: 'booking-1', ...params },
    routeNames: ['BookingConfirmed', 'PlanDetail', 'Venue'],
  });

  return {
    ...view,
    waitForRoute: route => waitFor(() => expect(view.getCurrentRoute()).toMatchObject(route)),
    async sendLiveUpdate(booking) {
      mockRoute('GET /bookings/:id', booking);
      await act(async () => view.store.dispatch(api.util.invalidateTags(['bookings'])));
    },
  };
}

describe('PIX', () => {
  test('shows the amount, the QR code and the countdown', async () => {
    await renderPayment(createHold());

    expect(await screen.findByRole('img', { name: 'QR Code do PIX' })).toBeOnTheScreen();
    expect(screen.getByText('R$ 150,00')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent(/1[45]:\d\d/);
  });

  test('copies the code and says so', async () => {
    const { user, services } = await renderPayment(createHold());

    await user.press(await findButton('Copiar código PIX'));

    expect(services.device.copyText).toHaveBeenCalledWith(PIX_CODE);
    expect(screen.getByText(/Código copiado/)).toBeOnTheScreen();
  });

  test('waits for the code, which polling delivers without a live update', async () => {
    await renderPayment(createHold({ payment: { pixCode: undefined } }));
    await screen.findByText(/Gerando o seu código PIX/);
    expect(await findButton('Copiar código PIX')).toBeDisabled();

    mockRoute('GET /bookings/:id', createHold());

    expect(await screen.findByText(PIX_CODE)).toBeOnTheScreen();
  });

  test('keeps the code while offline', async () => {
    const { goOffline } = await renderPayment(createHold());
    await screen.findByText(PIX_CODE);

    await goOffline();

    expect(await findButton('Copiar código PIX')).toBeEnabled();
    expect(await findButton('Desistir e liberar o horário')).toBeDisabled();
  });
});

describe('card and wallet', () => {
  test('the open keyboard replaces the countdown above the card page', async () => {
    await useKeyboardState.withImplementation(
      selector => selector({ isVisible: true }),
      async () => {
        await renderPayment(createHold({ method: 'card' }));

        expect(await screen.findByText('Pague com cartão')).toBeOnTheScreen();
        expect(screen.queryByRole('timer')).not.toBeOnTheScreen();
      },
    );
  });

  test('shows a loading state until the hosted page has loaded', async () => {
    await renderPayment(createHold({ method: 'card' }));
    const page = await screen.findByTestId('hosted-page');
    expect(page).toHaveProp('url', CARD_PAGE_URL);
    expect(screen.getByText(/Abrindo a página segura/)).toBeOnTheScreen();

    fireEvent(page, 'load');

    expect(screen.queryByText(/Abrindo a página segura/)).toBeNull();
  });

  test('a retry reloads a hosted page that failed to load', async () => {
    const { user } = await renderPayment(createHold({ method: 'card' }));
    fireEvent(await screen.findByTestId('hosted-page'), 'error');
    expect(screen.queryByTestId('hosted-page')).toBeNull();

    await user.press(await findButton('Tentar de novo'));

    expect(screen.getByTestId('hosted-page')).toBeOnTheScreen();
  });

  test('a pending wallet payment shows that it is being confirmed', async () => {
    await renderPayment(createHold({ method: 'wallet' }));

    expect(await screen.findByText(/Confirmando o pagamento/)).toBeOnTheScreen();
  });
});

describe('release', () => {
  async function releaseHold(response, params) {
    mockRoute('POST /bookings/:id/release', response);
    const view = await renderPayment(createHold(), params);
    await view.user.press(await findButton('Desistir e liberar o horário'));
    await view.user.press(await findButton('Liberar horário'));
    return view;
  }
  const releasedHold = createHold({ status: 'cancelled', cancellationCause: 'released' });

  test('returns to the grid with the selection', async () => {
    const { waitForRoute } = await releaseHold(releasedHold);

    await waitForRoute(GRID_ROUTE);
  });

  test('of a resumed payment returns to the previous screen', async () => {
    const { waitForRoute } = await releaseHold(releasedHold, { isResumed: true });

    await waitForRoute({ name: 'Home' });
  });

  test('shows the confirmation when the payment arrived first', async () => {
    const { waitForRoute } = await releaseHold(() => {
      mockRoute('GET /bookings/:id', createBooking());
      return createBooking();
    });

    await waitForRoute(CONFIRMATION_ROUTE);
  });

  test('shows its failure in the sheet', async () => {
    await releaseHold(() => createProblemResponse(503, 'service_unavailable'));

    expect(await screen.findByText(/Estamos fora do ar/)).toBeOnTheScreen();
  });
});

describe('outcomes', () => {
  test('a confirmation replaces the payment', async () => {
    const { sendLiveUpdate, waitForRoute } = await renderPayment(createHold());
    await screen.findByText(PIX_CODE);

    await sendLiveUpdate(createBooking());

    await waitForRoute(CONFIRMATION_ROUTE);
    expect(screen.queryByText('Pagamento', { includeHiddenElements: true })).toBeNull();
  });

  test('an outcome found by polling refreshes the pending payments', async () => {
    const holdRequests = mockRoute('GET /holds', []);
    const { store } = await renderPayment(createHold());
    await act(() => store.dispatch(api.endpoints.listHolds.initiate()));
    await screen.findByText(PIX_CODE);

    mockRoute('GET /bookings/:id', createBooking());

    await waitFor(() => expect(holdRequests).toHaveLength(2));
  });

  test.each([
    ['O tempo para pagar acabou', { status: 'expired' }],
    ['Pagamento não aprovado', { status: 'cancelled', cancellationCause: 'payment_failed' }],
    ['Pagamento cancelado', { status: 'cancelled', cancellationCause: 'replaced' }],
  ])('"%s" leads to the grid with the selection', async (title, fields) => {
    const { user, getCurrentRoute } = await renderPayment(createHold(fields));
    await screen.findByRole('heading', { name: title });

    await user.press(await findButton('Voltar aos horários'));

    expect(getCurrentRoute()).toMatchObject(GRID_ROUTE);
  });

  test('a hold expires on time even if the server still reports it as held', async () => {
    await renderPayment(() =>
      createJsonResponse(createHold(), { serverTime: '2027-03-01T10:15:01-03:00' }),
    );

    expect(await screen.findByText('O tempo para pagar acabou')).toBeOnTheScreen();
  });

  test('a late payment confirms an expired hold', async () => {
    const { sendLiveUpdate, waitForRoute } = await renderPayment(createHold({ status: 'expired' }));
    await screen.findByText('O tempo para pagar acabou');

    await sendLiveUpdate(createBooking());

    await waitForRoute(CONFIRMATION_ROUTE);
  });

  test('a late payment that was refunded shows its refund', async () => {
    await renderPayment(createHold({ status: 'expired', refundCents: 15000 }));

    expect(await screen.findByText('O pagamento chegou tarde')).toBeOnTheScreen();
    expect(screen.getByText(/Reembolso de R\$ 150,00/)).toBeOnTheScreen();
  });
});

test('a paid renewal opens its plan with a confirmation', async () => {
  mockRoute('GET /renewals/:id', createRenewal({ isDelivered: true }));

  const { waitForRoute } = await renderPayment(createHold(), { purchaseKind: 'renewal' });

  await waitForRoute({ name: 'PlanDetail', params: { planId: 'plan-1' } });
  expect(screen.getByText(/^Renovação paga/)).toBeOnTheScreen();
});
