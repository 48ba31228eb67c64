import { act, screen, waitFor } from '@testing-library/react-native';

import { selectServerClockOffset, setServerClockOffset } from '../../../state/networkSlice';
import { selectToken } from '../../../state/sessionSlice';
import { createUser } from '../../../testing/fixtures';
import { createNetworkError, createProblemResponse, mockRoute } from '../../../testing/mockApi';
import { renderScreen } from '../../../testing/renderScreen';
import { CodeScreen } from './CodeScreen';

const EMAIL = 'ana@example.com';
const SESSION = { token: 'new-token', user: createUser() };

const getCodeInput = () => screen.getByLabelText('Código de 6 dígitos');
const getResendButton = () => screen.getByRole('button', { name: /Reenviar código/ });

function renderCodeScreen() {
  return renderScreen(CodeScreen, { sessionUser: null, params: { email: EMAIL } });
}

async function submitRefusedCode(errorCode, extensions) {
  mockRoute('POST /auth/sessions', () => createProblemResponse(400, errorCode, extensions));
  const rendered = await renderCodeScreen();
  await rendered.user.paste(getCodeInput(), '123456');
  await screen.findByRole('alert');
  return rendered;
}

test.each([
  ['type', '123456'],
  ['paste', '123 456'],
  ['paste', 'Seu código é 123456.'],
])('starts the session after the user %ss "%s"', async (method, text) => {
  const requests = mockRoute('POST /auth/sessions', SESSION);
  const { user, store } = await renderCodeScreen();

  await user[method](getCodeInput(), text);

  await waitFor(() => expect(selectToken(store.getState())).toBe('new-token'));
  expect(requests.map(request => request.body)).toEqual([{ email: EMAIL, code: '123456' }]);
});

test.each([
  ['code_incorrect', 4, 'Código incorreto. Restam 4 tentativas.'],
  ['code_incorrect', 1, 'Código incorreto. Resta 1 tentativa.'],
  ['code_incorrect', 0, 'Muitas tentativas com este código. Peça um novo.'],
  ['code_attempts_exceeded', undefined, 'Muitas tentativas com este código. Peça um novo.'],
  ['code_expired', undefined, 'Este código expirou. Peça um novo.'],
])('explains %s with remainingAttemptCount %s', async (code, remainingAttemptCount, expected) => {
  await submitRefusedCode(code, { remainingAttemptCount });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a wrong code empties the input', async () => {
  await submitRefusedCode('code_incorrect', { remainingAttemptCount: 4 });

  await waitFor(() => expect(getCodeInput()).toHaveDisplayValue(''));
});

test('the same code can be submitted again after a network failure', async () => {
  mockRoute('POST /auth/sessions', createNetworkError);
  const { user, store } = await renderCodeScreen();
  await user.paste(getCodeInput(), '123456');
  await screen.findByText(/Sem conexão/);
  mockRoute('POST /auth/sessions', SESSION);

  await user.press(screen.getByRole('button', { name: 'Entrar' }));

  await waitFor(() => expect(selectToken(store.getState())).toBe('new-token'));
});

test('resending is disabled for the first 30 seconds', async () => {
  const { store } = await renderCodeScreen();
  expect(getResendButton()).toBeDisabled();

  act(() =>
    store.dispatch(setServerClockOffset(selectServerClockOffset(store.getState()) + 30000)),
  );

  expect(getResendButton()).toBeEnabled();
});

test('an expired code can be replaced at once, which clears its error', async () => {
  const requests = mockRoute('POST /auth/email-codes', {});
  const { user } = await submitRefusedCode('code_expired');

  await user.press(getResendButton());

  expect(await screen.findByText('Enviamos um novo código.')).toBeOnTheScreen();
  expect(screen.queryByText(/Este código expirou/)).not.toBeOnTheScreen();
  expect(requests[0].body).toEqual({ email: EMAIL, language: 'pt' });
});

test('shows why a resend failed', async () => {
  mockRoute('POST /auth/email-codes', () => createProblemResponse(503, 'email_unavailable'));
  const { user } = await submitRefusedCode('code_expired');

  await user.press(getResendButton());

  expect(await screen.findByText(/Não conseguimos enviar o e-mail/)).toBeOnTheScreen();
});
