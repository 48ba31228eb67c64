import { randomUUID } from 'node:crypto';
import axios from 'axios';

/**
 * Creates an API client for arranging and checking server state. Each method resolves to the
 * response body, and rejects with `status` and `problem` unless the status is 2xx.
 */
export function createApiClient(apiUrl, token) {
  async function sendRequest(config) {
    const { status, data } = await axios.request({
      ...config,
      baseURL: apiUrl,
      proxy: false,
      validateStatus: null,
      headers: { Authorization: `Bearer ${token}`, 'Idempotency-Key': randomUUID() },
    });
    if (status >= 300) {
      const message = `${config.method} ${config.url} returned ${status}: ${JSON.stringify(data)}`;
      throw Object.assign(new Error(message), { status, problem: data });
    }
    return data;
  }

  return {
    get: (url, params) => sendRequest({ method: 'GET', url, params }),
    post: (url, data) => sendRequest({ method: 'POST', url, data }),
    put: (url, data) => sendRequest({ method: 'PUT', url, data }),
    patch: (url, data) => sendRequest({ method: 'PATCH', url, data }),
    delete: (url, data) => sendRequest({ method: 'DELETE', url, data }),
  };
}
