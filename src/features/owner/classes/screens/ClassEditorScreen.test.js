import { screen, waitFor } from '@testing-library/react-native';

import { createClassGroup, createTeacher } from '../../../../testing/classFixtures';
import { createProblemResponse, mockRoute } from '../../../../testing/mockApi';
import { renderScreen } from '../../../../testing/renderScreen';
import { createCourt, createHourRange, createVenue } from '../../../../testing/venueFixtures';
import { ClassEditorScreen } from './ClassEditorScreen';

const COURTS = [
  createCourt({ id: 'court-1' }),
  createCourt({ id: 'court-2', name: 'Padel 1', sports: ['padel'] }),
];

async function renderEditor(classGroup) {
  mockRoute('GET /venues/:id', createVenue({ courts: COURTS, photos: ['cover.jpg', 'sand.jpg'] }));
  mockRoute('GET /venues/:id/teachers', [createTeacher()]);
  const view = await renderScreen(ClassEditorScreen, {
    params: { venueId: 'venue-1', classGroup },
  });
  const saveButton = await screen.findByRole('button', { name: 'Salvar turma' });
  return { ...view, save: () => view.user.press(saveButton) };
}

test("creates a class with the sport's only teacher and court", async () => {
  const requests = mockRoute('POST /venues/:id/classes', createClassGroup());
  const { user, save, getCurrentRoute } = await renderEditor();

  await user.press(screen.getByRole('radio', { name: 'Quarta-feira' }));
  await user.press(screen.getByRole('radio', { name: '1 h 30' }));
  await user.press(screen.getByRole('radio', { name: 'Foto 2' }));
  await user.paste(screen.getByLabelText('Mensalidade'), 'R$ 129,95');
  await save();

  await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
  expect(requests[0].body).toEqual({
    sport: 'society',
    teacherId: 'teacher-1',
    courtId: 'court-1',
    weekday: 3,
    time: '19:00',
    durationMin: 90,
    level: 'all_levels',
    capacity: 8,
    monthlyPriceCents: 12995,
    trialOffered: true,
    photoIndex: 1,
  });
});

test('a sport without a teacher asks for one', async () => {
  const { user, save } = await renderEditor(createClassGroup());

  await user.press(screen.getByRole('radio', { name: 'Padel' }));
  await save();

  expect(await screen.findByText('Escolha alguém que ensine esse esporte.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Padel 1' })).toBeChecked();
});

test('a refused capacity shows beside its field and keeps the typed value', async () => {
  mockRoute('PUT /classes/:id', () =>
    createProblemResponse(409, 'capacity_below_enrolled', { field: 'capacity' }),
  );
  const { user, save } = await renderEditor(createClassGroup());

  await user.paste(screen.getByLabelText('Vagas'), '2');
  await save();

  expect(await screen.findByText(/^Há mais alunos na turma/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Vagas')).toHaveDisplayValue('2');
});

test('a conflict lists what takes the court', async () => {
  const conflicts = [{ kind: 'block', sourceId: 'block-1', ...createHourRange(19, 20) }];
  mockRoute('PUT /classes/:id', () => createProblemResponse(409, 'class_conflict', { conflicts }));
  const { save } = await renderEditor(createClassGroup());

  await save();

  expect(await screen.findByText('Ter, 2 mar · 19:00 – 20:00')).toBeOnTheScreen();
  expect(screen.getByText('Bloqueio')).toBeOnTheScreen();
});
