import {
  createLiveClient,
  getRetryDelayMs,
  HANDSHAKE_TIMEOUT_MS,
  IDLE_TIMEOUT_MS,
} from './liveClient';
import { installFakeWebSocket } from '../../testing/fakeWebSocket';

const AUTHENTICATE = { type: 'authenticate', token: 'token-1' };
const SUBSCRIBE = { type: 'subscribe', venueId: 'venue-1' };

function connectClient() {
  const sockets = installFakeWebSocket();
  const client = createLiveClient();
  const onUnauthenticated = jest.fn();
  client.connect({ url: 'ws://127.0.0.1:1/live', token: 'token-1', onUnauthenticated });
  return { client, sockets, onUnauthenticated };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('is live only after the server accepts the token', () => {
  const { client, sockets } = connectClient();

  sockets[0].onopen();
  expect(sockets[0].sentMessages).toEqual([AUTHENTICATE]);
  expect(client.getStatus()).toBe('connecting');

  sockets[0].emitMessage({ type: 'ready' });
  expect(client.getStatus()).toBe('live');
});

test('subscribers of one venue share a subscription until the last one leaves', () => {
  const { client, sockets } = connectClient();
  sockets[0].completeHandshake();
  const unsubscribeFirst = client.subscribeToVenue('venue-1');
  const unsubscribeSecond = client.subscribeToVenue('venue-1');

  unsubscribeFirst();
  expect(sockets[0].sentMessages).toEqual([AUTHENTICATE, SUBSCRIBE]);

  unsubscribeSecond();
  expect(sockets[0].sentMessages.at(-1)).toEqual({ type: 'unsubscribe', venueId: 'venue-1' });
});

test('a new socket restores the subscriptions', () => {
  const { client, sockets } = connectClient();
  client.subscribeToVenue('venue-1');
  sockets[0].completeHandshake();

  sockets[0].close(1006);
  jest.advanceTimersToNextTimer();
  sockets[1].completeHandshake();

  expect(sockets[1].sentMessages).toEqual([AUTHENTICATE, SUBSCRIBE]);
});

test('a repeated ready message does not subscribe again', () => {
  const { client, sockets } = connectClient();
  client.subscribeToVenue('venue-1');
  sockets[0].completeHandshake();

  sockets[0].emitMessage({ type: 'ready' });

  expect(sockets[0].sentMessages).toEqual([AUTHENTICATE, SUBSCRIBE]);
});

describe('reconnection', () => {
  function measureRetryDelayMs(sockets) {
    const closeTimeMs = Date.now();
    sockets.at(-1).close(1006);
    jest.advanceTimersToNextTimer();
    return Date.now() - closeTimeMs;
  }

  test('the delay doubles up to 30 seconds', () => {
    const { sockets } = connectClient();

    const delaysMs = Array.from({ length: 7 }, () => measureRetryDelayMs(sockets));

    expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16000, 30000, 30000]);
  });

  test('a successful handshake resets the delay', () => {
    const { sockets } = connectClient();
    measureRetryDelayMs(sockets);
    sockets.at(-1).completeHandshake();

    expect(measureRetryDelayMs(sockets)).toBe(1000);
  });

  test('jitter shortens the delay by at most half', () => {
    Math.random.mockReturnValue(0);

    expect(getRetryDelayMs(2)).toBe(2000);
  });

  test('disconnecting cancels a scheduled retry', () => {
    const { client, sockets } = connectClient();
    sockets[0].close(1006);

    client.disconnect();
    jest.runAllTimers();

    expect(sockets).toHaveLength(1);
    expect(client.getStatus()).toBe('disconnected');
  });
});

describe('watchdog', () => {
  test('drops a socket whose pings stop', () => {
    const { client, sockets } = connectClient();
    sockets[0].completeHandshake();

    jest.advanceTimersByTime(IDLE_TIMEOUT_MS);

    expect(sockets[0].isClosed).toBe(true);
    expect(client.getStatus()).toBe('connecting');
  });

  test('keeps a socket that receives pings', () => {
    const { client, sockets } = connectClient();
    sockets[0].completeHandshake();

    jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
    sockets[0].emitMessage({ type: 'ping' });
    jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);

    expect(client.getStatus()).toBe('live');
  });

  test('drops a socket that never completes its handshake', () => {
    const { sockets } = connectClient();

    jest.advanceTimersByTime(HANDSHAKE_TIMEOUT_MS);

    expect(sockets[0].isClosed).toBe(true);
  });
});

test.each([
  [4401, 1],
  [1006, 0],
])('close code %i reports a refused token %i times', (code, expectedCallCount) => {
  const { sockets, onUnauthenticated } = connectClient();

  sockets[0].close(code);

  expect(onUnauthenticated).toHaveBeenCalledTimes(expectedCallCount);
});
