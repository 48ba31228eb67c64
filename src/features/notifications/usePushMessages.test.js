import { act, screen, waitFor } from '@testing-library/react-native';

import { api } from '../../api';
import { NotificationBell } from '../../components/NotificationBell';
import { linking } from '../../navigation/linking';
import { createPushService } from '../../services/pushService';
import { mockRoute } from '../../testing/mockApi';
import { createNotification } from '../../testing/notificationFixtures';
import { renderScreen } from '../../testing/renderScreen';
import { usePushMessages } from './usePushMessages';

const EARLIER_NOTIFICATION = createNotification();
const REFUND_NOTIFICATION = createNotification({
  id: 'notification-2',
  title: 'Reembolso concluído',
});

function PushScreen() {
  usePushMessages();
  return <NotificationBell />;
}

async function renderPush({ params, register = async () => null, services } = {}) {
  mockRoute('GET /notifications/unread', { count: 2, newest: EARLIER_NOTIFICATION });
  const view = await renderScreen(PushScreen, {
    params,
    linking,
    routeNames: ['BookingDetail'],
    services: services ?? { createPushService: live => ({ ...createPushService(live), register }) },
  });
  await screen.findByText('2');

  async function receiveUnread(count, newest) {
    mockRoute('GET /notifications/unread', { count, newest });
    await act(async () => view.store.dispatch(api.util.invalidateTags(['notifications'])));
    await screen.findByText(String(count));
  }
  return { ...view, receiveUnread };
}

const queryToastAction = () => screen.queryByRole('button', { name: 'Ver' });

test('a new notification shows a toast that opens its link', async () => {
  const requests = mockRoute('POST /notifications/:id/read', {});
  const { user, receiveUnread, getCurrentRoute } = await renderPush();

  await receiveUnread(3, REFUND_NOTIFICATION);
  expect(screen.getByText('Reembolso concluído.')).toBeOnTheScreen();
  await user.press(queryToastAction());

  expect(getCurrentRoute()).toMatchObject({
    name: 'BookingDetail',
    params: { bookingId: 'booking-1' },
  });
  await waitFor(() => expect(requests).toHaveLength(1));
});

test('notifications that were already there show no toast', async () => {
  const { receiveUnread } = await renderPush();

  await receiveUnread(1, createNotification({ id: 'notification-0' }));

  expect(queryToastAction()).not.toBeOnTheScreen();
});

test('a notification about the open screen shows no toast', async () => {
  const { receiveUnread } = await renderPush({ params: { bookingId: 'booking-1' } });

  await receiveUnread(3, REFUND_NOTIFICATION);

  expect(queryToastAction()).not.toBeOnTheScreen();
});

test("the device's push token is sent to the server", async () => {
  const requests = mockRoute('PUT /me/push-token', {});

  await renderPush({ register: async () => 'device-token' });

  await waitFor(() => expect(requests[0].body).toEqual({ token: 'device-token' }));
});

test('messages still show after a failed registration', async () => {
  const { receiveUnread } = await renderPush({
    register: () => Promise.reject(new Error('push is unreachable')),
  });

  await receiveUnread(3, REFUND_NOTIFICATION);

  expect(queryToastAction()).toBeOnTheScreen();
});

test('the unread count still updates when the push service cannot start', async () => {
  const createFailingService = () => {
    throw new Error('push is unreachable');
  };
  const { receiveUnread } = await renderPush({
    services: { createPushService: createFailingService },
  });

  await receiveUnread(3, REFUND_NOTIFICATION);

  expect(screen.getByRole('button', { name: 'Notificações, 3 não lidas' })).toBeOnTheScreen();
});
