import {
  continueToCheckout,
  getButton,
  getHeading,
  getPayButton,
  getRadio,
  getSlot,
  getTuesdayRange,
  PIX_HOLD_SECONDS,
  selectRange,
  startPayment,
  test,
} from './support/booking.mjs';
import {
  createUniqueEmail,
  expect,
  readClipboard,
  readSignInCode,
  setOffline,
} from './support/index.mjs';

test.use({ serverName: 'booking' });

async function signUp(page, control, email) {
  await getButton(page, 'Continuar com e-mail').click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await getButton(page, 'Enviar código').click();
  await page.getByLabel('Código de 6 dígitos').fill(await readSignInCode(control, email));
  await page.getByLabel('Nome completo').fill('Ana Souza');
  await page.getByLabel('Celular').fill('11987654321');
  await page.getByLabel('CPF').fill('52998224725');
  await getButton(page, /^Continuar$/).click();
}

test('a new player books a court and pays the deposit by PIX', async ({
  openApp,
  control,
  createApi,
}) => {
  const email = createUniqueEmail();
  const page = await openApp();
  await signUp(page, control, email);

  await selectRange(page, { name: 'Society 1', ...(await getTuesdayRange(control)) });
  await continueToCheckout(page);
  await expect(page.getByText('Total R$ 300,00')).toBeVisible();
  await getRadio(page, 'Sinal de 50%').click();
  const hold = await startPayment(page, await createApi(email));
  await getButton(page, 'Copiar código PIX').click();
  expect(await readClipboard(page)).toBe(hold.payment.pixCode);
  await control.sendPaymentEvent(hold.paymentId, 'paid');

  await expect(getHeading(page, 'Tem quadra!')).toBeVisible();
  await expect(page.getByText(hold.code)).toBeVisible();
  await getButton(page, 'Ver minhas reservas').click();
  await expect(getButton(page, hold.code)).toBeVisible();
});

test('acceptance check 3: Tuesday 18:00–20:00 totals R$ 300', async ({ openCheckout }) => {
  const { page } = await openCheckout();

  await expect(page.getByText('2 horas × R$ 150')).toBeVisible();
  await expect(page.getByText('Total R$ 300,00')).toBeVisible();
});

test('acceptance check 4: the deposit pays R$ 150 and leaves R$ 150', async ({
  openCheckout,
  control,
}) => {
  const { page, api } = await openCheckout();
  await getRadio(page, 'Sinal de 50%').click();
  const hold = await startPayment(page, api);

  await control.sendPaymentEvent(hold.paymentId, 'paid');

  await expect(page.getByText(/^Pago com PIX\s*R\$\s150,00$/)).toBeVisible();
  await expect(page.getByText(/^A pagar na quadra\s*R\$\s150,00$/)).toBeVisible();
});

test('acceptance check 5: an unpaid PIX hold expires and frees its slots', async ({
  openCheckout,
  control,
}) => {
  const { page, api } = await openCheckout();
  const hold = await startPayment(page, api);

  await control.advanceClock(PIX_HOLD_SECONDS);

  await expect(getHeading(page, 'O tempo para pagar acabou')).toBeVisible();
  expect(await api.get(`/bookings/${hold.id}`)).toMatchObject({ status: 'expired' });
  await getButton(page, 'Voltar aos horários').click();
  await expect(getSlot(page, '18:00')).toHaveAccessibleName(/R\$\s150/);
  await expect(getSlot(page, '18:00')).toBeChecked();
});

test('acceptance check 6: of two simultaneous players, one sees "Slot just taken"', async ({
  openCheckout,
}) => {
  const players = [await openCheckout({ language: 'en' }), await openCheckout({ language: 'en' })];

  await Promise.all(players.map(({ page }) => getPayButton(page).click()));

  const outcomes = await Promise.all(
    players.map(({ page }) => getHeading(page, /Pay with PIX|Slot just taken/).textContent()),
  );
  expect([...outcomes].sort()).toEqual(['Pay with PIX', 'Slot just taken']);
  const { page } = players[outcomes.indexOf('Slot just taken')];
  await getButton(page, 'See all times').click();
  await expect(getSlot(page, '18:00')).not.toHaveAccessibleName(/R\$/);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('acceptance check 11: offline, payment is disabled under the banner', async ({
  openCheckout,
}) => {
  const { page } = await openCheckout();

  await setOffline(page, true);

  await expect(page.getByText('Offline. Conecte-se para pagar.')).toBeVisible();
  await expect(getPayButton(page)).toBeDisabled();
  await setOffline(page, false);
  await expect(getPayButton(page)).toBeEnabled();
});

test('a pending payment resumes after a reload with the same code', async ({
  openCheckout,
  control,
}) => {
  const { page, api } = await openCheckout();
  const hold = await startPayment(page, api);

  await page.reload();
  await getButton(page, /^Falta pagar/).click();

  await expect(page.getByText(hold.payment.pixCode)).toBeVisible();
  await control.sendPaymentEvent(hold.paymentId, 'paid');
  await expect(page.getByText(hold.code)).toBeVisible();
});

test('going back and paying again resumes the same hold', async ({ openCheckout }) => {
  const { page, api } = await openCheckout();
  const hold = await startPayment(page, api);

  await getButton(page, /^Voltar$/).click();

  expect(await startPayment(page, api)).toMatchObject({ id: hold.id });
});

test('releasing a hold returns to the grid with the selection', async ({ openCheckout }) => {
  const { page, api } = await openCheckout();
  await startPayment(page, api);

  await getButton(page, 'Desistir e liberar o horário').click();
  await getButton(page, 'Liberar horário').click();

  await expect(getSlot(page, '19:00')).toBeChecked();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await api.get('/holds')).toEqual([]);
});

test("an owner's price change reaches an open Checkout", async ({ openCheckout, court }) => {
  const { page, api } = await openCheckout();

  await court.setPrice(18000);

  await expect(page.getByText('O preço mudou de R$ 300,00 para R$ 360,00')).toBeVisible();
  expect(await startPayment(page, api)).toMatchObject({ totalCents: 36000 });
});
