import { act, screen, waitFor, within } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';

import { saveResponse } from '../../../state/offlineCacheSlice';
import { setSearchCenter } from '../../../state/searchAreaSlice';
import { createNetworkError, mockRoute } from '../../../testing/mockApi';
import { renderScreen } from '../../../testing/renderScreen';
import {
  ARENA,
  createFreeHours,
  createPage,
  createPlace,
  PADEL_CLUB,
} from '../../../testing/searchFixtures';
import { TUESDAY } from '../../../testing/venueFixtures';
import { updateFilters } from '../searchSlice';
import { MapScreen } from './MapScreen';

const findButton = name => screen.findByRole('button', { name });
const renderMap = options => renderScreen(MapScreen, { routeNames: ['Venue'], ...options });

beforeEach(() => {
  mockRoute('GET /holds', []);
  mockRoute('GET /places/nearest', createPlace());
});

describe('free hours', () => {
  test('a free hour opens the venue with its court and hour', async () => {
    mockRoute('GET /venues', createPage([ARENA]));
    const { user, getCurrentRoute } = await renderMap();

    await user.press(await findButton(/^Livre: Seg, 1 mar · 19:00 – 20:00/));

    const { courtId, date, start, end } = ARENA.nextFreeHours[0];
    expect(getCurrentRoute().params).toMatchObject({
      venueId: ARENA.id,
      courtId,
      date,
      start,
      end,
    });
  });

  test('the first hour of another day names its weekday', async () => {
    const nextFreeHours = [
      createFreeHours(23),
      ...[6, 7].map(hour => createFreeHours(hour, { date: TUESDAY })),
    ];
    mockRoute('GET /venues', createPage([{ ...ARENA, nextFreeHours }]));

    await renderMap();

    const chips = await screen.findAllByText(/\d\d:00$/);
    expect(chips.map(chip => chip.props.children)).toEqual(['23:00', 'Ter 06:00', '07:00']);
  });

  test("a search by time shows that time's price and total", async () => {
    const nextFreeHours = [createFreeHours(20, { date: TUESDAY, hourCount: 2 })];
    mockRoute('GET /venues', createPage([{ ...ARENA, minPriceCents: 15000, nextFreeHours }]));

    await renderMap({
      actions: [updateFilters({ date: TUESDAY, startTime: '20:00', hourCount: 2 })],
    });

    expect(await screen.findByText('R$ 150/h · total R$ 300')).toBeOnTheScreen();
    expect(screen.getByText('Amanhã · 20:00 · 2 h · até 10 km')).toBeOnTheScreen();
  });

  test('a persisted day that has passed no longer filters', async () => {
    const requests = mockRoute('GET /venues', createPage([ARENA]));

    await renderMap({ actions: [updateFilters({ date: '2027-02-28', startTime: '20:00' })] });
    await screen.findByText(ARENA.name);

    expect(requests[0].query).not.toHaveProperty('date');
    expect(requests[0].query).not.toHaveProperty('startTime');
  });
});

test('sorting by price asks the server for that order', async () => {
  const requests = mockRoute('GET /venues', createPage([ARENA]));
  const { user } = await renderMap();

  await user.press(await findButton('Ordenar por: Mais perto'));
  await user.press(screen.getByRole('radio', { name: 'Menor preço' }));

  await waitFor(() => expect(requests.at(-1).query.sort).toBe('price'));
});

describe('area', () => {
  test("the device's position is named after the nearest district", async () => {
    mockRoute('GET /venues', createPage([ARENA]));

    await renderMap();

    expect(await screen.findByText('Pinheiros, São Paulo')).toBeOnTheScreen();
  });

  test("a typed place is kept at start, in spite of the device's position", async () => {
    const requests = mockRoute('GET /venues', createPage([ARENA]));
    const recife = { center: { lat: -8.05, lng: -34.9 }, source: 'place', label: 'Recife, PE' };

    await renderMap({ actions: [setSearchCenter(recife)] });
    await screen.findByLabelText('Sua localização');
    await screen.findByText(ARENA.name);

    expect(requests.map(request => request.query.lat)).toEqual(['-8.05']);
  });

  test('dragging the map offers to search the visible area', async () => {
    let reportRegion;
    function MapView({ ref, onRegionChange }) {
      reportRegion = onRegionChange;
      useImperativeHandle(ref, () => ({ animateToRegion: jest.fn() }));
      return null;
    }
    const requests = mockRoute('GET /venues', createPage([ARENA]));
    const { user } = await renderMap({ services: { MapView } });
    await screen.findByText(ARENA.name);

    act(() =>
      reportRegion({ lat: -23.7, lng: -46.5, latDelta: 0.3, lngDelta: 0.3 }, { isGesture: true }),
    );
    await user.press(await findButton('Buscar nesta área'));

    await waitFor(() =>
      expect(requests.at(-1).query).toMatchObject({ lat: '-23.7', lng: '-46.5', radiusKm: '20' }),
    );
    expect(screen.queryByText('Buscar nesta área')).not.toBeOnTheScreen();
  });
});

describe('pins', () => {
  test('venues at one address share a cluster that selects one of them', async () => {
    mockRoute('GET /venues', createPage([ARENA, { ...PADEL_CLUB, lng: ARENA.lng }]));
    const { user } = await renderMap();

    await user.press(await findButton(/No mapa: 2 arenas/));

    expect(await findButton(/No mapa: Padel Jardins/)).toBeOnTheScreen();
  });

  test('the pin of a venue on a later page brings its card to the top', async () => {
    mockRoute('GET /venues', ({ query }) =>
      query.venueId ? createPage([PADEL_CLUB]) : createPage([ARENA], 'page-2'),
    );
    mockRoute('GET /venue-pins', [{ ...PADEL_CLUB, sport: 'padel' }]);
    const { user } = await renderMap();

    await user.press(await findButton(/No mapa: Padel Jardins/));
    await screen.findByText(PADEL_CLUB.name);

    const [firstButton] = within(screen.getByLabelText('Arenas')).getAllByRole('button');
    expect(firstButton).toHaveTextContent(/Padel Jardins/);
  });
});

describe('cold start offline', () => {
  async function renderWithSavedSearch(response = createNetworkError) {
    mockRoute('GET /*', response);
    const savedSearch = {
      endpointName: 'searchVenuePages',
      args: { lat: -23.5, lng: -46.6 },
      data: { pages: [createPage([ARENA])] },
      savedAtMs: Date.now(),
      limit: 1,
    };
    const view = await renderMap({ actions: [saveResponse(savedSearch)] });
    await screen.findByText(ARENA.name);
    return view;
  }

  test('shows the last results without their free hours', async () => {
    await renderWithSavedSearch();

    expect(screen.getByText('Offline.')).toBeOnTheScreen();
    expect(screen.queryByText('19:00')).not.toBeOnTheScreen();
  });

  test('shows the last results while the connection is stalled', async () => {
    await renderWithSavedSearch(() => new Promise(() => {}));

    expect(screen.queryByText('Offline.')).not.toBeOnTheScreen();
    expect(screen.queryByText('19:00')).not.toBeOnTheScreen();
  });

  test('does not pass the last results off as those of another filter', async () => {
    const { user } = await renderWithSavedSearch();

    await user.press(screen.getByRole('radio', { name: 'Squash' }));

    expect(await screen.findByText('Você está offline')).toBeOnTheScreen();
  });
});
