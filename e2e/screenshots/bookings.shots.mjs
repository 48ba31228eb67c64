import {
  createHold,
  createPaidBooking,
  getButton,
  getHeading,
  getTab,
  test,
} from '../support/booking.mjs';
import { captureInViewport, captureOffline, captureVisible } from '../support/captureStates.mjs';
import {
  capture,
  createUniqueEmail,
  expect,
  OWNER_EMAIL,
  PLAYER_EMAIL,
  setOffline,
  updateDeviceState,
} from '../support/index.mjs';

const CANCEL_LABEL = /Cancelar reserva|Cancel booking/;
const RETRY_LABEL = /Tentar de novo|Try again/;
const NEXT_GAME_LABEL = /Código da reserva|Booking code/;

test.use({ serverName: 'bookingsShots' });

test('the lists, the detail and the invitation', async ({ openApp, createApi, court }) => {
  const page = await openApp({ email: PLAYER_EMAIL, path: '/bookings' });
  await captureInViewport(page, getButton(page, NEXT_GAME_LABEL), 'bookings-upcoming');

  const api = await createApi(PLAYER_EMAIL);
  const hold = await createHold(api, court);
  await captureInViewport(page, getButton(page, /Falta pagar|Payment due/), 'bookings-pending');
  await api.post(`/bookings/${hold.id}/release`);

  await getTab(page, /Anteriores|Past/).click();
  const playedGame = getButton(page, /Concluída$|Completed$/).first();
  await captureInViewport(page, playedGame, 'bookings-past');
  await playedGame.click();
  await captureInViewport(page, getButton(page, /Reservar de novo|Book again/), 'booking-played');
  await getButton(page, /^(Voltar|Back)$/).click();

  await getTab(page, /Próximas|Upcoming/).click();
  await captureOffline(page, 'bookings-offline');
  await getButton(page, NEXT_GAME_LABEL).click();
  await capture(page, 'booking-detail');
  await captureOffline(page, 'booking-detail-offline');

  await getButton(page, /Chamar a turma|Invite friends/).click();
  await captureInViewport(page, getButton(page, /Enviar convite|Send invitation/), 'invitation');
});

test('cancellations and their notifications', async ({ openApp, createApi, control, court }) => {
  const email = createUniqueEmail();
  const api = await createApi(email);
  const booking = await createPaidBooking(api, control, court);
  const page = await openApp({ email, path: `/bookings/${booking.id}` });

  await updateDeviceState(page, { isCalendarDenied: true });
  await getButton(page, /calendário|calendar/).click();
  const closeButton = getButton(page, /^(Fechar|Close)$/);
  await captureInViewport(page, closeButton, 'booking-calendar-denied');
  await closeButton.click();
  await expect(closeButton).toBeHidden();

  await getButton(page, CANCEL_LABEL).click();
  const keepButton = getButton(page, /Manter reserva|Keep booking/);
  await captureInViewport(page, keepButton, 'booking-cancellation');
  await getButton(page.getByRole('dialog'), CANCEL_LABEL).click();
  await expect(keepButton).toBeHidden();
  await expect(page.getByText(/^(Concluído|Completed)$/)).toBeVisible();
  await captureInViewport(
    page,
    page.getByText(/^(Você cancelou|You cancelled)/),
    'booking-refunded',
  );

  await getButton(page, /^(Voltar|Back)$/).click();
  await getTab(page, /Reservas|Bookings/).click();
  await api.post('/notifications/read');
  const secondBooking = await createPaidBooking(api, control, court);
  await captureInViewport(page, page.getByRole('alert'), 'notification-toast');

  await getButton(page, /^(Notificações|Notifications)/).click();
  const ownerApi = await createApi(OWNER_EMAIL);
  await ownerApi.post(`/bookings/${secondBooking.id}/owner-cancellation`, {
    reason: 'A chuva alagou o campo.',
  });
  const unreadRows = getButton(page, /^(Não lida|Unread)/);
  await expect(unreadRows).toHaveCount(3);
  await capture(page, 'notifications');
  await unreadRows.first().click();
  await expect(page.getByRole('alert').filter({ hasText: secondBooking.code })).toBeHidden();
  await captureInViewport(
    page,
    page.getByText(/(Motivo|Reason): A chuva/).last(),
    'booking-cancelled-by-owner',
  );
});

for (const [name, path, url] of [
  ['bookings', '/bookings', /\/bookings\?/],
  ['notifications', '/notifications', /\/notifications$/],
  ['booking', `/bookings/${crypto.randomUUID()}`, /\/bookings\/[^/]+$/],
]) {
  test(`${name} while loading and after an error`, async ({ openApp, server }) => {
    // Starting offline keeps the cache empty until the route is in place.
    const page = await openApp({ email: createUniqueEmail(), deviceState: { isOffline: true } });
    let releaseResponse;
    const responseGate = new Promise(resolve => {
      releaseResponse = resolve;
    });
    await page.route(
      requestUrl => requestUrl.origin === server.apiUrl && url.test(requestUrl.href),
      async route => {
        await responseGate;
        await route.fulfill({ status: 503, headers: { 'Access-Control-Allow-Origin': '*' } });
      },
    );
    await setOffline(page, false);
    await page.goto(path);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await capture(page, `${name}-loading`);

    releaseResponse();
    await captureInViewport(page, getButton(page, RETRY_LABEL), `${name}-error`);
  });
}

test('the empty lists', async ({ openApp }) => {
  const page = await openApp({ email: createUniqueEmail(), path: '/bookings' });
  await captureInViewport(page, getHeading(page, /Nenhum jogo|No games/), 'bookings-empty');
  await getTab(page, /Anteriores|Past/).click();
  await captureVisible(page, getHeading(page, /Nada por aqui|Nothing here/), 'bookings-past-empty');

  await getButton(page, /^(Notificações|Notifications)$/).click();
  await captureInViewport(
    page,
    getHeading(page, /Nenhuma novidade|No news/),
    'notifications-empty',
  );
});

test('a late cancellation', async ({ openApp, createApi, control, court }) => {
  const email = createUniqueEmail();
  const booking = await createPaidBooking(await createApi(email), control, court);
  await control.setClock(court.start.replace('T18', 'T06'));
  const page = await openApp({ email, path: `/bookings/${booking.id}` });

  await getButton(page, CANCEL_LABEL).click();
  await captureInViewport(
    page,
    getButton(page, /Manter reserva|Keep booking/),
    'booking-cancellation-late',
  );
});
