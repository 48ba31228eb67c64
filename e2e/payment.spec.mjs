import {
  continueToCheckout,
  createHold,
  getButton,
  getHeading,
  getPayButton,
  getRadio,
  getSlot,
  PIX_HOLD_SECONDS,
  startPayment,
  submitCardPage,
  test,
} from './support/booking.mjs';
import { createUniqueEmail, expect, getSystemSheet } from './support/index.mjs';

test.use({ serverName: 'payment' });

async function expireHold(page, control) {
  await control.advanceClock(PIX_HOLD_SECONDS);
  await expect(getHeading(page, 'O tempo para pagar acabou')).toBeVisible();
}

test('PIX pays the full amount', async ({ openCheckout, control }) => {
  const { page, api } = await openCheckout();
  const { paymentId } = await startPayment(page, api);

  await control.sendPaymentEvent(paymentId, 'paid');

  await expect(page.getByText('Nada a pagar na quadra')).toBeVisible();
  expect(await control.getPaymentLedger(paymentId)).toMatchObject({ chargedCents: 30000 });
});

test('a card pays in three instalments on the hosted page', async ({ openCheckout, control }) => {
  const { page, api } = await openCheckout();
  await getRadio(page, 'Cartão de crédito').click();
  await getRadio(page, '3x de R$ 100,00').click();
  const { paymentId } = await startPayment(page, api);

  await submitCardPage(page, 'aprovado');

  await expect(page.getByText('Pago com cartão em 3x')).toBeVisible();
  expect(await control.getPaymentLedger(paymentId)).toMatchObject({ chargedCents: 30000 });
});

for (const [walletKind, walletName] of [
  ['apple_pay', 'Apple Pay'],
  ['google_pay', 'Google Pay'],
]) {
  test(`${walletName} pays through its sheet`, async ({ openCheckout }) => {
    const { page } = await openCheckout({ deviceState: { walletKind } });
    await getRadio(page, walletName).click();
    await getPayButton(page).click();

    await getButton(getSystemSheet(page, walletName), 'Pay').click();

    await expect(page.getByText(/^Pago com carteira digital\s*R\$\s300,00$/)).toBeVisible();
  });
}

test('a declined card keeps the selection for a new hold', async ({ openCheckout }) => {
  const { page, api } = await openCheckout();
  await getRadio(page, 'Cartão de crédito').click();
  const failedHold = await startPayment(page, api);

  await submitCardPage(page, 'recusado');

  await expect(getHeading(page, 'Pagamento não aprovado')).toBeVisible();
  await getButton(page, 'Voltar aos horários').click();
  await expect(getSlot(page, '18:00')).toBeChecked();
  await continueToCheckout(page);
  const newHold = await startPayment(page, api);
  expect(newHold.id).not.toBe(failedHold.id);
});

test('a late payment confirms slots that are still free', async ({ openCheckout, control }) => {
  const { page, api } = await openCheckout();
  const hold = await startPayment(page, api);
  await expireHold(page, control);

  await control.sendPaymentEvent(hold.paymentId, 'paid');

  await expect(page.getByText(hold.code)).toBeVisible();
});

test('a late payment for slots that were taken is refunded', async ({
  openCheckout,
  control,
  createApi,
  court,
}) => {
  const { page, api } = await openCheckout();
  const { paymentId } = await startPayment(page, api);
  await expireHold(page, control);
  await createHold(await createApi(createUniqueEmail()), court);

  await control.sendPaymentEvent(paymentId, 'paid');

  await expect(getHeading(page, 'O pagamento chegou tarde')).toBeVisible();
  await expect(page.getByText('Reembolso de R$ 300,00')).toBeVisible();
  await control.advanceClock(60);
  await expect
    .poll(() => control.getPaymentLedger(paymentId))
    .toMatchObject({ chargedCents: 30000, refundedCents: 30000 });
});
