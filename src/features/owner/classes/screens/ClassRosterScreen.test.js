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

function renderRoster(entry) {
  const classGroup = createClassGroup({ enrolledCount: 3 });
  mockRoute('GET /classes/:id/roster', { classGroup, entries: [entry], endRefundCents: 0 });
  return renderScreen(ClassRosterScreen, { params: { classId: 'class-1' } });
}

test('counts the taken seats that have no entry as awaiting payment', async () => {
  await renderRoster(ENTRY);

  expect(await screen.findByText('2 vagas aguardam pagamento.')).toBeOnTheScreen();
});

test.each([
  [{}, 'Desde 1 mar 2027'],
  [{ status: 'cancelling' }, 'Não renova · desde 1 mar 2027'],
  [{ kind: 'trial' }, 'Experimental · Seg, 1 mar'],
])('an entry with %j reads %s', async (overrides, expectedText) => {
  await renderRoster({ ...ENTRY, ...overrides });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
