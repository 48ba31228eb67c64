import { screen } from '@testing-library/react-native';

import { mockRoute } from '../../../testing/mockApi';
import { createPlan } from '../../../testing/planFixtures';
import { renderScreen } from '../../../testing/renderScreen';
import { PlanList } from './PlanList';

function renderList(items) {
  mockRoute('GET /monthly-plans', { items });
  return renderScreen(PlanList, { routeNames: ['PlanDetail', 'Map'] });
}

test.each([
  [/Plano ativo, Renova em 27 mar/, {}],
  [/pendente, Pague até 30 mar$/, { subscription: { graceEndsAt: '2027-03-30T19:00:00-03:00' } }],
  [/Não renova, Vale até 24 mar$/, { status: 'cancelling' }],
  [/Encerrado$/, { status: 'ended' }],
])('a plan reads %s and opens its detail', async (name, overrides) => {
  const { user, getCurrentRoute } = await renderList([createPlan(overrides)]);

  await user.press(await screen.findByRole('button', { name }));

  expect(getCurrentRoute()).toMatchObject({ name: 'PlanDetail', params: { planId: 'plan-1' } });
});

test('without plans it explains how to start one', async () => {
  await renderList([]);

  expect(await screen.findByText('Nenhum plano mensal')).toBeOnTheScreen();
});
