import { screen, waitFor } from '@testing-library/react-native';

import { setLanguage } from '../../../state/settingsSlice';
import { createNetworkError, createProblemResponse, mockRoute } from '../../../testing/mockApi';
import { renderScreen } from '../../../testing/renderScreen';
import { EmailScreen } from './EmailScreen';

const ROUTE = 'POST /auth/email-codes';

async function submitEmail(email, options) {
  const rendered = await renderScreen(EmailScreen, {
    sessionUser: null,
    routeNames: ['Code'],
    ...options,
  });
  await rendered.user.paste(screen.getByLabelText('E-mail'), email);
  await rendered.user.press(screen.getByRole('button', { name: /Enviar código|Send code/ }));
  return rendered;
}

test('opens the code screen with the address trimmed and in lower case', async () => {
  mockRoute(ROUTE, {});

  const { getCurrentRoute } = await submitEmail('  Ana@Example.COM ');

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name: 'Code', params: { email: 'ana@example.com' } }),
  );
});

test('requests the code in the current language', async () => {
  const requests = mockRoute(ROUTE, {});

  const { getCurrentRoute } = await submitEmail('ana@example.com', {
    actions: [setLanguage('en')],
  });

  await waitFor(() => expect(getCurrentRoute().name).toBe('Code'));
  expect(requests[0].body).toEqual({ email: 'ana@example.com', language: 'en' });
});

test.each(['', 'ana', 'ana@example', 'ana souza@example.com'])(
  'refuses "%s" without a request',
  async email => {
    const requests = mockRoute(ROUTE, {});

    await submitEmail(email);

    expect(await screen.findByText(/Confira o e-mail/)).toBeOnTheScreen();
    expect(requests).toEqual([]);
  },
);

test('the return key sends no second request while the first is pending', async () => {
  let resolveResponse;
  const response = new Promise(resolve => (resolveResponse = resolve));
  const requests = mockRoute(ROUTE, () => response);
  const { user, getCurrentRoute } = await submitEmail('ana@example.com');
  await screen.findByRole('button', { name: 'Enviar código', busy: true });

  await user.type(screen.getByLabelText('E-mail'), '', { submitEditing: true });
  resolveResponse({});

  await waitFor(() => expect(getCurrentRoute().name).toBe('Code'));
  expect(requests).toHaveLength(1);
});

test('a rate limit says how long to wait', async () => {
  mockRoute(ROUTE, () => createProblemResponse(429, 'rate_limited', { retryAfterSeconds: 540 }));

  await submitEmail('ana@example.com');

  expect(await screen.findByText(/Tente de novo em 9 min/)).toBeOnTheScreen();
});

test('keeps the address when the server is unreachable', async () => {
  mockRoute(ROUTE, createNetworkError);

  await submitEmail('ana@example.com');

  expect(await screen.findByText(/Sem conexão/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ana@example.com');
});
