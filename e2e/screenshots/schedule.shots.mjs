import { getButton, getRadio, test } from '../support/booking.mjs';
import {
  captureOffline,
  captureRequestStates,
  captureSheet,
  captureVisible,
  closeSheet,
} from '../support/captureStates.mjs';
import { createDraftOwner, openOwnerTab } from '../support/dashboard.mjs';
import { capture, expect, OWNER_EMAIL } from '../support/index.mjs';
import { pressBack } from '../support/ownerVenue.mjs';
import {
  createPaidBooking,
  dragOverFreeCells,
  getCell,
  getFreeCell,
  openSchedule,
  pickEndTime,
  SCHEDULE_TAB,
  searchBooking,
} from '../support/schedule.mjs';
import { COURT_INPUT } from '../support/scheduleOwner.mjs';
import { createDayActions, getNextWeekday, MONDAY } from '../support/venue.mjs';

const SCHEDULE_URL = /\/schedule\?/;
const VENUE_URL = /\/venues\/[\w-]+$/;
const BOOKING_URL = /\/bookings\/[\w-]+$/;

test.use({ serverName: 'schedule' });

const getAddButton = page => getButton(page, /Block or book a time|Bloquear ou reservar um/);

async function discardForm(page) {
  await closeSheet(page);
  await pressBack(page);
  await getButton(page, /^(Discard|Descartar)$/).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('day, week and entries', async ({ openApp, createApi, control }) => {
  const monday = await getNextWeekday(control, MONDAY);
  await control.setClock(monday.clone().hour(17).minute(42).format());
  const ownerApi = await createApi(OWNER_EMAIL);
  const [venue] = (await ownerApi.get('/owner/venues')).items;
  const [firstCourt] = venue.courts;
  const formatHour = hour => monday.clone().hour(hour).format();
  const block = { start: formatHour(17), end: formatHour(22), reason: 'Troca da rede' };
  const schedule = await ownerApi.get(`/venues/${venue.id}/schedule`, {
    date: monday.format('YYYY-MM-DD'),
  });
  const confirmedSourceIds = schedule.courts[0].days[0].entries.map(
    entry => entry.bookingId ?? entry.sourceId,
  );
  // Frees the evening of the first court for the block, the hold and the drag.
  const { id } = await ownerApi.post(`/courts/${firstCourt.id}/blocks`, {
    ...block,
    confirmedSourceIds,
  });
  await ownerApi.delete(`/blocks/${id}`);
  const actions = createDayActions(createApi, firstCourt, monday);
  await actions.blockHours(17, 19);
  await actions.holdHour(19);

  const page = await openSchedule(openApp);
  await expect(getAddButton(page)).toBeVisible();
  await capture(page, 'schedule-day');

  await getCell(page, 'Blocked|Bloqueio', firstCourt.name, '17:00').click();
  await captureSheet(page, 'schedule-block');
  await closeSheet(page);
  await getCell(page, 'Held|Em pagamento', firstCourt.name, '19:00').click();
  await captureSheet(page, 'schedule-hold');
  await closeSheet(page);
  await getButton(page, /^Pelada do Seu Jorge/).click();
  await captureSheet(page, 'schedule-customer');
  await closeSheet(page);

  await dragOverFreeCells(page, firstCourt.name, '20:00', '21:00');
  await capture(page, 'schedule-drag');
  await captureRequestStates(page, VENUE_URL, 'schedule-form', () => page.mouse.up());
  await captureVisible(page, getRadio(page, /Rain|Chuva/), 'schedule-form-block');
  await page.getByRole('tab', { name: /Off-app|por fora/ }).click();
  await capture(page, 'schedule-form-customer');
  const saveButton = getButton(page, /Save booking|Salvar reserva/);
  await captureOffline(page, 'schedule-form-offline');
  await saveButton.click();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await capture(page, 'schedule-form-invalid');
  await page.getByRole('textbox').first().fill('Turma do Zé');
  await pickEndTime(page, '23:00');
  await getRadio(page, 'Society 2').click();
  await saveButton.click();
  await captureSheet(page, 'schedule-taken');
  await discardForm(page);

  await page.getByRole('tab', { name: /Week|Semana/ }).click();
  await getRadio(page, 'Society 2').click();
  await expect(getButton(page, /^Time da Padaria/)).toBeAttached();
  await capture(page, 'schedule-week');

  await captureOffline(page, 'schedule-offline');
});

test('booking, cancellation and conflict', async ({ openApp, createApi, control, court }) => {
  const { booking } = await createPaidBooking({ createApi, control, court }, 'deposit');
  const page = await openSchedule(openApp, court.start);
  await dragOverFreeCells(page, court.name, '17:00', '17:00');
  await page.mouse.up();
  await pickEndTime(page, '21:00');
  await getRadio(page, /Rain|Chuva/).click();
  await getButton(page, /Block this time|Bloquear horário/).click();
  await captureSheet(page, 'schedule-conflict');
  await discardForm(page);
  await capture(page, 'schedule-scrolled');

  await searchBooking(page, 'AAAAAA');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'schedule-search');
  await captureOffline(page, 'schedule-search-offline');
  await page.getByRole('textbox').fill(booking.code);
  await page.getByRole('textbox').press('Enter');
  const balanceButton = getButton(page, /Mark balance paid|Marcar saldo/);
  await expect(balanceButton).toBeVisible();
  await capture(page, 'owner-booking');
  await captureOffline(page, 'owner-booking-offline');
  await balanceButton.click();
  await captureSheet(page, 'owner-booking-balance');
  await getButton(page, /Yes, I received|Sim, recebi/).click();
  const toast = page.getByText(/Balance marked as paid|Saldo marcado como pago/);
  await expect(toast).toBeVisible();
  await expect(toast).toBeHidden();
  await capture(page, 'owner-booking-paid');

  await getButton(page, /Cancel booking|Cancelar reserva/).click();
  await getRadio(page, /Rain|Chuva/).click();
  const refundButton = getButton(page, /Cancel and refund|Cancelar e devolver/);
  await captureOffline(page, 'owner-booking-cancellation-offline');
  await capture(page, 'owner-booking-cancellation');
  await refundButton.click();
  await expect(page.getByText(/^(Cancelled|Cancelada)$/)).toBeVisible();
  await capture(page, 'owner-booking-cancelled');
});

