/**
 * Tuesday 2 March 2027, 18:00–20:00, at R$ 150 an hour. Holds start at `SERVER_TIME`.
 *
 * @typedef {import('../api/generated/schema').components['schemas']} Schemas
 */
import { SERVER_TIME } from './mockApi';

export const PIX_CODE = '00020101021226850014br.gov.bcb.pix';
export const CARD_PAGE_URL = 'https://partner.example/card/1';

const HOLD_EXPIRY_TIME = '2027-03-01T10:15:00-03:00';

const SELECTION = {
  venue: {
    id: 'venue-1',
    name: 'Arena Vila Madalena',
    address: 'Rua Harmonia, 820',
    city: 'São Paulo',
    lat: -23.5535,
    lng: -46.6889,
    timeZone: 'America/Sao_Paulo',
  },
  court: { id: 'court-1', name: 'Society 1', sports: ['society'], surface: 'synthetic_grass' },
  date: '2027-03-02',
  start: '2027-03-02T18:00:00-03:00',
  end: '2027-03-02T20:00:00-03:00',
};

/** The `Venue` route parameters that select the slots of these fixtures. */
export const SELECTION_PARAMS = {
  venueId: SELECTION.venue.id,
  courtId: SELECTION.court.id,
  date: SELECTION.date,
  start: SELECTION.start,
  end: SELECTION.end,
};

/** @returns {Schemas['PaymentOption']} */
export function createPaymentOption({
  payMode = 'full',
  dueNowCents = 30000,
  balanceCents = 0,
  maxInstallmentCount = 6,
} = {}) {
  const installmentOptions = Array.from({ length: maxInstallmentCount }, (_, index) => ({
    count: index + 1,
    amountsCents: Array(index + 1).fill(dueNowCents / (index + 1)),
  }));
  return { payMode, dueNowCents, balanceCents, installmentOptions };
}

/** @returns {Schemas['Quote']} */
export function createQuote({ totalCents = 30000, ...overrides } = {}) {
  const halfCents = totalCents / 2;
  return {
    ...SELECTION,
    slotPricesCents: [halfCents, halfCents],
    totalCents,
    paymentOptions: [
      createPaymentOption({ dueNowCents: totalCents }),
      createPaymentOption({ payMode: 'deposit', dueNowCents: halfCents, balanceCents: halfCents }),
    ],
    freeCancellationUntil: '2027-03-01T18:00:00-03:00',
    ...overrides,
  };
}

/** @returns {Schemas['Booking']} A hold on the deposit by PIX. `payment` is merged. */
export function createHold({ payment, method = 'pix', ...overrides } = {}) {
  return {
    ...SELECTION,
    id: 'booking-1',
    code: 'K7M2QD',
    courtId: SELECTION.court.id,
    venueId: SELECTION.venue.id,
    playerId: 'user-1',
    totalCents: 30000,
    paidCents: 0,
    balanceCents: 15000,
    paidOnSiteCents: 0,
    refundCents: 0,
    refunds: [],
    freeCancellationUntil: '2027-03-01T18:00:00-03:00',
    payMode: 'deposit',
    method,
    installments: 1,
    status: 'held',
    holdExpiresAt: HOLD_EXPIRY_TIME,
    paymentId: 'payment-1',
    payment: {
      id: 'payment-1',
      amountCents: 15000,
      method,
      installments: 1,
      status: 'pending',
      pixCode: method === 'pix' ? PIX_CODE : undefined,
      cardPageUrl: method === 'card' ? CARD_PAGE_URL : undefined,
      expiresAt: HOLD_EXPIRY_TIME,
      createdAt: SERVER_TIME,
      ...payment,
    },
    createdAt: SERVER_TIME,
    ...overrides,
  };
}

/** @returns {Schemas['Booking']} A confirmed booking whose deposit is paid. */
export function createBooking(overrides) {
  return createHold({
    status: 'confirmed',
    paidCents: 15000,
    refundCents: 15000,
    payment: { status: 'paid' },
    ...overrides,
  });
}
