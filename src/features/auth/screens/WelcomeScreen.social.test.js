import { screen, waitFor } from '@testing-library/react-native';

import { selectToken } from '../../../state/sessionSlice';
import { createUser } from '../../../testing/fixtures';
import { createProblemResponse, mockRoute } from '../../../testing/mockApi';
import { renderScreen } from '../../../testing/renderScreen';
import { WelcomeScreen } from './WelcomeScreen';

const CALLBACK_URL = 'temquadra://auth/callback';

beforeEach(() => {
  mockRoute('GET /public-settings', {
    contactEmail: 'ajuda@example.com',
    signInProviders: [{ id: 'google', label: 'Google' }],
  });
  mockRoute('POST /auth/providers/google/authorizations', {
    url: 'https://accounts.example.com/authorize',
    verifier: 'VERIFIER',
  });
});

async function signInWithGoogle(deepLink) {
  const result = await renderScreen(WelcomeScreen, {
    sessionUser: null,
    routeNames: ['Code'],
    services: { signInBrowser: { openSession: async () => deepLink } },
  });
  await result.user.press(await screen.findByRole('button', { name: 'Continuar com Google' }));
  return result;
}

test("exchanges the deep link's code and the verifier for a session", async () => {
  const requests = mockRoute('POST /auth/social-sessions', {
    session: { token: 'new-token', user: createUser() },
  });

  const { store } = await signInWithGoogle(`${CALLBACK_URL}?code=CODE#`);

  await waitFor(() => expect(selectToken(store.getState())).toBe('new-token'));
  expect(requests[0].body).toEqual({ code: 'CODE', verifier: 'VERIFIER' });
});

test('an unproven address continues with an e-mail code', async () => {
  const unprovenEmail = { email: 'ana@example.com', linkToken: 'LINK' };
  mockRoute('POST /auth/social-sessions', { unprovenEmail });
  const requests = mockRoute('POST /auth/email-codes', {});

  const { getCurrentRoute } = await signInWithGoogle(`${CALLBACK_URL}?code=CODE`);

  await waitFor(() => expect(getCurrentRoute().params).toEqual(unprovenEmail));
  expect(requests[0].body.email).toBe('ana@example.com');
});

test.each([
  [null, /Você cancelou/],
  [`${CALLBACK_URL}?error=sign_in_cancelled`, /Você cancelou/],
  [`${CALLBACK_URL}?error=sign_in_failed`, /Não conseguimos confirmar/],
])('the browser result %s shows a message and allows a retry', async (deepLink, name) => {
  await signInWithGoogle(deepLink);

  expect(await screen.findByRole('alert', { name })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continuar com Google' })).toBeEnabled();
});

test("a provider's outage suggests the e-mail sign-in", async () => {
  mockRoute('POST /auth/providers/google/authorizations', () =>
    createProblemResponse(503, 'sign_in_unavailable'),
  );

  await signInWithGoogle(null);

  expect(await screen.findByRole('alert', { name: /Continue com e-mail/ })).toBeOnTheScreen();
});
