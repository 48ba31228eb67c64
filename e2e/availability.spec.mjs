import {
  continueToCheckout,
  getButton,
  getPayButton,
  getRadio,
  PIX_HOLD_SECONDS,
  test,
} from './support/booking.mjs';
import { createUniqueEmail, expect, setOffline, updateDeviceState } from './support/index.mjs';
import {
  createDayActions,
  FRIDAY,
  getDayTile,
  getNextWeekday,
  getTile,
  MONDAY,
  openVenue,
  SATURDAY,
  showGrid,
  TUESDAY,
} from './support/venue.mjs';

const MINUTE_MS = 60_000;

test.use({ serverName: 'availability', language: 'en' });

async function openGrid(openApp, court, day, options) {
  const page = await openApp({ email: createUniqueEmail(), ...options });
  await openVenue(page);
  await showGrid(page, court.name, day);
  return page;
}

/** Opens the grid with its 15-second poll disabled, so only the WebSocket can refresh it. */
async function openLiveGrid(openApp, court, day) {
  const page = await openApp({ email: createUniqueEmail() });
  await page.evaluate(() => {
    const startTimer = window.setTimeout;
    const isPollDelay = delayMs => delayMs > 10_000 && delayMs <= 15_000;
    window.setTimeout = (callback, delayMs, ...args) =>
      isPollDelay(delayMs) ? 0 : startTimer(callback, delayMs, ...args);
  });
  await openVenue(page);
  await showGrid(page, court.name, day);
  await expect(getTile(page, '18:00, R$ 150')).toBeEnabled();
  return page;
}

async function selectEvening(page) {
  await getTile(page, '18:00').click();
  await getTile(page, '19:00').click();
  await expect(page.getByRole('status')).toContainText('R$ 300');
}

test('a block shows its slots as unavailable and hides its reason', async ({
  openApp,
  control,
  createApi,
  court,
}) => {
  const saturday = await getNextWeekday(control, SATURDAY);
  const block = await createDayActions(createApi, court, saturday).blockHours(8, 10);

  const page = await openGrid(openApp, court, saturday);

  await expect(getTile(page, '08:00, Unavailable')).toBeDisabled();
  await expect(getTile(page, '09:00, Unavailable')).toBeDisabled();
  await expect(getTile(page, '07:00, R$ 100')).toBeEnabled();
  await expect(getTile(page, '10:00, R$ 100')).toBeEnabled();
  await expect(page.getByText(block.reason)).toHaveCount(0);
});

test.describe('live refresh', () => {
  let tuesdayActions;
  let pages;

  test.beforeEach(async ({ openApp, control, createApi, court }) => {
    const tuesday = await getNextWeekday(control, TUESDAY);
    tuesdayActions = createDayActions(createApi, court, tuesday);
    pages = await Promise.all([
      openLiveGrid(openApp, court, tuesday),
      openLiveGrid(openApp, court, tuesday),
    ]);
  });

  function expectTileOnEveryPage(name) {
    return Promise.all(pages.map(page => expect(getTile(page, name)).toBeVisible()));
  }

  async function holdEvening() {
    const hold = await tuesdayActions.holdHour(18);
    await expectTileOnEveryPage('18:00, On hold');
    return hold;
  }

  test("one player's hold removes the slot from another's selection", async () => {
    const [buyerPage, otherPage] = pages;
    await selectEvening(otherPage);

    await getTile(buyerPage, '19:00').click();
    await continueToCheckout(buyerPage);
    await getPayButton(buyerPage).click();

    await expect(getTile(otherPage, '19:00, On hold')).toBeDisabled();
    await expect(otherPage.getByRole('alert')).toContainText('19:00 was just taken');
    await expect(otherPage.getByRole('status')).toContainText('R$ 150');
  });

  test('a payment turns a held slot into a booked one', async ({ control }) => {
    const hold = await holdEvening();

    await control.sendPaymentEvent(hold.paymentId, 'paid');

    await expectTileOnEveryPage('18:00, Booked');
  });

  test('an expired hold frees its slot', async ({ control }) => {
    await holdEvening();

    await control.advanceClock(PIX_HOLD_SECONDS);

    await expectTileOnEveryPage('18:00, R$ 150');
  });

  test('a released hold frees its slot', async () => {
    const hold = await holdEvening();

    await hold.release();

    await expectTileOnEveryPage('18:00, R$ 150');
  });

  test('a block takes a slot off sale until it is deleted', async () => {
    const block = await tuesdayActions.blockHours(18, 19);
    await expectTileOnEveryPage('18:00, Unavailable');

    await block.delete();
    await expectTileOnEveryPage('18:00, R$ 150');
  });

  test('a price edit updates the tiles, the price range and a selected total', async ({
    court,
  }) => {
    await selectEvening(pages[0]);

    await court.setPrice(18000);

    await expectTileOnEveryPage('18:00, R$ 180');
    await expect(pages[0].getByRole('alert')).toContainText('from R$ 300 to R$ 360');
    await expect(pages[1].getByText('R$ 100 to R$ 180/h')).toBeVisible();
  });
});

