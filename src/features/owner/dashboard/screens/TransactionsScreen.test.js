import { screen } from '@testing-library/react-native';

import { mockRoute } from '../../../../testing/mockApi';
import { renderScreen } from '../../../../testing/renderScreen';
import { TransactionsScreen } from './TransactionsScreen';

test("shows a pending refund of a deleted account's enrolment as a negative amount", async () => {
  mockRoute('GET /venues/:id/transactions', {
    items: [
      {
        id: 'refund-1',
        kind: 'refund',
        occurredAt: '2027-03-01T09:30:00-03:00',
        amountCents: 14400,
        isPending: true,
        method: 'pix',
        subjectKind: 'enrollment',
        playerName: '',
      },
    ],
  });

  await renderScreen(TransactionsScreen, { params: { venueId: 'venue-1' } });

  expect(await screen.findByText('− R$ 144,00')).toBeOnTheScreen();
  expect(screen.getByText('Conta excluída')).toBeOnTheScreen();
  expect(screen.getByText(/Reembolso em andamento · Seg, 1 mar 09:30/)).toBeOnTheScreen();
});

test('an empty list leads to the schedule', async () => {
  mockRoute('GET /venues/:id/transactions', { items: [] });
  const { user, getCurrentRoute } = await renderScreen(TransactionsScreen, {
    params: { venueId: 'venue-1' },
  });

  await user.press(await screen.findByRole('button', { name: 'Ver agenda' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'Home', params: { screen: 'Schedule' } });
});
