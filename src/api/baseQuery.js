import axios, { AxiosError } from 'axios';

import {
  selectIsServerReachable,
  selectServerClockOffset,
  setServerClockOffset,
  setServerReachable,
} from '../state/networkSlice';
import { endSession, selectToken } from '../state/sessionSlice';

/**
 * A problem document, or `{code: 'offline' | 'timeout'}` when no response arrived.
 *
 * @typedef {import('./generated/schema').components['schemas']['Problem']} ApiError
 */

const REQUEST_TIMEOUT_MS = 15000;
// Smaller differences are response latency, not a clock change.
const CLOCK_TOLERANCE_MS = 1000;

export function createHttpClient(apiUrl) {
  return axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });
}

function recordResponse(response, { dispatch, getState }) {
  if (!selectIsServerReachable(getState())) {
    dispatch(setServerReachable(true));
  }
  const offsetMs = Date.parse(response.headers['server-time']) - Date.now();
  if (Math.abs(offsetMs - selectServerClockOffset(getState())) > CLOCK_TOLERANCE_MS) {
    dispatch(setServerClockOffset(offsetMs));
  }
}

function toTransportError(error, { dispatch }) {
  if (error.code === AxiosError.ETIMEDOUT) {
    return { code: 'timeout' };
  }
  if (!axios.isCancel(error)) {
    dispatch(setServerReachable(false));
  }
  return { code: 'offline' };
}

/** The RTK Query base query. It takes the HTTP client from the store's thunk argument. */
export async function sendRequest({ body, headers, ...request }, queryApi) {
  const token = selectToken(queryApi.getState());
  let response;
  try {
    response = await queryApi.extra.httpClient.request({
      ...request,
      data: body,
      headers: token ? { ...headers, Authorization: `Bearer ${token}` } : headers,
      signal: queryApi.signal,
    });
  } catch (error) {
    return { error: toTransportError(error, queryApi) };
  }

  recordResponse(response, queryApi);
  if (response.status < 400) {
    return { data: response.data };
  }

  // A reverse proxy answers without a problem document when the server is down.
  const error = response.data?.code ? response.data : { code: 'service_unavailable' };
  if (error.code === 'unauthenticated' && token && token === selectToken(queryApi.getState())) {
    queryApi.dispatch(endSession({ hasExpired: true }));
  }
  return { error };
}