test("the player's own hold reads as theirs and resumes its payment", async ({
  openApp,
  control,
  createApi,
  court,
}) => {
  const email = createUniqueEmail();
  const tuesday = await getNextWeekday(control, TUESDAY);
  const page = await openGrid(openApp, court, tuesday, { email });
  await selectEvening(page);

  await createDayActions(createApi, court, tuesday).holdHour(18, email);

  await expect(getTile(page, '18:00, Your hold')).toBeChecked();
  await getButton(page, 'Payment due').click();
  await expect(getButton(page, 'Copy PIX code')).toBeVisible();
});

test('returning from an expired payment scrolls to its hours', async ({
  openApp,
  control,
  createApi,
  court,
}) => {
  const email = createUniqueEmail();
  await createDayActions(createApi, court, await getNextWeekday(control, TUESDAY)).holdHour(
    21,
    email,
  );
  const page = await openApp({ email });
  await getButton(page, 'Payment due').click();
  await expect(getButton(page, 'Copy PIX code')).toBeVisible();
  await control.advanceClock(PIX_HOLD_SECONDS);

  await getButton(page, 'Back to the times').click();

  await expect(getTile(page, '21:00, R$ 150')).toBeChecked();
  await expect(getTile(page, '21:00')).toBeInViewport({ ratio: 1 });
  await expect(getRadio(page, court.name)).toBeInViewport();
});

test('a grid that was offline catches up on reconnection', async ({
  openApp,
  control,
  createApi,
  court,
}) => {
  const tuesday = await getNextWeekday(control, TUESDAY);
  const page = await openLiveGrid(openApp, court, tuesday);
  await setOffline(page, true);
  await expect(page.getByText(/Offline\. Times as of/)).toBeVisible();
  await expect(getTile(page, '18:00, R$ 150')).toBeDisabled();
  await createDayActions(createApi, court, tuesday).holdHour(18);

  await setOffline(page, false);

  await expect(getTile(page, '18:00, On hold')).toBeVisible();
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
});

for (const timezoneId of ['UTC', 'Europe/Lisbon', 'America/Manaus']) {
  test(`a phone in ${timezoneId} shows Friday 21:00 in venue time`, async ({
    openApp,
    control,
    court,
  }) => {
    const friday = await getNextWeekday(control, FRIDAY);
    const page = await openGrid(openApp, court, friday, { timezoneId });

    await getTile(page, '21:00, R$ 150').click();

    await expect(page.getByRole('status')).toContainText(
      `${friday.format('ddd, D MMM')} · 21:00 – 22:00`,
    );
    await expect(getTile(page, '22:00, R$ 100')).toBeVisible();
  });
}

// Each offset puts the phone's clock on the other side of the venue's midnight.
for (const { offsetMinutes, serverTime } of [
  { offsetMinutes: 10, serverTime: { hour: 23, minute: 52 } },
  { offsetMinutes: -10, serverTime: { hour: 0, minute: 2 } },
]) {
  test(`a phone whose clock is off by ${offsetMinutes} minutes shows the server's today`, async ({
    openApp,
    control,
    court,
  }) => {
    const now = (await getNextWeekday(control, MONDAY)).set(serverTime);
    await control.setClock(now.format());
    const page = await openGrid(openApp, court, now);
    const clockOffsetMs = now.valueOf() - Date.now() + offsetMinutes * MINUTE_MS;

    await updateDeviceState(page, { clockOffsetMs });
    await getButton(page, 'Back').click();
    await openVenue(page);
    await getRadio(page, court.name).click();

    await expect(getTile(page, '00:00, R$ 100')).toBeEnabled();
    await expect(getDayTile(page, now)).toHaveAccessibleName(/^Today, Monday/);
    await expect(getDayTile(page, now)).toBeChecked();
  });
}
