import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/native';

export const API_URL = 'http://127.0.0.1:1';
/** Monday, 1 March 2027, 10:00 in São Paulo. */
export const SERVER_TIME = '2027-03-01T10:00:00-03:00';

// The app asks for the health route only while offline, so by default it stays unreachable.
export const mockServer = setupServer(
  http.get(`${API_URL}/health`, createNetworkError),
  // Every screen with a pending payment banner asks for these.
  http.get(`${API_URL}/plan-holds`, () => createJsonResponse([])),
  http.get(`${API_URL}/enrollment-holds`, () => createJsonResponse([])),
);

export function createJsonResponse(body, { status = 200, serverTime = SERVER_TIME } = {}) {
  return HttpResponse.json(body, { status, headers: { 'Server-Time': serverTime } });
}

export function createProblemResponse(status, code, extensions) {
  return createJsonResponse({ status, code, title: code, detail: code, ...extensions }, { status });
}

export function createNetworkError() {
  return HttpResponse.error();
}

/**
 * Answers `route` (such as `GET /courts/:id/slots`) with `response`: a JSON body, or a function of
 * the request that returns a body or a `Response`. A later call for the same route wins.
 *
 * @returns {{params: object, query: object, headers: object, body: any}[]} The requests received.
 */
export function mockRoute(route, response) {
  const [method, path] = route.split(' ');
  const requests = [];

  async function handleRequest({ request, params }) {
    const isJson = request.headers.get('content-type')?.includes('json');
    const receivedRequest = {
      params,
      query: Object.fromEntries(new URL(request.url).searchParams),
      headers: Object.fromEntries(request.headers),
      body: isJson ? await request.json() : undefined,
    };
    requests.push(receivedRequest);
    const result = typeof response === 'function' ? await response(receivedRequest) : response;
    return result instanceof Response ? result : createJsonResponse(result);
  }

  mockServer.use(http[method.toLowerCase()](`${API_URL}${path}`, handleRequest));
  return requests;
}
