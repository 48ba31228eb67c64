// Steps on Venue detail. Labels match both languages, for the screenshots.
import { expect } from '@playwright/test';
import moment from 'moment-timezone';
import { createUniqueEmail, OWNER_EMAIL } from './accounts.mjs';
import { createHold, getButton, getRadio, VENUE_NAME } from './booking.mjs';

export const [MONDAY, TUESDAY, FRIDAY, SATURDAY] = [1, 2, 5, 6];

/** Returns midnight of the next `weekday` after today, in venue time by the server's clock. */
export async function getNextWeekday(control, weekday) {
  const today = moment.tz((await control.getClock()).now, 'America/Sao_Paulo').startOf('day');
  return today.add(((weekday - today.day() + 6) % 7) + 1, 'days');
}

function createRange(day, startHour, endHour) {
  const formatHour = hour => day.clone().add(hour, 'hours').format();
  return { start: formatHour(startHour), end: formatHour(endHour) };
}

/** Returns API actions on the hours of `court` on `day`. */
export function createDayActions(createApi, court, day) {
  return {
    /** Holds one hour that costs R$ 150. */
    async holdHour(hour, email = createUniqueEmail()) {
      const playerApi = await createApi(email);
      const range = createRange(day, hour, hour + 1);
      const booking = await createHold(playerApi, { id: court.id, ...range }, 15000);
      return { ...booking, release: () => playerApi.post(`/bookings/${booking.id}/release`) };
    },
    async blockHours(startHour, endHour) {
      const ownerApi = await createApi(OWNER_EMAIL);
      const input = { ...createRange(day, startHour, endHour), reason: 'Troca da rede' };
      const block = await ownerApi.post(`/courts/${court.id}/blocks`, input);
      return { ...block, delete: () => ownerApi.delete(`/blocks/${block.id}`) };
    },
  };
}

export function openVenue(page) {
  return getButton(page, new RegExp(`^${VENUE_NAME}`)).click();
}

export function getDayTile(page, day) {
  // The strip can repeat a day of the month; the first one is within a week.
  return getRadio(page, new RegExp(`, ${day.date()} `)).first();
}

/** Locates a slot by its time and its price or state, such as `18:00, Booked`. */
export function getTile(page, name) {
  return page.getByRole('checkbox', { name });
}

export async function showGrid(page, courtName, day) {
  await page.getByRole('radio', { name: courtName, exact: true }).click();
  await getDayTile(page, day).click();
  await expect(page.getByText(/^(Live|Ao vivo)$/)).toBeVisible();
}
