import { screen } from '@testing-library/react-native';

import { selectSearchArea } from '../../../state/searchAreaSlice';
import { createNetworkError, mockRoute } from '../../../testing/mockApi';
import { renderScreen } from '../../../testing/renderScreen';
import { createPlace } from '../../../testing/searchFixtures';
import { PlaceSearchScreen } from './PlaceSearchScreen';

const createCity = (city, state, lat) =>
  createPlace({ name: city, district: '', city, state, lat });

async function typeQuery(text, response) {
  mockRoute('GET /places', response);
  const view = await renderScreen(PlaceSearchScreen);
  await view.user.paste(screen.getByLabelText('Cidade, bairro ou endereço'), text);
  return view;
}

test('the state tells namesakes apart, and the chosen one becomes the area', async () => {
  const items = [createCity('Cascavel', 'PR', -24.956), createCity('Cascavel', 'CE', -4.133)];
  const { user, store, getCurrentRoute } = await typeQuery('cascavel', {
    items,
    isApproximate: false,
  });

  await user.press(await screen.findByText('Cidade · CE'));

  expect(selectSearchArea(store.getState())).toMatchObject({
    center: { lat: -4.133 },
    label: 'Cascavel, CE',
  });
  expect(getCurrentRoute().name).toBe('Home');
});

test('a full address says which district is used', async () => {
  await typeQuery('Rua dos Pinheiros, 10, Pinheiros', {
    items: [createPlace()],
    isApproximate: true,
  });

  expect(await screen.findByText(/parte do centro de Pinheiros, São Paulo/)).toBeOnTheScreen();
});

test('an unknown place asks for the city', async () => {
  await typeQuery('xyzzy', { items: [], isApproximate: false });

  expect(await screen.findByText('Não achamos esse lugar')).toBeOnTheScreen();
});

test('an unreachable server shows the offline state', async () => {
  await typeQuery('campinas', createNetworkError);

  expect(await screen.findByText('Você está offline')).toBeOnTheScreen();
});
