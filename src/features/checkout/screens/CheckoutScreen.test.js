import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { api } from '../../../api';
import {
  createBooking,
  createHold,
  createPaymentOption,
  createQuote,
  SELECTION_PARAMS,
} from '../../../testing/bookingFixtures';
import { createProblemResponse, mockRoute } from '../../../testing/mockApi';
import { renderScreen } from '../../../testing/renderScreen';
import { CheckoutScreen } from './CheckoutScreen';

const { courtId, start, end } = SELECTION_PARAMS;
const WALLET_TOKEN = { kind: 'apple_pay', token: 'token-1', billingAddress: { state: 'SP' } };

const getPayButton = () => screen.getByRole('button', { name: /^Pagar/ });
const getRadio = name => screen.getByRole('radio', { name });
const getKey = request => request.headers['idempotency-key'];

function mockRefusal(status, code, extensions) {
  return mockRoute('POST /bookings', () => createProblemResponse(status, code, extensions));
}

async function renderCheckout({ quote = createQuote(), services } = {}) {
  mockRoute('GET /courts/:id/quote', quote);
  const view = await renderScreen(CheckoutScreen, {
    params: { purchaseKind: 'booking', courtId, start, end, expectedTotalCents: 30000 },
    routeNames: ['Payment', 'Venue'],
    services,
  });
  await screen.findByText('Arena Vila Madalena');

  async function pressPay() {
    await view.user.press(getPayButton());
    await waitFor(() => expect(screen.queryByRole('button', { busy: true })).toBeNull());
  }
  return { ...view, pressPay };
}

describe('summary', () => {
  test('shows the court, the hours, the total and the cancellation deadline', async () => {
    await renderCheckout();

    expect(screen.getByText('Society 1 · Grama sintética')).toBeOnTheScreen();
    expect(screen.getByText('Ter, 2 mar · 18:00 – 20:00')).toBeOnTheScreen();
    expect(screen.getByText('2 horas × R$ 150')).toBeOnTheScreen();
    expect(screen.getByText('Total R$ 300,00')).toBeOnTheScreen();
    expect(screen.getByText(/Cancelamento grátis até hoje, 18:00/)).toBeOnTheScreen();
  });

  test.each([undefined, '2027-03-01T09:59:00-03:00'])(
    'says that there is no refund when the deadline is %s',
    async freeCancellationUntil => {
      await renderCheckout({ quote: createQuote({ freeCancellationUntil }) });

      expect(screen.getByText(/não há reembolso/)).toBeOnTheScreen();
    },
  );

  test('offers no deposit or wallet where they are unavailable', async () => {
    await renderCheckout({ quote: createQuote({ paymentOptions: [createPaymentOption()] }) });

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });
});

describe('paying', () => {
  test('holds the slots with the chosen deposit and opens the payment', async () => {
    const requests = mockRoute('POST /bookings', createHold());
    const { user, pressPay, getCurrentRoute } = await renderCheckout();
    await user.press(getRadio(/Sinal de 50%/));
    expect(getPayButton()).toHaveTextContent('Pagar R$ 150,00 com PIX');

    await pressPay();

    expect(requests[0].body).toEqual({
      courtId,
      start,
      end,
      payMode: 'deposit',
      method: 'pix',
      installments: 1,
      expectedTotalCents: 30000,
    });
    expect(getCurrentRoute()).toMatchObject({
      name: 'Payment',
      params: { purchaseKind: 'booking', purchaseId: 'booking-1' },
    });
  });

  test('two presses before a render send one request', async () => {
    const requests = mockRoute('POST /bookings', createHold());
    const { getCurrentRoute } = await renderCheckout();
    const payButton = getPayButton();

    await act(async () => {
      fireEvent.press(payButton);
      fireEvent.press(payButton);
    });
    await waitFor(() => expect(getCurrentRoute().name).toBe('Payment'));

    expect(requests).toHaveLength(1);
  });

  test('is disabled under the Offline banner', async () => {
    const { goOffline } = await renderCheckout();

    await goOffline();

    expect(screen.getByText(/Conecte-se para pagar/)).toBeOnTheScreen();
    expect(getPayButton()).toBeDisabled();
  });
});

describe('Idempotency-Key', () => {
  test('is the same for a retry after an indeterminate outcome', async () => {
    const requests = mockRefusal(503, 'payment_unavailable');
    const { pressPay } = await renderCheckout();

    await pressPay();
    await pressPay();

    expect(getKey(requests[1])).toBe(getKey(requests[0]));
  });

  test('is new after a definitive refusal', async () => {
    const requests = mockRefusal(402, 'payment_refused');
    const { pressPay } = await renderCheckout();

    await pressPay();
    await pressPay();

    expect(getKey(requests[1])).not.toBe(getKey(requests[0]));
  });

  test('is new when the request changes', async () => {
    const requests = mockRefusal(503, 'payment_unavailable');
    const { user, pressPay } = await renderCheckout();

    await pressPay();
    await user.press(getRadio(/Sinal de 50%/));
    await pressPay();

    expect(getKey(requests[1])).not.toBe(getKey(requests[0]));
  });
});

