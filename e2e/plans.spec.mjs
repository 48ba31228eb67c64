import { getButton, getHeading, getPayButton, getSlot, test } from './support/booking.mjs';
import { createUniqueEmail, expect } from './support/index.mjs';
import {
  buyPlan,
  openPlan,
  openPlanList,
  openPlanSetup,
  selectWednesdayEvening,
  WEDNESDAY,
} from './support/plans.mjs';
import { getCell, openSchedule, selectDay } from './support/schedule.mjs';
import { getNextWeekday } from './support/venue.mjs';

test.use({ serverName: 'plans', language: 'en' });

// On a Monday, the first Wednesday is the same one for the app and the tests, and is refundable.
test.beforeEach(async ({ control }) => {
  const monday = await getNextWeekday(control, 1);
  await control.setClock(monday.hour(10).format());
});

async function buyPlanAsNewPlayer({ createApi, control, court }) {
  const email = createUniqueEmail();
  return { email, plan: await buyPlan(await createApi(email), control, court) };
}

async function openPlanDetail(openApp, email) {
  const page = await openApp({ email });
  await openPlanList(page);
  await openPlan(page);
  return page;
}

async function startPlanPayment(page, court) {
  await openPlanSetup(page, court);
  await selectWednesdayEvening(page);
  await getButton(page, /^Continue$/).click();
  await getPayButton(page).click();
  await expect(page.getByRole('timer')).toBeVisible();
}

test("acceptance check 8: a Wednesday 19:00 plan makes four bookings, marked monthly on the owner's grid", async ({
  openApp,
  createApi,
  control,
  court,
}) => {
  const email = createUniqueEmail();
  const api = await createApi(email);
  const page = await openApp({ email });
  await startPlanPayment(page, court);
  const [hold] = await api.get('/plan-holds');

  await control.sendPaymentEvent(hold.paymentId, 'paid');

  await expect(getHeading(page, 'The slot is yours!')).toBeVisible();
  await getButton(page, 'See my bookings').click();
  await expect(getButton(page, new RegExp(`${court.name}.*19:00 – 20:00`))).toHaveCount(4);
  expect((await control.getPaymentLedger(hold.paymentId)).chargedCents).toBe(60000);
  const ownerPage = await openSchedule(openApp);
  for (const game of hold.games) {
    await selectDay(ownerPage, game.start);
    await expect(getCell(ownerPage, '.*Monthly', court.name, '19:00')).toBeVisible();
  }
});

test('an unpaid plan is resumed after a restart, and released back to its selection', async ({
  openApp,
  court,
}) => {
  const page = await openApp({ email: createUniqueEmail() });
  await startPlanPayment(page, court);

  await page.reload();
  await openPlanSetup(page, court);
  await selectWednesdayEvening(page);
  await getButton(page, /^Payment due.*Wednesdays/).click();
  await getButton(page, 'Give up and release the dates').click();
  await getButton(page, /^Release dates$/).click();

  await expect(getSlot(page, '19:00')).toBeChecked();
  await expect(getButton(page, /^Payment due/)).toBeHidden();
});

test('a player cancels one date for its share, then the plan from the next cycle', async ({
  openApp,
  createApi,
  control,
  court,
}) => {
  const { email, plan } = await buyPlanAsNewPlayer({ createApi, control, court });
  const page = await openPlanDetail(openApp, email);

  await getButton(page, /^Wed, .*, Paid$/)
    .nth(1)
    .click();
  await getButton(page, /^Cancel booking$/).click();
  await expect(getButton(page, 'Keep booking')).toBeInViewport({ ratio: 0.99 });
  await getButton(page, /^Cancel booking$/)
    .last()
    .click();
  await expect(getButton(page, 'Keep booking')).toBeHidden();
  await getButton(page, /^Back$/).click();
  await expect(getButton(page, /^Wed, .*, Cancelled$/)).toBeVisible();
  await getButton(page, 'Cancel plan').click();
  await getButton(page, 'Stop renewing').click();

  await expect(page.getByText(/^You stopped the renewal/)).toBeVisible();
  await expect
    .poll(() => control.getPaymentLedger(plan.paymentId))
    .toEqual({ chargedCents: 60000, refundedCents: 15000 });
});

test('an owner ends a plan from the grid, and the player is refunded', async ({
  openApp,
  createApi,
  control,
  court,
}) => {
  const { plan } = await buyPlanAsNewPlayer({ createApi, control, court });
  const page = await openSchedule(openApp, (await getNextWeekday(control, WEDNESDAY)).format());

  await getCell(page, '.*Monthly', court.name, '19:00').click();
  await getButton(page, 'End plan').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('New turf');
  await getButton(page, /^End and refund R\$\s600,00/).click();

  await expect(page.getByText(/^You ended this plan/)).toBeVisible();
  await expect
    .poll(() => control.getPaymentLedger(plan.paymentId))
    .toEqual({ chargedCents: 60000, refundedCents: 60000 });
});

test('a player pays a due renewal by PIX and gets the next four dates', async ({
  openApp,
  createApi,
  control,
  court,
}) => {
  const { email, plan } = await buyPlanAsNewPlayer({ createApi, control, court });
  await control.setClock(plan.nextChargeAt);
  const page = await openPlanDetail(openApp, email);

  await getButton(page, /^Renew for R\$\s600,00/).click();
  await getPayButton(page).click();
  await expect(page.getByRole('timer')).toBeVisible();
  const { paymentId } = await (await createApi(email)).get(`/monthly-plans/${plan.id}`);
  await control.sendPaymentEvent(paymentId, 'paid');

  await expect(getButton(page, /^Wed, .*, Paid$/)).toHaveCount(4);
});
