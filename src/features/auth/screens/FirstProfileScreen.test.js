import { screen, waitFor } from '@testing-library/react-native';

import { selectSessionUser, selectToken } from '../../../state/sessionSlice';
import { createUser } from '../../../testing/fixtures';
import { createNetworkError, createProblemResponse, mockRoute } from '../../../testing/mockApi';
import { renderScreen } from '../../../testing/renderScreen';
import { FirstProfileScreen } from './FirstProfileScreen';

const VALID_TEXTS = {
  'Nome completo': ' Ana  Souza ',
  Celular: '+55 11 98765-4321',
  CPF: '529 982 247 25',
};

function renderFirstProfile() {
  const sessionUser = createUser({ name: '', phone: '', cpf: '', isProfileComplete: false });
  return renderScreen(FirstProfileScreen, { sessionUser });
}

async function submitProfile(textsByLabel) {
  const rendered = await renderFirstProfile();
  for (const [label, text] of Object.entries({ ...VALID_TEXTS, ...textsByLabel })) {
    await rendered.user.paste(screen.getByLabelText(label), text);
  }
  await rendered.user.press(screen.getByRole('button', { name: 'Continuar' }));
  return rendered;
}

test('saves the normalised values and completes the session user', async () => {
  const requests = mockRoute('PUT /me/profile', createUser());

  const { store } = await submitProfile();

  await waitFor(() => expect(selectSessionUser(store.getState()).isProfileComplete).toBe(true));
  expect(requests[0].body).toEqual({ name: 'Ana Souza', phone: '11987654321', cpf: '52998224725' });
});

test.each([
  ['Nome completo', ' ', /Informe um nome/],
  ['Celular', '11 3456-7890', /Informe um celular/],
  ['CPF', '529.982.247-26', /CPF inválido/],
  ['CPF', '111.111.111-11', /CPF inválido/],
])('refuses %s "%s" without a request', async (label, text, expectedMessage) => {
  const requests = mockRoute('PUT /me/profile', createUser());

  await submitProfile({ [label]: text });

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  expect(requests).toEqual([]);
});

test('an error that the server attaches to a field clears when that field is edited', async () => {
  mockRoute('PUT /me/profile', () =>
    createProblemResponse(400, 'invalid_phone', { field: 'phone' }),
  );
  const { user } = await submitProfile();
  await screen.findByText(/Informe um celular/);

  await user.paste(screen.getByLabelText('Celular'), '21987654321');

  await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
});

test('keeps the masked values after a failed save', async () => {
  mockRoute('PUT /me/profile', () => createProblemResponse(503, 'service_unavailable'));

  await submitProfile();

  expect(await screen.findByText(/Estamos fora do ar/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Nome completo')).toHaveDisplayValue(/Ana +Souza/);
  expect(screen.getByLabelText('Celular')).toHaveDisplayValue('(11) 98765-4321');
  expect(screen.getByLabelText('CPF')).toHaveDisplayValue('529.982.247-25');
});

test.each([
  ['answers', {}],
  ['is unreachable', createNetworkError],
])('sign-out sends the revocation and ends the session when the server %s', async (_, response) => {
  const requests = mockRoute('DELETE /auth/sessions/current', response);
  const { user, store } = await renderFirstProfile();

  await user.press(screen.getByRole('button', { name: 'Sair' }));

  await waitFor(() => expect(selectToken(store.getState())).toBeNull());
  expect(requests[0].headers.authorization).toBe('Bearer test-token');
});
