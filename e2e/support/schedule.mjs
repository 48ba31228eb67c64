// Steps on the owner's Schedule. Labels match both languages, for the screenshots.
import { expect } from '@playwright/test';
import moment from 'moment-timezone';
import { createUniqueEmail, OWNER_EMAIL } from './accounts.mjs';
import { getButton, getRadio } from './booking.mjs';
import { openOwnerTab } from './dashboard.mjs';

export const SCHEDULE_TAB = /Schedule|Agenda/;
const LONG_PRESS_HINT = /Release to block or book|Solte para bloquear ou reservar/;

/** Selects the day of `time`, which is within the next two weeks, in the date strip. */
export function selectDay(page, time) {
  const day = moment.parseZone(time);
  const weekdays = [
    'Sunday|Domingo',
    'Monday|Segunda',
    'Tuesday|Terça',
    'Wednesday|Quarta',
    'Thursday|Quinta',
    'Friday|Sexta',
    'Saturday|Sábado',
  ];
  return getRadio(page, new RegExp(`(${weekdays[day.day()]})[^,]*, ${day.date()} `))
    .first()
    .click();
}

/** Opens an owner's Schedule, on the day of `time` if given, and waits until it is live. */
export async function openSchedule(openApp, time, ownerEmail = OWNER_EMAIL) {
  const page = await openOwnerTab(openApp, ownerEmail, SCHEDULE_TAB);
  await expect(page.getByText(/^(Live|Ao vivo)$/)).toBeVisible();
  if (time) {
    await selectDay(page, time);
  }
  return page;
}

/** Locates the cell of `courtName` that begins at `startTime` and whose label starts with `state`. */
export function getCell(page, state, courtName, startTime) {
  return getButton(page, new RegExp(`^(${state}).*, ${courtName}, .*${startTime} – `));
}

export function getFreeCell(page, courtName, startTime) {
  return getCell(page, 'Free|Livre', courtName, startTime);
}

/** Long-presses the free hour at `firstTime` and drags to the one at `lastTime`, without releasing. */
export async function dragOverFreeCells(page, courtName, firstTime, lastTime) {
  const lastCell = getFreeCell(page, courtName, lastTime);
  await lastCell.evaluate(element => element.scrollIntoView({ block: 'center', inline: 'center' }));
  await getFreeCell(page, courtName, firstTime).hover();
  await page.mouse.down();
  await expect(page.getByText(LONG_PRESS_HINT)).toBeVisible();
  const { x, y, width, height } = await lastCell.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 4 });
}

/** Has a new player book and pay the R$ 300 range of `court`. */
export async function createPaidBooking({ createApi, control, court }, payMode) {
  const email = createUniqueEmail();
  const api = await createApi(email);
  const { id: courtId, start, end } = court;
  const input = { courtId, start, end, payMode, method: 'pix', expectedTotalCents: 30000 };
  const booking = await api.post('/bookings', input);
  await control.sendPaymentEvent(booking.paymentId, 'paid');
  return { email, api, booking };
}

export async function searchBooking(page, code) {
  await getButton(page, /Find a booking|Buscar reserva/).click();
  await page.getByRole('textbox').fill(code);
  await getButton(page, /^(Search|Buscar)$/).click();
}

export async function pickEndTime(page, time) {
  await getButton(page, /^(End|Fim): /).click();
  await page.getByLabel('Time', { exact: true }).fill(time);
  await getButton(page, /^OK$/).click();
}
