import { screen, waitFor } from '@testing-library/react-native';

import { createUser } from '../../../testing/fixtures';
import { createProblemResponse, mockRoute } from '../../../testing/mockApi';
import { renderScreen } from '../../../testing/renderScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

const findReminderSwitch = () => screen.findByRole('switch', { name: /Lembrete/ });

beforeEach(() => {
  mockRoute('GET /me/notification-preferences', { player: true, owner: true, reminder: true });
});

test('a switch saves its category and keeps the others', async () => {
  const requests = mockRoute('PUT /me/notification-preferences', {});
  const { user } = await renderScreen(NotificationSettingsScreen);

  await user.press(await findReminderSwitch());

  await waitFor(() =>
    expect(requests[0].body).toEqual({ player: true, owner: true, reminder: false }),
  );
});

test('a failed save restores the switch and says so', async () => {
  mockRoute('PUT /me/notification-preferences', () =>
    createProblemResponse(503, 'service_unavailable'),
  );
  const { user } = await renderScreen(NotificationSettingsScreen);

  await user.press(await findReminderSwitch());

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(await screen.findByRole('switch', { name: /Lembrete/, checked: true })).toBeOnTheScreen();
});

test.each([
  [['player'], 2],
  [['player', 'owner'], 3],
])('the roles %j get %i switches', async (roles, expectedCount) => {
  await renderScreen(NotificationSettingsScreen, { sessionUser: createUser({ roles }) });

  expect(await screen.findAllByRole('switch')).toHaveLength(expectedCount);
});
