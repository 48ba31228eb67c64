import { screen, waitFor } from '@testing-library/react-native';

import { linking } from '../../../navigation/linking';
import { createProblemResponse, mockRoute } from '../../../testing/mockApi';
import { createNotification } from '../../../testing/notificationFixtures';
import { renderScreen } from '../../../testing/renderScreen';
import { NotificationsScreen } from './NotificationsScreen';

function mockNotifications(items) {
  mockRoute('GET /notifications', { items });
  mockRoute('GET /notifications/unread', { count: items.filter(item => !item.isRead).length });
}

function renderNotifications(items) {
  mockNotifications(items);
  return renderScreen(NotificationsScreen, {
    linking,
    routeNames: ['BookingDetail', 'Notifications', 'NotificationSettings'],
  });
}

const findButton = name => screen.findByRole('button', { name });

test('a tap marks the notification as read and opens its subject', async () => {
  const requests = mockRoute('POST /notifications/:id/read', {});
  const { user, getCurrentRoute } = await renderNotifications([createNotification()]);

  await user.press(await findButton(/^Não lida, Reserva confirmada.*há 5 minutos$/));

  expect(getCurrentRoute()).toMatchObject({
    name: 'BookingDetail',
    params: { bookingId: 'booking-1' },
  });
  await waitFor(() => expect(requests[0].params.id).toBe('notification-1'));
});

test('an unknown link opens the list', async () => {
  const { user, getCurrentRoute } = await renderNotifications([
    createNotification({ link: 'tournaments/1', isRead: true }),
  ]);

  await user.press(await findButton(/^Reserva confirmada/));

  expect(getCurrentRoute().name).toBe('Notifications');
});

test('marking all as read clears the unread marks', async () => {
  mockRoute('POST /notifications/read', {});
  const { user } = await renderNotifications([createNotification()]);
  await findButton(/^Não lida/);
  const markAllButton = await findButton('Marcar todas como lidas');
  mockNotifications([createNotification({ isRead: true })]);

  await user.press(markAllButton);

  expect(await findButton(/^Reserva confirmada,/)).toBeOnTheScreen();
});

test('a failure to mark all as read is shown', async () => {
  mockRoute('POST /notifications/read', () => createProblemResponse(500, 'internal_error'));
  const { user } = await renderNotifications([createNotification()]);

  await user.press(await findButton('Marcar todas como lidas'));

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
});

test('the empty state leads to the notification settings', async () => {
  const { user, getCurrentRoute } = await renderNotifications([]);
  await screen.findByText('Nenhuma novidade');

  await user.press(await findButton('Escolher meus avisos'));

  expect(getCurrentRoute().name).toBe('NotificationSettings');
});
