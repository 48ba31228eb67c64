import { screen } from '@testing-library/react-native';

import { createProblemResponse, mockRoute } from '../../../testing/mockApi';
import { createGames, createPlan, createRenewal } from '../../../testing/planFixtures';
import { renderScreen } from '../../../testing/renderScreen';
import { PlanDetailScreen } from './PlanDetailScreen';

const GRACE_END = '2027-03-30T19:00:00-03:00';

function renderDetail(plan) {
  mockRoute('GET /monthly-plans/:id', plan);
  return renderScreen(PlanDetailScreen, {
    params: { planId: plan.id },
    routeNames: ['BookingDetail', 'Checkout', 'Payment', 'PlanSetup'],
  });
}

const findButton = name => screen.findByRole('button', { name });

test('shows each date with its status, and only those with a booking open it', async () => {
  const games = createGames(['paid', 'cancelled', 'skipped', 'reserved']);
  const { user, getCurrentRoute } = await renderDetail(createPlan({ games }));

  expect(await screen.findByText('Sem jogo')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /de março/ })).toHaveLength(2);
  await user.press(await findButton('Qua, 3 de março, Pago'));
  expect(getCurrentRoute().params).toEqual({ bookingId: 'booking-1' });
});

test('shows the next charge, its card and a later price', async () => {
  const savedCard = { brand: 'Visa', lastFourDigits: '0010' };
  await renderDetail(
    createPlan({ nextChargeCents: 45000, subscription: { savedCard, laterPriceCents: 72000 } }),
  );

  expect(await screen.findByText('Sáb, 27 mar · R$ 450,00')).toBeOnTheScreen();
  expect(screen.getByText('Automático, cartão final 0010')).toBeOnTheScreen();
  expect(screen.getByText(/muda para R\$\s720,00/)).toBeOnTheScreen();
});

test('a due renewal states its deadline and opens Checkout', async () => {
  const { user, getCurrentRoute } = await renderDetail(
    createPlan({ subscription: { graceEndsAt: GRACE_END } }),
  );

  expect(await screen.findByText(/até ter, 30 mar, 19:00/)).toBeOnTheScreen();
  await user.press(await findButton(/^Renovar por/));
  expect(getCurrentRoute().params).toEqual({
    purchaseKind: 'renewal',
    subscriptionId: 'plan-1',
    expectedTotalCents: 60000,
  });
});

test('a renewal with a pending payment resumes it', async () => {
  const { payment } = createRenewal();
  const { user, getCurrentRoute } = await renderDetail(
    createPlan({ subscription: { graceEndsAt: GRACE_END, payment } }),
  );

  await user.press(await findButton('Continuar pagamento'));

  expect(getCurrentRoute().params).toMatchObject({
    purchaseKind: 'renewal',
    purchaseId: payment.id,
  });
});

test('cancelling states what stays, then shows the plan as not renewing', async () => {
  const cancellingPlan = createPlan({ status: 'cancelling' });
  const { user } = await renderDetail(createPlan());
  await user.press(await findButton('Cancelar plano'));
  expect(screen.getByText(/continuam seus, até qua, 24 mar/)).toBeOnTheScreen();
  mockRoute('POST /monthly-plans/:id/cancel', cancellingPlan);
  mockRoute('GET /monthly-plans/:id', cancellingPlan);

  await user.press(await findButton('Cancelar renovação'));

  expect(await screen.findByText('Não renova')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancelar plano' })).toBeNull();
});

test('a failed cancellation keeps the sheet open with its error', async () => {
  mockRoute('POST /monthly-plans/:id/cancel', () => createProblemResponse(500, 'internal_error'));
  const { user } = await renderDetail(createPlan());

  await user.press(await findButton('Cancelar plano'));
  await user.press(await findButton('Cancelar renovação'));

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(await findButton('Manter plano')).toBeOnTheScreen();
});

test('a cancelled plan resumes its renewals', async () => {
  const requests = mockRoute('POST /subscriptions/:id/resume', {});
  const { user } = await renderDetail(createPlan({ status: 'cancelling' }));
  const resumeButton = await findButton('Voltar a renovar');
  mockRoute('GET /monthly-plans/:id', createPlan());

  await user.press(resumeButton);

  expect(await screen.findByText('Plano ativo')).toBeOnTheScreen();
  expect(requests[0].params.id).toBe('plan-1');
});

test('a cancelled plan whose time was taken leads to the setup', async () => {
  mockRoute('POST /subscriptions/:id/resume', () => createProblemResponse(409, 'slot_taken'));
  const { user, getCurrentRoute } = await renderDetail(createPlan({ status: 'cancelling' }));

  await user.press(await findButton('Voltar a renovar'));
  await user.press(await findButton('Escolher outro horário'));

  expect(getCurrentRoute().name).toBe('PlanSetup');
});

test('an ended plan says why and offers the same time again', async () => {
  const { user, getCurrentRoute } = await renderDetail(
    createPlan({ status: 'ended', games: [], subscription: { endCause: 'unpaid' } }),
  );

  expect(await screen.findByText(/não foi paga em 3 dias/)).toBeOnTheScreen();
  await user.press(await findButton('Virar mensalista de novo'));
  expect(getCurrentRoute().params).toMatchObject({ weekday: 3, startTime: '19:00' });
});

test("a plan that the owner ended shows the owner's reason", async () => {
  const subscription = { endCause: 'owner' };
  await renderDetail(
    createPlan({ status: 'ended', games: [], endReason: 'Reforma', subscription }),
  );

  expect(await screen.findByText(/^A arena encerrou.*Motivo: Reforma$/)).toBeOnTheScreen();
});
