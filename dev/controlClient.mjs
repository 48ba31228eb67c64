/** Creates a client for the dev server's control API, for the dev panel and the end-to-end tests. */
export function createControlClient(controlUrl) {
  async function sendRequest(method, path, body) {
    const response = await fetch(controlUrl + path, {
      method,
      headers: body && { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : undefined;
  }

  return {
    sendRequest,
    listAccounts: () => sendRequest('GET', '/accounts'),
    createSession: email => sendRequest('POST', '/sessions', { email }),
    listEmails: to => sendRequest('GET', to ? `/emails?to=${encodeURIComponent(to)}` : '/emails'),
    getClock: () => sendRequest('GET', '/clock'),
    setClock: now => sendRequest('POST', '/clock', { now }),
    advanceClock: advanceSeconds => sendRequest('POST', '/clock', { advanceSeconds }),
    listPayments: () => sendRequest('GET', '/payments'),
    getPaymentLedger: id => sendRequest('GET', `/payments/${id}`),
    sendPaymentEvent: (id, status) => sendRequest('POST', `/payments/${id}/events`, { status }),
    listPayoutAccounts: () => sendRequest('GET', '/payout-accounts'),
    sendPayoutAccountEvent: (id, status) =>
      sendRequest('POST', `/payout-accounts/${id}/events`, { status }),
  };
}
