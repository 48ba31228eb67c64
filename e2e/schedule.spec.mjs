import { getButton, getRadio } from './support/booking.mjs';
import { createUniqueEmail, expect } from './support/index.mjs';
import {
  createPaidBooking,
  dragOverFreeCells,
  getCell,
  getFreeCell,
  openSchedule,
  pickEndTime,
  searchBooking,
} from './support/schedule.mjs';
import { test } from './support/scheduleOwner.mjs';
import { getNextWeekday, getTile, SATURDAY, showGrid } from './support/venue.mjs';

test.use({ serverName: 'schedule', language: 'en' });

/** Opens Saturday of `court` for its owner and, on another device, for a new player. */
async function openSaturday({ openApp, control, court }) {
  const saturday = await getNextWeekday(control, SATURDAY);
  const playerPage = await openApp({ email: createUniqueEmail(), location: court.location });
  await getButton(playerPage, new RegExp(`^${court.venueName}`)).click();
  await showGrid(playerPage, court.name, saturday);
  await expect(getTile(playerPage, '08:00, R$ 100')).toBeEnabled();
  return {
    playerPage,
    ownerPage: await openSchedule(openApp, saturday.format(), court.ownerEmail),
  };
}

async function openPlayerBooking(openApp, email, court) {
  const page = await openApp({ email });
  await page.getByRole('tab', { name: 'Bookings' }).click();
  await getButton(page, new RegExp(court.venueName)).click();
  await expect(page.getByRole('heading', { name: 'Your booking' })).toBeVisible();
  return page;
}

test('acceptance check 7: an owner blocks Saturday 08:00–10:00 and a player sees it as unavailable', async ({
  openApp,
  control,
  court,
}) => {
  const { ownerPage, playerPage } = await openSaturday({ openApp, control, court });

  await dragOverFreeCells(ownerPage, court.name, '08:00', '09:00');
  await ownerPage.mouse.up();
  await ownerPage.getByRole('textbox', { name: 'Reason' }).fill('New net');
  await getButton(ownerPage, 'Block this time').click();

  const block = getCell(ownerPage, 'Blocked, New net', court.name, '08:00');
  await expect(block).toHaveAccessibleName(/08:00 – 10:00$/);
  await expect(getTile(playerPage, '08:00, Unavailable')).toBeDisabled();
  await expect(getTile(playerPage, '09:00, Unavailable')).toBeDisabled();
  await expect(getTile(playerPage, '10:00, R$ 100')).toBeEnabled();

  await block.click();
  await getButton(ownerPage, 'Remove block').click();
  await expect(getTile(playerPage, '08:00, R$ 100')).toBeEnabled();
});

test('acceptance check 12: marking the balance paid makes it 0 on both sides', async ({
  openApp,
  createApi,
  control,
  court,
}) => {
  const ownerPage = await openSchedule(openApp, court.start, court.ownerEmail);
  await expect(getFreeCell(ownerPage, court.name, '18:00')).toBeAttached();
  const { email, api, booking } = await createPaidBooking({ createApi, control, court }, 'deposit');
  const playerPage = await openPlayerBooking(openApp, email, court);
  await expect(playerPage.getByText('Due at the court', { exact: true })).toBeVisible();

  await getCell(ownerPage, '.*150 due', court.name, '18:00').click();
  await getButton(ownerPage, 'Mark balance paid').click();
  await getButton(ownerPage, 'Yes, I received it').click();

  await expect(ownerPage.getByText('Balance due at the court').locator('..')).toContainText(
    'R$ 0,00',
  );
  await expect(playerPage.getByText('Nothing due at the court')).toBeVisible();
  expect(await api.get(`/bookings/${booking.id}`)).toMatchObject({
    balanceCents: 0,
    paidOnSiteCents: 15000,
  });
});

test('blocking over a confirmed booking warns, then cancels and refunds it', async ({
  openApp,
  createApi,
  control,
  court,
}) => {
  const { email, api, booking } = await createPaidBooking({ createApi, control, court }, 'full');
  const playerPage = await openPlayerBooking(openApp, email, court);
  const ownerPage = await openSchedule(openApp, court.start, court.ownerEmail);
  await getFreeCell(ownerPage, court.name, '17:00').click();
  await pickEndTime(ownerPage, '21:00');
  await getRadio(ownerPage, 'Rain').click();

  await getButton(ownerPage, 'Block this time').click();

  await expect(ownerPage.getByRole('dialog', { name: 'Cancel 1 booking?' })).toContainText(
    'R$ 300,00',
  );
  expect(await api.get(`/bookings/${booking.id}`)).toMatchObject({ status: 'confirmed' });

  await getButton(ownerPage, 'Cancel and block').click();

  await expect(getCell(ownerPage, 'Blocked, Rain', court.name, '17:00')).toBeVisible();
  await expect(playerPage.getByText('The venue cancelled this booking.')).toBeVisible();
  // Moving the clock runs the job that sends refunds.
  await control.advanceClock(1);
  await expect
    .poll(() => control.getPaymentLedger(booking.paymentId))
    .toMatchObject({ refundedCents: 30000 });
});

test('an owner finds a booking by its code and cancels it with a reason and a block', async ({
  openApp,
  createApi,
  control,
  court,
}) => {
  const { email, booking } = await createPaidBooking({ createApi, control, court }, 'deposit');
  const playerPage = await openPlayerBooking(openApp, email, court);
  const ownerPage = await openSchedule(openApp, court.start, court.ownerEmail);

  await searchBooking(ownerPage, booking.code.toLowerCase());
  await getButton(ownerPage, 'Cancel booking').click();
  await getRadio(ownerPage, 'Maintenance').click();
  await ownerPage.getByRole('switch', { name: 'Block the time' }).click();
  await getButton(ownerPage, /^Cancel and refund R\$\s150,00/).click();

  await expect(
    playerPage.getByText('The venue cancelled this booking. Reason: Maintenance'),
  ).toBeVisible();
  await expect(ownerPage.getByText('You cancelled this booking.')).toBeVisible();
  await getButton(ownerPage, /^Back$/).click();
  await expect(getCell(ownerPage, 'Blocked, Maintenance', court.name, '18:00')).toBeAttached();
});

test('a weekly customer takes the slot from players until that date is removed', async ({
  openApp,
  control,
  court,
}) => {
  const { ownerPage, playerPage } = await openSaturday({ openApp, control, court });

  await getFreeCell(ownerPage, court.name, '08:00').click();
  await ownerPage.getByRole('tab', { name: 'Off-app booking' }).click();
  await ownerPage.getByRole('textbox', { name: "Customer's name" }).fill('Seu Jorge');
  await ownerPage.getByRole('switch', { name: 'Repeat every week' }).click();
  await getButton(ownerPage, 'Save booking').click();
  await expect(getTile(playerPage, '08:00, Booked')).toBeDisabled();

  const customer = getCell(ownerPage, 'Seu Jorge', court.name, '08:00');
  await customer.click();
  await getButton(ownerPage, 'Remove this date only').click();
  await expect(getTile(playerPage, '08:00, R$ 100')).toBeEnabled();

  await ownerPage.getByRole('tab', { name: 'Week' }).click();
  await getButton(ownerPage, 'Next week').click();
  await expect(customer).toBeAttached();
});
