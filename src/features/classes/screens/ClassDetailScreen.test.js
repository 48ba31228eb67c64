import { screen, waitFor } from '@testing-library/react-native';

import { createClassDetail, createClassGroup, createTrial } from '../../../testing/classFixtures';
import { mockRoute } from '../../../testing/mockApi';
import { renderScreen } from '../../../testing/renderScreen';
import { ClassDetailScreen } from './ClassDetailScreen';

const FULL_CLASS = createClassGroup({ enrolledCount: 8 });

const queryButton = name => screen.queryByRole('button', { name });

async function renderDetail(overrides) {
  mockRoute('GET /classes/:id', createClassDetail(overrides));
  const view = await renderScreen(ClassDetailScreen, {
    params: { classId: 'class-1' },
    routeNames: ['Checkout', 'Payment', 'EnrollmentConfirmed', 'EnrollmentDetail', 'ClassRoster'],
  });
  await screen.findByText('Treina adultos há seis anos.');
  return view;
}

test('enrolling opens Checkout at the shown price', async () => {
  const { user, getCurrentRoute } = await renderDetail();

  await user.press(queryButton(/^Matricular-se/));

  expect(getCurrentRoute()).toMatchObject({
    name: 'Checkout',
    params: { purchaseKind: 'enrollment', classId: 'class-1', expectedTotalCents: 24000 },
  });
});

test('a trial is booked for the chosen date without Checkout', async () => {
  const requests = mockRoute('POST /classes/:id/trials', createTrial());
  const { user, getCurrentRoute } = await renderDetail();

  await user.press(queryButton('Aula experimental grátis'));
  await user.press(await screen.findByRole('radio', { name: /^Qua, 10 mar/ }));
  await user.press(queryButton('Marcar aula experimental'));

  await waitFor(() => expect(getCurrentRoute().name).toBe('EnrollmentConfirmed'));
  expect(requests[0].body).toEqual({ date: '2027-03-10' });
});

test('a used trial is refused and enrolling remains', async () => {
  await renderDetail({ trial: { id: 'trial-1', status: 'used', date: '2027-02-24' } });

  expect(screen.getByText('Você já usou a aula experimental desta turma.')).toBeOnTheScreen();
  expect(queryButton('Aula experimental grátis')).toBeNull();
  expect(queryButton(/^Matricular-se/)).toBeEnabled();
});

test.each([
  ['Esta turma está lotada.', { classGroup: FULL_CLASS }],
  [
    'Esta turma foi encerrada.',
    { classGroup: createClassGroup({ isEnded: true }), isOnSale: false },
  ],
  ['Esta arena não está aceitando reservas no momento.', { isOnSale: false }],
])('refuses enrolment with "%s"', async (expectedMessage, overrides) => {
  await renderDetail(overrides);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(queryButton(/^Matricular-se/)).toBeNull();
});

test('a player with a trial to come can enrol in a full class', async () => {
  await renderDetail({
    classGroup: FULL_CLASS,
    trial: { id: 'trial-1', status: 'active', date: '2027-03-10' },
  });

  expect(queryButton(/^Matricular-se/)).toBeEnabled();
});

test.each([
  ['Continuar pagamento', 'Payment', { enrollment: { id: 'enrollment-1', status: 'held' } }],
  [
    'Ver minha matrícula',
    'EnrollmentDetail',
    { enrollment: { id: 'enrollment-1', status: 'active' } },
  ],
  ['Gerenciar turma', 'ClassRoster', { isOwnVenue: true }],
])('"%s" opens %s', async (label, expectedRouteName, overrides) => {
  const { user, getCurrentRoute } = await renderDetail(overrides);

  await user.press(queryButton(label));

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});

test('enrolling and the trial are disabled offline', async () => {
  const { goOffline } = await renderDetail();

  await goOffline();

  expect(queryButton(/^Matricular-se/)).toBeDisabled();
  expect(queryButton('Aula experimental grátis')).toBeDisabled();
});
