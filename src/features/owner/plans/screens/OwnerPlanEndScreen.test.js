import { screen, waitFor } from '@testing-library/react-native';

import { createProblemResponse, mockRoute } from '../../../../testing/mockApi';
import { createPlan } from '../../../../testing/planFixtures';
import { renderScreen } from '../../../../testing/renderScreen';
import { OwnerPlanEndScreen } from './OwnerPlanEndScreen';

const OWNER_PLAN = {
  plan: createPlan(),
  playerName: 'Carla Dias',
  playerPhone: '11987654321',
  endRefundCents: 60000,
};

async function renderWithReason() {
  mockRoute('GET /owner/monthly-plans/:id', OWNER_PLAN);
  const view = await renderScreen(OwnerPlanEndScreen, { params: { planId: 'plan-1' } });
  await view.user.paste(await screen.findByLabelText('Motivo'), 'Reforma');
  return view;
}

const findSubmitButton = amount =>
  screen.findByRole('button', { name: new RegExp(`^Encerrar e devolver R\\$\\s${amount}`) });

test('sends the reason with the refund that was shown, then closes', async () => {
  const requests = mockRoute('POST /owner/monthly-plans/:id/end', OWNER_PLAN);
  const { user, getCurrentRoute } = await renderWithReason();

  await user.press(await findSubmitButton('600,00'));

  await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
  expect(requests[0].body).toEqual({ reason: 'Reforma', expectedRefundCents: 60000 });
});

test('a changed refund is shown, and the reason is kept', async () => {
  mockRoute('POST /owner/monthly-plans/:id/end', () =>
    createProblemResponse(409, 'refund_changed'),
  );
  const { user } = await renderWithReason();
  mockRoute('GET /owner/monthly-plans/:id', { ...OWNER_PLAN, endRefundCents: 45000 });

  await user.press(await findSubmitButton('600,00'));

  expect(await findSubmitButton('450,00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Motivo')).toHaveDisplayValue('Reforma');
});
