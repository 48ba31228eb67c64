import { screen } from '@testing-library/react-native';

import { createEnrollment, createTrial } from '../../../testing/classFixtures';
import { mockRoute } from '../../../testing/mockApi';
import { renderScreen } from '../../../testing/renderScreen';
import { EnrollmentList } from './EnrollmentList';

function renderList(items) {
  mockRoute('GET /enrollments', { items });
  return renderScreen(EnrollmentList, { routeNames: ['Payment', 'EnrollmentDetail', 'Classes'] });
}

test('a trial shows its date and opens its detail', async () => {
  const { user, getCurrentRoute } = await renderList([createTrial()]);

  await user.press(
    await screen.findByRole('button', { name: /Qua, 10 mar, 19:00.*Aula experimental$/ }),
  );

  expect(getCurrentRoute()).toMatchObject({
    name: 'EnrollmentDetail',
    params: { enrollmentId: 'trial-1' },
  });
});

test('a pending payment is resumed from the list', async () => {
  const { user, getCurrentRoute } = await renderList([createEnrollment({ status: 'held' })]);

  await user.press(await screen.findByRole('button', { name: /Falta pagar$/ }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'Payment',
    params: { purchaseKind: 'enrollment', purchaseId: 'enrollment-1' },
  });
});

test('an empty list leads to the class search', async () => {
  const { user, getCurrentRoute } = await renderList([]);

  await user.press(await screen.findByRole('button', { name: 'Encontrar aulas' }));

  expect(getCurrentRoute().name).toBe('Classes');
});