test('schedule loading, then error', async ({ openApp }) => {
  const page = await openSchedule(openApp);
  await expect(getAddButton(page)).toBeVisible();
  await captureRequestStates(page, SCHEDULE_URL, 'schedule', () =>
    page.getByRole('tab', { name: /Week|Semana/ }).click(),
  );
});

test('booking loading, then error', async ({ openApp }) => {
  const page = await openSchedule(openApp);
  await captureRequestStates(page, BOOKING_URL, 'owner-booking', () =>
    getButton(page, /, (Paid|Pago), /)
      .first()
      .click(),
  );
});

test('venue without courts', async ({ openApp, createApi }) => {
  const page = await openOwnerTab(openApp, await createDraftOwner(createApi), SCHEDULE_TAB);
  await expect(getButton(page, /Add a court|Cadastrar quadra/)).toBeVisible();
  await capture(page, 'schedule-empty');
});

test('twenty courts keep their headings and the time axis in view', async ({
  openApp,
  createApi,
  control,
}) => {
  const email = await createDraftOwner(createApi);
  const api = await createApi(email);
  const [venue] = (await api.get('/owner/venues')).items;
  for (let number = 1; number <= 20; number += 1) {
    const openingHours = {
      ...Array(7).fill([{ open: number % 2 ? '06:00' : '18:00', close: '23:00' }]),
    };
    await api.post(`/venues/${venue.id}/courts`, {
      ...COURT_INPUT,
      name: `Quadra coberta de areia ${number}`,
      openingHours,
    });
  }
  const page = await openSchedule(openApp, (await getNextWeekday(control, MONDAY)).format(), email);

  const lastCell = getFreeCell(page, 'Quadra coberta de areia 20', '19:00');
  await getFreeCell(page, 'Quadra coberta de areia 1', '19:00').hover();
  await expect(lastCell).not.toBeAttached();

  await page.mouse.wheel(5000, 0);
  await lastCell.scrollIntoViewIfNeeded();

  await expect(page.getByText('Quadra coberta de areia 20')).toBeInViewport();
  await expect(page.getByText('19:00', { exact: true })).toBeInViewport();
  await capture(page, 'schedule-twenty-courts');
});
