import { screen, waitFor } from '@testing-library/react-native';

import { selectSelectedVenueId } from '../../../state/ownerSlice';
import { selectHasSessionExpired, selectToken } from '../../../state/sessionSlice';
import { createProblemResponse, mockRoute } from '../../../testing/mockApi';
import { renderScreen } from '../../../testing/renderScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';

const customerBooking = {
  kind: 'customer',
  isOwnerSide: true,
  venueId: 'venue-1',
  venueName: 'Arena Sul',
  start: '2027-03-02T19:00:00-03:00',
};

function mockCommitments(items, totalCount = items.length) {
  mockRoute('GET /me/commitments', { items, totalCount });
}

async function confirmDeletion() {
  mockCommitments([]);
  const result = await renderScreen(DeleteAccountScreen);
  await result.user.press(await screen.findByRole('button', { name: 'Excluir minha conta' }));
  await result.user.press(await screen.findByRole('button', { name: 'Excluir para sempre' }));
  return result;
}

test('deleting ends the session without the expiry notice', async () => {
  mockRoute('DELETE /me', {});

  const { store } = await confirmDeletion();

  expect(await screen.findByText('Sua conta foi excluída.')).toBeOnTheScreen();
  expect(selectToken(store.getState())).toBeNull();
  expect(selectHasSessionExpired(store.getState())).toBe(false);
});

test('a refusal lists the commitment that appeared meanwhile', async () => {
  mockRoute('DELETE /me', () => {
    mockCommitments([customerBooking]);
    return createProblemResponse(409, 'account_has_commitments');
  });

  const { store } = await confirmDeletion();

  expect(await screen.findByText(/Arena Sul · .* · 19:00/)).toBeOnTheScreen();
  expect(selectToken(store.getState())).not.toBeNull();
});

test('commitments replace the delete button, with a count of those not listed', async () => {
  mockCommitments([customerBooking], 25);

  await renderScreen(DeleteAccountScreen);

  expect(await screen.findByText('E mais 24.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Excluir minha conta' })).not.toBeOnTheScreen();
});

test("a customer's booking opens its venue's schedule", async () => {
  mockCommitments([customerBooking]);
  const { user, store, getCurrentRoute } = await renderScreen(DeleteAccountScreen);

  await user.press(await screen.findByRole('button', { name: /Arena Sul/ }));

  await waitFor(() => expect(getCurrentRoute().params).toEqual({ screen: 'Schedule' }));
  expect(selectSelectedVenueId(store.getState())).toBe('venue-1');
});
