// Steps of monthly plans. Labels match both languages, for the screenshots.
import { expect } from '@playwright/test';
import { getButton, getRadio, getSlot } from './booking.mjs';
import { getNextWeekday, openVenue } from './venue.mjs';

export const WEDNESDAY = 3;

/** From the map, opens the plan setup of `court`. */
export async function openPlanSetup(page, court) {
  await openVenue(page);
  await page.getByRole('radio', { name: court.name, exact: true }).click();
  await getButton(page, /Joga toda semana|Play every week/).click();
}

export async function selectWednesdayEvening(page) {
  await getRadio(page, /^(Quarta-feira|Wednesday)$/).click();
  await getSlot(page, '19:00').click();
  await expect(page.getByText(/^(Suas próximas|Your next) 4/)).toBeVisible();
}

/** Buys Wednesdays at 19:00 by PIX through the API, and returns the active plan. */
export async function buyPlan(api, control, court) {
  const hold = await api.post('/monthly-plans', {
    courtId: court.id,
    startDate: (await getNextWeekday(control, WEDNESDAY)).format('YYYY-MM-DD'),
    startTime: '19:00',
    hourCount: 1,
    method: 'pix',
    expectedTotalCents: 60000,
  });
  await control.sendPaymentEvent(hold.paymentId, 'paid');
  return api.get(`/monthly-plans/${hold.id}`);
}

export async function openPlanList(page) {
  await page.getByRole('tab', { name: /^(Reservas|Bookings)/ }).click();
  await page.getByRole('tab', { name: /^(Mensais|Monthly plans)$/ }).click();
}

export function openPlan(page) {
  return getButton(page, /, (Quartas|Wednesdays) · 19:00/).click();
}
