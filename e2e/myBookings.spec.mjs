import moment from 'moment-timezone';
import {
  createPaidBooking,
  getButton,
  getHeading,
  getTab,
  test as bookingTest,
} from './support/booking.mjs';
import {
  createUniqueEmail,
  emitPush,
  expect,
  getSystemSheet,
  readSignInCode,
  setOffline,
} from './support/index.mjs';

const test = bookingTest.extend({
  /** A new player who has paid R$ 300 for `court`'s range. */
  player: async ({ createApi, control, court }, use) => {
    const email = createUniqueEmail();
    const api = await createApi(email);
    await use({ email, api, booking: await createPaidBooking(api, control, court) });
  },
});

test.use({ serverName: 'myBookings' });

async function openCancellation(page) {
  await getButton(page, 'Cancelar reserva').click();
  return page.getByRole('dialog', { name: 'Cancelar esta reserva?' });
}

test('My bookings leads to the code, the calendar and the invitation', async ({
  openApp,
  player,
}) => {
  const page = await openApp({ email: player.email, timezoneId: 'Europe/Lisbon' });
  await getTab(page, 'Reservas').click();
  await getButton(page, player.booking.code).click();

  await getButton(page, 'Adicionar ao calendário').click();
  await expect(getSystemSheet(page, 'Calendar')).toContainText(player.booking.start);
  await getButton(getSystemSheet(page, 'Calendar'), 'Save').click();

  await getButton(page, 'Chamar a turma').click();
  await getButton(page, 'Mais um jogador').click();
  await getButton(page, 'Enviar convite').click();
  await expect(getSystemSheet(page, 'Share')).toContainText('18:00 – 20:00');
  await expect(getSystemSheet(page, 'Share')).toContainText('Em 15 jogadores, dá R$ 20,00');
});

test('an early cancellation is refunded in full and moves to Past', async ({
  openApp,
  control,
  player,
}) => {
  const page = await openApp({ email: player.email, path: `/bookings/${player.booking.id}` });
  const sheet = await openCancellation(page);
  await expect(sheet).toContainText(/Você recebe de volta\s*R\$\s300,00/);
  await getButton(sheet, 'Cancelar reserva').click();

  await expect(page.getByText('Você cancelou esta reserva.')).toBeVisible();
  await expect(page.getByText('Concluído', { exact: true })).toBeVisible();
  expect(await control.getPaymentLedger(player.booking.paymentId)).toEqual({
    chargedCents: 30000,
    refundedCents: 30000,
  });

  await getButton(page, 'Voltar').click();
  await getTab(page, 'Reservas').click();
  await expect(getHeading(page, 'Nenhum jogo marcado')).toBeVisible();
  await getTab(page, 'Anteriores').click();
  await expect(getButton(page, /Reembolsada$/)).toBeVisible();
});

test('acceptance check 9: cancelling 12 hours before the start refunds R$ 0', async ({
  openApp,
  control,
  player,
}) => {
  const { id, start, paymentId } = player.booking;
  await control.setClock(moment(start).subtract(12, 'hours').format());
  const page = await openApp({ email: player.email });
  await getTab(page, 'Reservas').click();
  await getButton(page, player.booking.code).click();

  const sheet = await openCancellation(page);
  await expect(sheet).toContainText(/Você recebe de volta\s*R\$\s0,00/);
  await getButton(sheet, 'Cancelar reserva').click();

  await expect(page.getByText('Você cancelou esta reserva.')).toBeVisible();
  expect(await player.api.get(`/bookings/${id}`)).toMatchObject({
    status: 'cancelled',
    refundCents: 0,
    refunds: [],
  });
  expect(await control.getPaymentLedger(paymentId)).toEqual({
    chargedCents: 30000,
    refundedCents: 0,
  });
});

test('a notification arrives live, counts as unread and opens its booking', async ({
  openApp,
  player,
}) => {
  const page = await openApp({ email: player.email, path: '/bookings' });
  await expect(getButton(page, 'Notificações, 1 não lida')).toBeVisible();

  await player.api.post(`/bookings/${player.booking.id}/cancel`, { expectedRefundCents: 30000 });
  await expect(page.getByRole('alert')).toContainText('Reembolso concluído');
  await getButton(page, 'Notificações, 2 não lidas').click();
  await getButton(page, /^Não lida, Reembolso concluído/).click();
  await expect(page.getByText('Você cancelou esta reserva.')).toBeVisible();

  await emitPush(page, {
    title: 'Aviso',
    body: 'Veja suas reservas',
    link: 'temquadra://bookings',
  });
  await getButton(page, /^Ver$/).click();
  await expect(getButton(page, 'Notificações, 1 não lida')).toBeVisible();
});

test('the code is readable after a restart offline', async ({ openApp, player }) => {
  const { code } = player.booking;
  const page = await openApp({ email: player.email });
  await page.waitForFunction(text => JSON.stringify(localStorage).includes(text), code);
  await setOffline(page, true);
  await page.reload();

  await getTab(page, 'Reservas').click();
  await getButton(page, code).click();

  await expect(page.getByLabel(`Código da reserva: ${[...code].join(' ')}`)).toBeVisible();
});

test('a link that arrives signed out opens after sign-in', async ({ openApp, control, player }) => {
  const page = await openApp({ path: `/bookings/${player.booking.id}` });
  await getButton(page, 'Continuar com e-mail').click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(player.email);
  await getButton(page, 'Enviar código').click();
  await page.getByLabel('Código de 6 dígitos').fill(await readSignInCode(control, player.email));

  await expect(getHeading(page, 'Sua reserva')).toBeVisible();
});

test('an unknown link opens the map', async ({ openApp }) => {
  const page = await openApp({ email: createUniqueEmail(), path: '/tournaments/1' });

  await expect(getTab(page, 'Quadras')).toHaveAttribute('aria-selected', 'true');
});
