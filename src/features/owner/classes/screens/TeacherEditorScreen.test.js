import { screen, waitFor } from '@testing-library/react-native';

import { createTeacher } from '../../../../testing/classFixtures';
import { createProblemResponse, mockRoute } from '../../../../testing/mockApi';
import { renderScreen } from '../../../../testing/renderScreen';
import { TeacherEditorScreen } from './TeacherEditorScreen';

const renderEditor = teacher =>
  renderScreen(TeacherEditorScreen, { params: { venueId: 'venue-1', teacher } });

test('a teacher needs a name and a sport', async () => {
  const { user } = await renderEditor();

  await user.paste(screen.getByLabelText('Nome'), '   ');
  await user.press(screen.getByRole('button', { name: 'Salvar professor' }));

  expect(await screen.findByText('Informe o nome.')).toBeOnTheScreen();
  expect(screen.getByText('Escolha pelo menos um esporte.')).toBeOnTheScreen();
});

test('a refused deletion says why', async () => {
  mockRoute('DELETE /teachers/:id', () => createProblemResponse(409, 'teacher_has_classes'));
  const { user } = await renderEditor(createTeacher());

  await user.press(screen.getByRole('button', { name: 'Excluir professor' }));
  await user.press(screen.getAllByRole('button', { name: 'Excluir professor' }).at(-1));

  expect(await screen.findByText(/^Há turmas que dependem deste professor/)).toBeOnTheScreen();
});

test('a retry after a server error repeats the idempotency key', async () => {
  const requests = mockRoute('POST /venues/:id/teachers', () =>
    createProblemResponse(500, 'internal_error'),
  );
  const { user } = await renderEditor();
  await user.paste(screen.getByLabelText('Nome'), 'Bianca Torres');
  await user.press(screen.getByRole('checkbox', { name: 'Padel' }));

  await user.press(screen.getByRole('button', { name: 'Salvar professor' }));
  await screen.findByText(/^Algo deu errado/);
  await user.press(screen.getByRole('button', { name: 'Salvar professor' }));

  await waitFor(() => expect(requests).toHaveLength(2));
  const [firstKey, secondKey] = requests.map(({ headers }) => headers['idempotency-key']);
  expect(firstKey).toEqual(expect.any(String));
  expect(secondKey).toBe(firstKey);
});
