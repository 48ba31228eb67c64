import { screen } from '@testing-library/react-native';

import { useListHoldsQuery } from '../api';
import { selectToken } from '../state/sessionSlice';
import { createNetworkError, createProblemResponse, mockRoute } from '../testing/mockApi';
import { renderScreen } from '../testing/renderScreen';
import { QueryView } from './QueryView';
import { CardSkeletons } from './Skeleton';
import { Text } from './Text';

function HoldCountScreen() {
  return (
    <QueryView
      query={useListHoldsQuery()}
      skeleton={<CardSkeletons heights={[80]} />}
      isEmpty={holds => holds.length === 0}
      empty={<Text>No holds</Text>}
    >
      {holds => <Text>Hold count: {holds.length}</Text>}
    </QueryView>
  );
}

test('shows the skeleton, then the content', async () => {
  let resolveResponse;
  const response = new Promise(resolve => (resolveResponse = resolve));
  mockRoute('GET /holds', () => response);
  await renderScreen(HoldCountScreen);
  expect(screen.getByRole('progressbar', { name: 'Carregando' })).toBeOnTheScreen();

  resolveResponse([{}]);

  expect(await screen.findByText('Hold count: 1')).toBeOnTheScreen();
});

test('shows the empty state for an empty result', async () => {
  mockRoute('GET /holds', []);

  await renderScreen(HoldCountScreen);

  expect(await screen.findByText('No holds')).toBeOnTheScreen();
});

test('a retry after an error shows the content', async () => {
  mockRoute('GET /holds', () => createProblemResponse(503, 'service_unavailable'));
  const { user } = await renderScreen(HoldCountScreen);
  await screen.findByText(/Estamos fora do ar/);
  mockRoute('GET /holds', [{}]);

  await user.press(screen.getByRole('button', { name: 'Tentar de novo' }));

  expect(await screen.findByText('Hold count: 1')).toBeOnTheScreen();
});

test('shows the offline state when the server is unreachable', async () => {
  mockRoute('GET /holds', createNetworkError);

  await renderScreen(HoldCountScreen);

  expect(await screen.findByText('Você está offline')).toBeOnTheScreen();
});

test('a revoked token ends the session and clears the keychain', async () => {
  mockRoute('GET /holds', () => createProblemResponse(401, 'unauthenticated'));

  const { store, services } = await renderScreen(HoldCountScreen);
  await screen.findByText(/Sua sessão terminou/);

  expect(selectToken(store.getState())).toBeNull();
  expect(services.tokenStorage.clearToken).toHaveBeenCalled();
});
