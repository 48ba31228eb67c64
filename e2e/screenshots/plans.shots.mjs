import {
  getButton,
  getHeading,
  getPayButton,
  getRadio,
  getTab,
  test,
} from '../support/booking.mjs';
import { captureOffline, captureRequestStates, captureVisible } from '../support/captureStates.mjs';
import { capture, createUniqueEmail, expect } from '../support/index.mjs';
import {
  buyPlan,
  openPlan,
  openPlanList,
  openPlanSetup,
  selectWednesdayEvening,
  WEDNESDAY,
} from '../support/plans.mjs';
import { getCell, openSchedule } from '../support/schedule.mjs';
import { createDayActions, getNextWeekday, openVenue } from '../support/venue.mjs';

const OPTIONS_URL = /\/plan-options/;

test.use({ serverName: 'planShots' });

test('from the banner to the confirmation', async ({ openApp, createApi, control, court }) => {
  const wednesday = await getNextWeekday(control, WEDNESDAY);
  await createDayActions(createApi, court, wednesday.clone().add(1, 'week')).blockHours(18, 19);
  const email = createUniqueEmail();
  const page = await openApp({ email });
  await openVenue(page);
  await getButton(page, /Joga toda semana|Play every week/).scrollIntoViewIfNeeded();
  await capture(page, 'plan-banner');
  await page.reload();

  await captureRequestStates(page, OPTIONS_URL, 'plan-setup', () => openPlanSetup(page, court));
  await page.route(OPTIONS_URL, route => route.fulfill({ json: [] }), { times: 1 });
  await getRadio(page, /^(Domingo|Sunday)$/).click();
  const closedHeading = getHeading(page, /Sem horários|No times/);
  await closedHeading.scrollIntoViewIfNeeded();
  await capture(page, 'plan-setup-empty');
  await selectWednesdayEvening(page);
  await expect(page.getByText(`${court.name} · 19:00`)).toBeInViewport();
  await capture(page, 'plan-setup');
  await captureOffline(page, 'plan-setup-offline');
  await getButton(page, /^(Continuar|Continue)$/).click();
  await captureVisible(page, getRadio(page, 'PIX'), 'plan-checkout');
  await getRadio(page, /Cartão de crédito|Credit card/).click();
  await capture(page, 'plan-checkout-card');
  await getRadio(page, 'PIX').click();
  await getPayButton(page).click();
  await captureVisible(page, page.getByRole('timer'), 'plan-payment');
  const [hold] = await (await createApi(email)).get('/plan-holds');
  await control.sendPaymentEvent(hold.paymentId, 'paid');
  await captureVisible(page, getHeading(page, /mensalista!|is yours!/), 'plan-confirmed');
});

test('the list and the detail', async ({ openApp, createApi, control, court }) => {
  const email = createUniqueEmail();
  const page = await openApp({ email });
  await captureRequestStates(page, /\/monthly-plans(\?|$)/, 'plan-list', () => openPlanList(page));
  await captureVisible(page, getHeading(page, /Nenhum plano|No monthly/), 'plan-list-empty');
  await buyPlan(await createApi(email), control, court);
  // A restart dismisses the notification that covers the header.
  await page.reload();
  await openPlanList(page);
  await captureVisible(page, getButton(page, /Plano ativo|Active plan/), 'plan-list');
  await captureOffline(page, 'plan-list-offline');

  await captureRequestStates(page, /\/monthly-plans\/.+/, 'plan-detail', () => openPlan(page));
  const cancelButton = getButton(page, /Cancelar plano|Cancel plan/);
  await captureVisible(page, cancelButton, 'plan-detail');
  await captureOffline(page, 'plan-detail-offline');
  await cancelButton.click();
  await expect(getButton(page, /Manter plano|Keep plan/)).toBeInViewport({ ratio: 0.99 });
  await capture(page, 'plan-cancellation');

  await getButton(page, /Cancelar renovação|Stop renewing/).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText(/^(Não renova|Not renewing)$/).last()).toBeInViewport();
  await capture(page, 'plan-detail-cancelling');
  await getButton(page, /Voltar a renovar|Resume renewals/).click();
  await expect(cancelButton).toBeVisible();
});

test("the owner's detail and ending", async ({ openApp, createApi, control, court }) => {
  const email = createUniqueEmail();
  const plan = await buyPlan(await createApi(email), control, court);
  const page = await openSchedule(openApp, plan.games[0].start);
  await captureRequestStates(page, /\/owner\/monthly-plans\//, 'owner-plan', () =>
    getCell(page, '.*(Monthly|Mensal)', court.name, '19:00').click(),
  );
  const endButton = getButton(page, /Encerrar plano|End plan/);
  await captureVisible(page, endButton, 'owner-plan');
  await captureOffline(page, 'owner-plan-offline');
  await endButton.click();
  await captureVisible(page, page.getByRole('textbox'), 'owner-plan-end');

  await page.getByRole('textbox').fill('Vamos trocar o gramado em fevereiro.');
  await getButton(page, /Encerrar e devolver|End and refund/).click();
  await captureVisible(page, page.getByText(/^(Você encerrou|You ended)/), 'owner-plan-ended');
  const playerPage = await openApp({ email, path: `/plans/${plan.id}` });
  await captureVisible(playerPage, playerPage.getByText(/gramado/), 'plan-detail-ended-by-owner');
});

test('a due renewal, then the end', async ({ openApp, createApi, control, court }) => {
  const email = createUniqueEmail();
  const plan = await buyPlan(await createApi(email), control, court);
  const skippedDay = (await getNextWeekday(control, WEDNESDAY)).add(5, 'weeks');
  await createDayActions(createApi, court, skippedDay).blockHours(19, 20);
  await control.setClock(plan.nextChargeAt);
  const page = await openApp({ email });
  await getTab(page, /^(Reservas|Bookings)/).click();
  const dueRow = getButton(page, /(Renovação pendente|Renewal due)$/).first();
  await captureVisible(page, dueRow, 'bookings-renewal-due');
  await openPlanList(page);
  await captureVisible(page, getButton(page, /Pague até|Pay by/), 'plan-list-due');
  await openPlan(page);
  const renewButton = getButton(page, /Renovar por|Renew for/);
  await captureVisible(page, renewButton, 'plan-detail-due');
  await renewButton.click();
  await captureVisible(page, getPayButton(page), 'plan-renewal-checkout');

  await getButton(page, /^(Voltar|Back)$/).click();
  await control.advanceClock(3 * 24 * 60 * 60);
  await captureVisible(page, getButton(page, /de novo|Start a new/), 'plan-detail-ended');
});
