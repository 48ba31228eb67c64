import { screen, waitFor } from '@testing-library/react-native';

import { createUser } from '../../../testing/fixtures';
import { createProblemResponse, mockRoute } from '../../../testing/mockApi';
import { renderScreen } from '../../../testing/renderScreen';
import { EditProfileScreen } from './EditProfileScreen';

async function renderEditedForm() {
  mockRoute('GET /me', createUser());
  const result = await renderScreen(EditProfileScreen);
  await result.user.type(await screen.findByLabelText('Nome completo'), ' Lima');
  return result;
}

test('saves the new name with the unchanged CPF and closes', async () => {
  const requests = mockRoute('PUT /me/profile', createUser({ name: 'Ana Souza Lima' }));
  const { user, getCurrentRoute } = await renderEditedForm();

  await user.press(screen.getByRole('button', { name: 'Salvar' }));

  await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
  expect(requests[0].body).toEqual({
    name: 'Ana Souza Lima',
    phone: '11987654321',
    cpf: '52998224725',
  });
});

test('shows the full CPF only on request', async () => {
  const { user } = await renderEditedForm();
  expect(screen.queryByLabelText('CPF')).not.toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Alterar' }));

  expect(screen.getByLabelText('CPF')).toHaveDisplayValue('529.982.247-25');
});

test('keeps the typed values after a failed save', async () => {
  mockRoute('PUT /me/profile', () => createProblemResponse(503, 'service_unavailable'));
  const { user } = await renderEditedForm();

  await user.press(screen.getByRole('button', { name: 'Salvar' }));

  expect(await screen.findByRole('alert', { name: /fora do ar/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Nome completo')).toHaveDisplayValue('Ana Souza Lima');
});

test('asks before discarding edits', async () => {
  const { user } = await renderEditedForm();

  await user.press(screen.getByRole('button', { name: 'Voltar' }));

  expect(await screen.findByText('Descartar alterações?')).toBeOnTheScreen();
});