describe('price change', () => {
  const PRICE_NOTICE = /O preço mudou de R\$ 300,00 para R\$ 360,00/;

  test('a refusal shows the new total, which only a new press sends', async () => {
    const requests = mockRefusal(409, 'price_changed', { totalCents: 36000 });
    const { pressPay } = await renderCheckout();
    mockRoute('GET /courts/:id/quote', createQuote({ totalCents: 36000 }));

    await pressPay();
    await screen.findByText(PRICE_NOTICE);
    await pressPay();

    expect(requests.map(({ body }) => body.expectedTotalCents)).toEqual([30000, 36000]);
  });

  test('a live update shows the new total', async () => {
    const { store } = await renderCheckout();
    mockRoute('GET /courts/:id/quote', createQuote({ totalCents: 36000 }));

    await act(async () => store.dispatch(api.util.invalidateTags(['slots'])));

    expect(await screen.findByText(PRICE_NOTICE)).toBeOnTheScreen();
    expect(getPayButton()).toHaveTextContent('Pagar R$ 360,00 com PIX');
  });
});

describe('refused hold', () => {
  test('choosing an alternative to a taken slot updates Checkout and keeps the choices', async () => {
    const court = { id: 'court-2', name: 'Society 2', surface: 'sand' };
    mockRefusal(409, 'slot_taken', {
      alternatives: [{ courtId: court.id, courtName: court.name, start, end, totalCents: 24000 }],
    });
    const { user, pressPay } = await renderCheckout({
      quote: ({ params }) =>
        createQuote(params.id === court.id ? { court, totalCents: 24000 } : {}),
    });
    await user.press(getRadio(/Sinal de 50%/));
    await pressPay();

    await user.press(screen.getByRole('button', { name: /mesmo horário/ }));

    expect(await screen.findByText('Society 2 · Areia')).toBeOnTheScreen();
    expect(getPayButton()).toHaveTextContent('Pagar R$ 120,00 com PIX');
    expect(screen.queryByText(/O preço mudou/)).toBeNull();
  });

  test('"see all" returns to the grid after a taken slot', async () => {
    mockRefusal(409, 'slot_taken');
    const { user, pressPay, getCurrentRoute } = await renderCheckout();
    await pressPay();

    await user.press(screen.getByRole('button', { name: 'Ver todos os horários' }));

    expect(getCurrentRoute()).toMatchObject({ name: 'Venue', params: SELECTION_PARAMS });
  });

  test('the hold limit leads to a pending payment', async () => {
    mockRefusal(409, 'hold_limit_reached');
    mockRoute('GET /holds', [createHold({ id: 'booking-7' })]);
    const { user, pressPay, getCurrentRoute } = await renderCheckout();
    await pressPay();

    await user.press(await screen.findByRole('button', { name: /Falta pagar/ }));

    expect(getCurrentRoute().params.purchaseId).toBe('booking-7');
  });

  test('the unpaid-hold limit says when to try again', async () => {
    mockRefusal(429, 'too_many_unpaid_holds', { retryAfterSeconds: 1500 });
    mockRoute('GET /holds', []);
    const { pressPay } = await renderCheckout();

    await pressPay();

    expect(screen.getByText(/25 min/)).toBeOnTheScreen();
  });
});

describe('card', () => {
  test.each([
    ['the chosen count', /Valor total/, 6],
    ["the deposit's maximum", /Sinal de 50%/, 3],
    ['one for PIX', /PIX/, 1],
  ])('sends %s as instalments', async (_description, lastRadioName, expectedCount) => {
    const requests = mockRoute('POST /bookings', createHold());
    const deposit = { payMode: 'deposit', dueNowCents: 15000, maxInstallmentCount: 3 };
    const { user, pressPay } = await renderCheckout({
      quote: createQuote({ paymentOptions: [createPaymentOption(), createPaymentOption(deposit)] }),
    });
    await user.press(getRadio(/Cartão de crédito/));
    await user.press(getRadio('6x de R$ 50,00'));
    await user.press(getRadio(lastRadioName));

    await pressPay();

    expect(requests[0].body.installments).toBe(expectedCount);
  });
});

describe('wallet', () => {
  async function payWithWallet(requestPayment) {
    const wallet = { getAvailableKind: async () => 'apple_pay', requestPayment };
    const { user, pressPay } = await renderCheckout({ services: { wallet } });
    await user.press(getRadio(/Apple Pay/));
    await pressPay();
  }

  test.each([
    ['a confirmation', createBooking(), true],
    ['a decline', createHold({ status: 'cancelled', cancellationCause: 'payment_failed' }), false],
    ['a refusal', () => createProblemResponse(409, 'slot_taken'), false],
  ])('sends the token and completes the sheet after %s', async (_outcome, response, isSuccess) => {
    const requests = mockRoute('POST /bookings', response);
    const complete = jest.fn().mockResolvedValue();

    await payWithWallet(async () => ({ walletToken: WALLET_TOKEN, complete }));

    expect(requests[0].body).toMatchObject({ method: 'wallet', wallet: WALLET_TOKEN });
    expect(complete).toHaveBeenCalledWith(isSuccess);
  });

  test('dismissing the sheet holds nothing', async () => {
    const requests = mockRoute('POST /bookings', createBooking());

    await payWithWallet(async () => null);

    expect(requests).toEqual([]);
  });

  test('a failure of the sheet is shown', async () => {
    await payWithWallet(() => Promise.reject(new Error('merchant not configured')));

    expect(screen.getByRole('alert')).toHaveTextContent(/Nada foi cobrado/);
  });
});
