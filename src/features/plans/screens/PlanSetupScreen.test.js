import { screen } from '@testing-library/react-native';

import { createProblemResponse, mockRoute } from '../../../testing/mockApi';
import { createPlanHold, createPlanOption } from '../../../testing/planFixtures';
import { renderScreen } from '../../../testing/renderScreen';
import { createVenue } from '../../../testing/venueFixtures';
import { PlanSetupScreen } from './PlanSetupScreen';

const OPTIONS = [
  createPlanOption(8),
  createPlanOption(18, { takenDate: '2027-03-17' }),
  createPlanOption(19, { skippedDates: ['2027-04-07'] }),
];

async function renderSetup({ options = OPTIONS, params } = {}) {
  const venue = createVenue();
  mockRoute('GET /venues/:id', venue);
  mockRoute('GET /holds', []);
  const optionRequests = mockRoute('GET /courts/:id/plan-options', options);
  const view = await renderScreen(PlanSetupScreen, {
    params: { venueId: venue.id, weekday: 3, ...params },
    routeNames: ['Checkout', 'Payment'],
  });
  return { ...view, optionRequests, courtId: venue.courts[0].id };
}

const findTime = name => screen.findByRole('checkbox', { name });

test('an available time lists its four dates and continues to Checkout', async () => {
  const { user, getCurrentRoute, courtId } = await renderSetup();

  await user.press(await findTime(/^19:00/));

  // Jest's window has a font scale of 2, which shortens the dates.
  expect(screen.getAllByText(/^Qua, \d+ mar$/)).toHaveLength(4);
  expect(screen.getByText(/ · 19:00 – 20:00$/)).toBeOnTheScreen();
  expect(screen.getByText(/^Sem jogo em 7 abr/)).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'Continuar' }));
  expect(getCurrentRoute().params).toEqual({
    purchaseKind: 'plan',
    courtId,
    startDate: '2027-03-03',
    startTime: '19:00',
    hourCount: 1,
    expectedTotalCents: 60000,
  });
});

test('a taken time names its date and cannot be bought, even when it was selected', async () => {
  await renderSetup({ params: { startTime: '18:00' } });

  expect(await findTime('18:00, Ocupado 17/3')).toBeDisabled();
  expect(screen.getByText(/18:00 está ocupado em qua, 17 mar/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continuar' })).toBeNull();
});

test('opens on the period of the selected time', async () => {
  await renderSetup({ params: { startTime: '08:00' } });

  expect(await findTime(/^08:00/)).toBeChecked();
});

test('another weekday and length load their own times', async () => {
  const { user, optionRequests } = await renderSetup();

  await user.press(await screen.findByRole('radio', { name: 'Sábado' }));
  await user.press(screen.getByRole('tab', { name: '2 h' }));
  await findTime(/^19:00/);

  expect(optionRequests.at(-1).query).toEqual({ weekday: '6', hourCount: '2' });
});

test('a closed day says what to try', async () => {
  await renderSetup({ options: [] });

  expect(await screen.findByText('Sem horários neste dia')).toBeOnTheScreen();
});

test('a venue that stopped selling plans says so', async () => {
  await renderSetup({ options: () => createProblemResponse(409, 'plans_not_allowed') });

  expect(await screen.findByText('Esta arena não oferece planos mensais.')).toBeOnTheScreen();
});

test('offline, the selection cannot continue', async () => {
  const { goOffline } = await renderSetup({ params: { startTime: '19:00' } });
  await findTime(/^19:00/);

  await goOffline();

  expect(screen.getByRole('button', { name: 'Continuar' })).toBeDisabled();
});

test('the pending payment banner resumes an unpaid plan', async () => {
  mockRoute('GET /plan-holds', [createPlanHold()]);
  const { user, getCurrentRoute } = await renderSetup();

  await user.press(await screen.findByRole('button', { name: /^Falta pagar.*Quartas/ }));

  expect(getCurrentRoute().params).toMatchObject({ purchaseKind: 'plan', purchaseId: 'plan-1' });
});
