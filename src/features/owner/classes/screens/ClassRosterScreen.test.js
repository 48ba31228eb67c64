import { screen } from '@testing-library/react-native';

import { createClassGroup } from '../../../../testing/classFixtures';
import { mockRoute } from '../../../../testing/mockApi';
import { renderScreen } from '../../../../testing/renderScreen';
import { ClassRosterScreen } from './ClassRosterScreen';

const ENTRY = {
  enrollmentId: 'enrollment-1',
  kind: 'paid',
  status: 'active',
  date: '2027-03-01',
  playerName: 'Ana Souza',
  playerPhone: '11987654321',
};

test('counts the taken seats that have no entry as awaiting payment', async () => {
  const classGroup = createClassGroup({ enrolledCount: 3 });
  mockRoute('GET /classes/:id/roster', { classGroup, entries: [ENTRY], endRefundCents: 0 });
  await renderScreen(ClassRosterScreen, { params: { classId: 'class-1' } });

  expect(await screen.findByText('2 vagas aguardam pagamento.')).toBeOnTheScreen();
});
