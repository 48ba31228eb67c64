import {
  createHold,
  getButton,
  getCardPage,
  getHeading,
  getPayButton,
  getRadio,
  PIX_HOLD_SECONDS,
  selectRange,
  startPayment,
  submitCardPage,
  test,
} from '../support/booking.mjs';
import {
  captureInViewport,
  captureOffline,
  captureRequestStates,
} from '../support/captureStates.mjs';
import {
  capture,
  createUniqueEmail,
  expect,
  getSystemSheet,
  setOffline,
} from '../support/index.mjs';

const QUOTE_URL = /\/quote\?/;
const BOOKING_URL = /\/bookings\/[^/]+$/;

test.use({ serverName: 'checkoutShots' });

/** Merges `changes` into the payment of every booking that the page reads from now on. */
function overridePayment(page, changes) {
  return page.route(BOOKING_URL, async route => {
    const response = await route.fetch();
    const booking = await response.json();
    const payment = { ...booking.payment, ...changes };
    await route.fulfill({ response, json: { ...booking, status: 'held', payment } });
  });
}

test('PIX from Checkout to the confirmation', async ({ openCheckout, control }) => {
  const { page, api } = await openCheckout();
  await getRadio(page, '50%').click();
  await capture(page, 'checkout');

  const hold = await startPayment(page, api);
  await capture(page, 'payment-pix');
  await captureOffline(page, 'payment-pix-offline');

  await getButton(page, /Desistir|Give up/).click();
  const keepButton = getButton(page, /Continuar pagando|Keep paying/);
  await captureInViewport(page, keepButton, 'payment-release');
  await keepButton.click();
  await expect(keepButton).toBeHidden();

  await getButton(page, /Copiar|Copy/).click();
  await capture(page, 'payment-pix-copied');

  await page.reload();
  const resumeButton = getButton(page, /Falta pagar|Payment due/);
  await captureInViewport(page, resumeButton, 'map-pending-payment');
  await captureRequestStates(page, BOOKING_URL, 'payment', () => resumeButton.click());

  await control.sendPaymentEvent(hold.paymentId, 'paid');
  await captureInViewport(
    page,
    getHeading(page, /Tem quadra|You have a court/),
    'booking-confirmed',
  );
});

test('loading, then error', async ({ openApp, court }) => {
  const page = await openApp({ email: createUniqueEmail() });
  await selectRange(page, court);
  await captureRequestStates(page, QUOTE_URL, 'checkout', () =>
    getButton(page, /^(Continuar|Continue)$/).click(),
  );
});

test('price change, then offline', async ({ openCheckout, court }) => {
  const { page } = await openCheckout();
  await court.setPrice(18000);
  await captureInViewport(page, page.getByRole('alert'), 'checkout-price-changed');

  await setOffline(page, true);
  await expect(getPayButton(page)).toBeDisabled();
  await capture(page, 'checkout-offline');
});

test('slot taken', async ({ openCheckout, createApi, court }) => {
  const { page } = await openCheckout();
  await createHold(await createApi(createUniqueEmail()), court);

  await getPayButton(page).click();
  // At large text this sheet is taller than the screen.
  const seeAllButton = getButton(page, /Ver todos|See all/);
  await seeAllButton.scrollIntoViewIfNeeded();
  await captureInViewport(page, seeAllButton, 'checkout-slot-taken');
});

test('hold limit', async ({ openCheckout, court }) => {
  const { page, api } = await openCheckout();
  for (const hour of [10, 14]) {
    const [start, end] = [hour, hour + 1].map(value => court.start.replace('T18', `T${value}`));
    await createHold(api, { id: court.id, start, end }, 10000);
  }

  await getPayButton(page).click();
  await expect(getButton(page, /Falta pagar|Payment due/)).toHaveCount(2);
  await captureInViewport(page, getButton(page, /Fechar|Close/), 'checkout-hold-limit');
});

test('card, declined', async ({ openCheckout }) => {
  const { page, api } = await openCheckout();
  await getRadio(page, /Cartão|Credit card/).click();
  await getRadio(page, /^3(x| ×)/).click();
  await capture(page, 'checkout-card');

  await startPayment(page, api);
  await expect(getCardPage(page).getByLabel('CVV')).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await capture(page, 'payment-card');

  await submitCardPage(page, 'recusado');
  await captureInViewport(page, getHeading(page, /não aprovado|declined/), 'payment-failed');
});

test('card page loading', async ({ openCheckout }) => {
  const { page, api } = await openCheckout();
  await getRadio(page, /Cartão|Credit card/).click();
  await overridePayment(page, { cardPageUrl: undefined });
  await startPayment(page, api);
  await capture(page, 'payment-card-loading');
});

test('card page error', async ({ openCheckout }) => {
  const { page, api } = await openCheckout();
  await getRadio(page, /Cartão|Credit card/).click();
  await startPayment(page, api);
  await getButton(page, /^(Voltar|Back)$/).click();
  await getButton(page, /^(Voltar|Back)$/).click();
  const resumeButton = getButton(page, /Falta pagar|Payment due/);
  await expect(resumeButton).toBeVisible();

  await setOffline(page, true);
  await resumeButton.click();
  await expect(getHeading(page, /não abriu|didn't open/)).toBeVisible();
  await capture(page, 'payment-card-error');
});

test('wallet', async ({ openCheckout }) => {
  const { page } = await openCheckout();
  await getRadio(page, 'Apple Pay').click();
  await overridePayment(page, { status: 'pending' });
  await getPayButton(page).click();
  await getButton(getSystemSheet(page, 'Apple Pay'), 'Pay').click();
  await captureInViewport(page, page.getByRole('timer'), 'payment-wallet');

  await page.unrouteAll({ behavior: 'wait' });
  await captureInViewport(
    page,
    getHeading(page, /Tem quadra|You have/),
    'booking-confirmed-in-full',
  );
});

test('waiting for the PIX code, expired, then refunded', async ({
  openCheckout,
  control,
  createApi,
  court,
}) => {
  const { page, api } = await openCheckout();
  await overridePayment(page, { pixCode: undefined });
  const hold = await startPayment(page, api);
  await capture(page, 'payment-pix-waiting');
  await page.unrouteAll({ behavior: 'wait' });

  await control.advanceClock(PIX_HOLD_SECONDS);
  await captureInViewport(page, getHeading(page, /acabou|ran out/), 'payment-expired');

  await createHold(await createApi(createUniqueEmail()), court);
  await control.sendPaymentEvent(hold.paymentId, 'paid');
  await captureInViewport(page, getHeading(page, /tarde|too late/), 'payment-refunded');
});
