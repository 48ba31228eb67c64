/**
 * @typedef {'connecting' | 'live' | 'disconnected'} LiveStatus
 * @typedef {import('../generated/schema').components['schemas']['LiveServerMessage']} LiveMessage
 */

/** Two missed pings. A phone that changes network often gets no close event. */
export const IDLE_TIMEOUT_MS = 60000;
export const HANDSHAKE_TIMEOUT_MS = 15000;
const BASE_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

/** Exponential backoff. The jitter spreads the clients' reconnections after a server restart. */
export function getRetryDelayMs(failureCount) {
  const maxDelayMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

function addListener(listeners, listener) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

/**
 * Creates a client that keeps one WebSocket open between `connect` and `disconnect`. Its listeners
 * and venue subscriptions outlive each socket.
 */
export function createLiveClient() {
  const messageListeners = new Set();
  const statusListeners = new Set();
  const subscriberCounts = new Map();
  /** @type {LiveStatus} */
  let status = 'disconnected';
  let session = null;
  let socket = null;
  let failureCount = 0;
  // The watchdog while `socket` exists, and the retry delay otherwise.
  let timer;

  function setStatus(nextStatus) {
    status = nextStatus;
    statusListeners.forEach(listener => listener());
  }

  function restartTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function sendWhileLive(message) {
    if (status === 'live') {
      socket.send(JSON.stringify(message));
    }
  }

  function openSocket() {
    socket = new WebSocket(session.url);
    socket.onopen = () =>
      socket.send(JSON.stringify({ type: 'authenticate', token: session.token }));
    socket.onmessage = event => handleMessage(JSON.parse(event.data));
    socket.onclose = handleClose;
    restartTimer(scheduleReconnection, HANDSHAKE_TIMEOUT_MS);
  }

  function closeSocket() {
    clearTimeout(timer);
    if (socket) {
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
      socket.close();
      socket = null;
    }
  }

  function scheduleReconnection() {
    closeSocket();
    restartTimer(openSocket, getRetryDelayMs(failureCount));
    failureCount += 1;
    setStatus('connecting');
  }

  function handleClose({ code }) {
    scheduleReconnection();
    if (code === UNAUTHENTICATED_CLOSE_CODE) {
      session.onUnauthenticated();
    }
  }

  function handleMessage(message) {
    restartTimer(scheduleReconnection, IDLE_TIMEOUT_MS);
    if (message.type === 'ready' && status !== 'live') {
      failureCount = 0;
      setStatus('live');
      subscriberCounts.forEach((_count, venueId) => sendWhileLive({ type: 'subscribe', venueId }));
    }
    messageListeners.forEach(listener => listener(message));
  }

  /** @param {{url: string, token: string, onUnauthenticated: () => void}} nextSession */
  function connect(nextSession) {
    session = nextSession;
    failureCount = 0;
    setStatus('connecting');
    openSocket();
  }

  function disconnect() {
    closeSocket();
    setStatus('disconnected');
  }

  /** Returns the function that ends this subscription. Subscribers of one venue share it. */
  function subscribeToVenue(venueId) {
    const previousCount = subscriberCounts.get(venueId) ?? 0;
    subscriberCounts.set(venueId, previousCount + 1);
    if (previousCount === 0) {
      sendWhileLive({ type: 'subscribe', venueId });
    }
    return () => unsubscribeFromVenue(venueId);
  }

  function unsubscribeFromVenue(venueId) {
    const remainingCount = subscriberCounts.get(venueId) - 1;
    if (remainingCount > 0) {
      subscriberCounts.set(venueId, remainingCount);
    } else {
      subscriberCounts.delete(venueId);
      sendWhileLive({ type: 'unsubscribe', venueId });
    }
  }

  return {
    connect,
    disconnect,
    subscribeToVenue,
    getStatus: () => status,
    addStatusListener: listener => addListener(statusListeners, listener),
    /** @param {(message: LiveMessage) => void} listener */
    addMessageListener: listener => addListener(messageListeners, listener),
  };
}
