import { screen, waitFor } from '@testing-library/react-native';

import { saveResponse, selectLatestResponse } from '../../../state/offlineCacheSlice';
import { setSearchCenter } from '../../../state/searchAreaSlice';
import { createClassGroup } from '../../../testing/classFixtures';
import { createNetworkError, createProblemResponse, mockRoute } from '../../../testing/mockApi';
import { renderScreen } from '../../../testing/renderScreen';
import { ClassesScreen } from './ClassesScreen';

const PAGE = { items: [createClassGroup({ distanceKm: 1.4, enrolledCount: 6 })] };

async function renderClasses(response, options) {
  const requests = mockRoute('GET /classes', response);
  return {
    requests,
    ...(await renderScreen(ClassesScreen, {
      routeNames: ['ClassDetail', 'PlaceSearch'],
      ...options,
    })),
  };
}

test('a card gives the level, time, distance, teacher, price, seats and trial', async () => {
  await renderClasses(PAGE);

  expect(await screen.findByRole('button', { name: /^Society · Iniciante/ })).toHaveAccessibleName(
    /Quartas, 19:00 · Arena Vila Madalena · 1,4\skm, Prof. Marina Alves, R\$\s240\/mês, Últimas 2 vagas, Aula experimental grátis$/,
  );
});

test('a full class does not advertise its trial', async () => {
  await renderClasses({ items: [{ ...PAGE.items[0], enrolledCount: 8 }] });

  expect(await screen.findByText('Lotada')).toBeOnTheScreen();
  expect(screen.queryByText('Aula experimental grátis')).toBeNull();
});

test("searches the map's area for the chosen sport and radius", async () => {
  const actions = [setSearchCenter({ center: { lat: -3.119, lng: -60.022 }, source: 'map' })];
  const { user, requests } = await renderClasses(PAGE, { actions });

  await user.press(screen.getByRole('radio', { name: 'Padel' }));
  await user.press(screen.getByRole('button', { name: 'Até 10 km' }));
  await user.press(await screen.findByRole('radio', { name: 'Até 20 km' }));

  await waitFor(() =>
    expect(requests.at(-1).query).toEqual({
      lat: '-3.119',
      lng: '-60.022',
      radiusKm: '20',
      sport: 'padel',
    }),
  );
});

test('an empty search offers the widest radius', async () => {
  const { user } = await renderClasses(({ query }) =>
    query.radiusKm === '50' ? PAGE : { items: [] },
  );

  await user.press(await screen.findByRole('button', { name: 'Buscar em 50 km' }));

  expect(await screen.findByText('Prof. Marina Alves')).toBeOnTheScreen();
});

test('an empty search offers to type another city', async () => {
  const { user, getCurrentRoute } = await renderClasses({ items: [] });

  await user.press(await screen.findByRole('button', { name: 'Mudar de região' }));

  expect(getCurrentRoute().name).toBe('PlaceSearch');
});

test('a failed search can be retried', async () => {
  const { user } = await renderClasses(() => createProblemResponse(500, 'internal_error'));
  const retryButton = await screen.findByRole('button', { name: 'Tentar de novo' });
  mockRoute('GET /classes', PAGE);

  await user.press(retryButton);

  expect(await screen.findByText('Prof. Marina Alves')).toBeOnTheScreen();
});

describe('offline', () => {
  const savedSearch = saveResponse({
    endpointName: 'listClassPages',
    args: { lat: -23.5, lng: -46.6, radiusKm: 10, sport: null },
    data: { pages: [PAGE] },
    limit: 1,
  });
  const devicePosition = setSearchCenter({ center: { lat: -23.51, lng: -46.6 }, source: 'device' });
  const renderOffline = () =>
    renderClasses(createNetworkError, { actions: [savedSearch, devicePosition] });

  test('shows the last search although the device has moved', async () => {
    await renderOffline();

    expect(await screen.findByText('Prof. Marina Alves')).toBeOnTheScreen();
  });

  test('does not show the last search for another sport', async () => {
    const { user } = await renderOffline();

    await user.press(screen.getByRole('radio', { name: 'Padel' }));

    expect(await screen.findByRole('heading', { name: 'Você está offline' })).toBeOnTheScreen();
  });
});

test('saves its results for offline use', async () => {
  const { store } = await renderClasses(PAGE);
  await screen.findByText('Prof. Marina Alves');

  expect(selectLatestResponse(store.getState(), 'listClassPages').data).toEqual({ pages: [PAGE] });
});
