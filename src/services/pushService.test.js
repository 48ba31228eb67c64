import { createPushService } from './pushService';

const message = { id: '1', title: 'Reserva confirmada', body: 'Quadra 1', link: 'bookings/1' };

function createLiveNotifications() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitMessage: () => listeners.forEach(listener => listener(message)),
  };
}

test('registers no push token', async () => {
  await expect(createPushService(createLiveNotifications()).register()).resolves.toBeNull();
});

test('delivers live notifications until the listener unsubscribes', () => {
  const liveNotifications = createLiveNotifications();
  const listener = jest.fn();
  const unsubscribe = createPushService(liveNotifications).onMessage(listener);

  liveNotifications.emitMessage();
  unsubscribe();
  liveNotifications.emitMessage();

  expect(listener.mock.calls).toEqual([[message]]);
});
