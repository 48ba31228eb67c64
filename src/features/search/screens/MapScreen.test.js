import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { AppState, BackHandler } from 'react-native';

import { createServiceError } from '../../../services/serviceError';
import { createNetworkError, createProblemResponse, mockRoute } from '../../../testing/mockApi';
import { renderScreen } from '../../../testing/renderScreen';
import { ARENA, createPage, createPlace, PADEL_CLUB } from '../../../testing/searchFixtures';
import { markLocationExplained, selectHasExplainedLocation } from '../searchSlice';
import { MapScreen } from './MapScreen';

const SAO_PAULO_QUERY = { lat: '-23.5505', lng: '-46.6333' };
const RECIFE = { lat: -8.05, lng: -34.9 };
const RECIFE_QUERY = { lat: '-8.05', lng: '-34.9' };

const getList = () => screen.getByLabelText('Arenas');
const getButton = name => screen.getByRole('button', { name });

function renderMap(services, actions) {
  return renderScreen(MapScreen, { routeNames: ['Venue'], services, actions });
}

beforeEach(() => {
  mockRoute('GET /holds', []);
  mockRoute('GET /places/nearest', createPlace());
  mockRoute('GET /venue-pins', []);
});

describe('results', () => {
  test('shows a skeleton, then a card with distance, sports and lowest price', async () => {
    let resolveResponse;
    const response = new Promise(resolve => (resolveResponse = resolve));
    mockRoute('GET /venues', () => response);
    await renderMap();
    expect(screen.getByRole('progressbar', { name: 'Carregando' })).toBeOnTheScreen();

    resolveResponse(createPage([ARENA]));

    expect(await screen.findByText('1 arena por perto')).toBeOnTheScreen();
    expect(screen.getByText('0,8 km · Society, Futevôlei')).toBeOnTheScreen();
    expect(screen.getByText('a partir de R$ 100/h')).toBeOnTheScreen();
  });

  test('a card opens its venue', async () => {
    mockRoute('GET /venues', createPage([ARENA]));
    const { user, getCurrentRoute } = await renderMap();

    await user.press(await screen.findByText(ARENA.name));

    expect(getCurrentRoute()).toMatchObject({
      name: 'Venue',
      params: { venueId: 'venue-1', distanceKm: 0.84 },
    });
  });

  test("a pin moves its venue's card to the top", async () => {
    mockRoute('GET /venues', createPage([ARENA, PADEL_CLUB]));
    const { user } = await renderMap();

    await user.press(await screen.findByRole('button', { name: /No mapa: Padel Jardins/ }));

    expect(within(getList()).getAllByRole('button')[0]).toHaveTextContent(/Padel Jardins/);
  });

  test('a sport chip lists only that sport', async () => {
    mockRoute('GET /venues', ({ query }) =>
      createPage(query.sport === 'padel' ? [PADEL_CLUB] : [ARENA]),
    );
    const { user } = await renderMap();
    await screen.findByText(ARENA.name);

    await user.press(screen.getByRole('radio', { name: 'Padel' }));

    expect(await screen.findByText(PADEL_CLUB.name)).toBeOnTheScreen();
    expect(screen.queryByText(ARENA.name)).not.toBeOnTheScreen();
  });

  test('an empty result offers a 50 km radius', async () => {
    mockRoute('GET /venues', ({ query }) => createPage(query.radiusKm === '50' ? [ARENA] : []));
    const { user } = await renderMap();
    await screen.findByText('Ainda não há quadras aqui');

    await user.press(getButton('Buscar em 50 km'));

    expect(await screen.findByText(ARENA.name)).toBeOnTheScreen();
  });

  test('an empty result at 50 km suggests only another city', async () => {
    mockRoute('GET /venues', createPage([]));
    const { user } = await renderMap();

    await user.press(await screen.findByRole('button', { name: 'Buscar em 50 km' }));

    expect(await screen.findByText(/em até 50 km\. Tente outra cidade/)).toBeOnTheScreen();
  });

  test("Android's back button lowers the expanded list", async () => {
    const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    mockRoute('GET /venues', createPage([ARENA]));
    await renderMap();
    await screen.findByText(ARENA.name);
    const sheet = screen.UNSAFE_getByType(BottomSheet);
    const snapSpy = jest.spyOn(sheet.instance, 'snapToIndex');
    act(() => sheet.props.onChange(2));

    const [, listener] = addListenerSpy.mock.lastCall;
    listener();

    expect(snapSpy).toHaveBeenCalledWith(1);
  });

  test('an empty result because of a filter offers to clear it', async () => {
    mockRoute('GET /venues', ({ query }) => createPage(query.sport ? [] : [ARENA]));
    const { user } = await renderMap();
    await user.press(screen.getByRole('radio', { name: 'Squash' }));
    await screen.findByText('Nada com esses filtros');

    await user.press(getButton('Limpar filtros'));

    expect(await screen.findByText(ARENA.name)).toBeOnTheScreen();
  });

  test('a retry after an error lists the venues', async () => {
    mockRoute('GET /venues', () => createProblemResponse(503, 'service_unavailable'));
    const { user } = await renderMap();
    await screen.findByText(/Estamos fora do ar/);
    mockRoute('GET /venues', createPage([ARENA]));

    await user.press(getButton('Tentar de novo'));

    expect(await screen.findByText(ARENA.name)).toBeOnTheScreen();
  });

  test('shows the offline state when the first search cannot reach the server', async () => {
    mockRoute('GET /venues', createNetworkError);

    await renderMap();

    expect(await screen.findByText('Você está offline')).toBeOnTheScreen();
  });

  test('keeps the results under the Offline banner', async () => {
    mockRoute('GET /venues', createPage([ARENA]));
    const { goOffline } = await renderMap();
    await screen.findByText(ARENA.name);

    await goOffline();

    expect(screen.getByText('Offline.')).toBeOnTheScreen();
    expect(screen.getByText(ARENA.name)).toBeOnTheScreen();
  });
});

describe('paging', () => {
  async function reachEndOfFirstPage(createSecondPage) {
    mockRoute('GET /venues', ({ query }) =>
      query.cursor === 'page-2' ? createSecondPage() : createPage([ARENA], 'page-2'),
    );
    const rendered = await renderMap();
    await screen.findByText(ARENA.name);
    fireEvent(getList(), 'endReached');
    return rendered;
  }

  test('the end of the list appends the next page', async () => {
    await reachEndOfFirstPage(() => createPage([PADEL_CLUB]));

    expect(await screen.findByText(PADEL_CLUB.name)).toBeOnTheScreen();
    expect(screen.getByText(ARENA.name)).toBeOnTheScreen();
  });

  test('a failed page can be retried', async () => {
    const { user } = await reachEndOfFirstPage(() => createProblemResponse(500, 'internal_error'));
    await screen.findByText(/Algo deu errado/);
    mockRoute('GET /venues', createPage([PADEL_CLUB]));

    await user.press(getButton('Tentar de novo'));

    expect(await screen.findByText(PADEL_CLUB.name)).toBeOnTheScreen();
    expect(screen.getByText(ARENA.name)).toBeOnTheScreen();
  });
});

describe('location', () => {
  async function renderWithPermission(permission, getPosition = async () => RECIFE) {
    const requests = mockRoute('GET /venues', createPage([ARENA]));
    const location = {
      getPermission: jest.fn().mockResolvedValue(permission),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      getPosition,
    };
    const rendered = await renderMap({ location });
    await screen.findByText(ARENA.name);
    return {
      ...rendered,
      location,
      listQueries: () => requests.map(({ query: { lat, lng } }) => ({ lat, lng })),
    };
  }

  test.each(['granted', 'approximate'])('%s searches only around the user', async permission => {
    const { listQueries } = await renderWithPermission(permission);

    expect(listQueries()).toEqual([RECIFE_QUERY]);
    expect(screen.getByLabelText('Sua localização')).toBeOnTheScreen();
  });

  test('recentring moves the camera again when the position is unchanged', async () => {
    const animateToRegion = jest.fn();
    function MapView({ ref }) {
      useImperativeHandle(ref, () => ({ animateToRegion }));
      return null;
    }
    mockRoute('GET /venues', createPage([ARENA]));
    const { user } = await renderMap({ MapView });
    await screen.findByText(ARENA.name);
    animateToRegion.mockClear();

    await user.press(getButton('Ir para minha localização'));

    const expectedRegion = expect.objectContaining({ lat: -23.561, lng: -46.688 });
    await waitFor(() => expect(animateToRegion).toHaveBeenCalledWith(expectedRegion));
  });

  test('explains before it asks, then searches around the user', async () => {
    const { user, location, listQueries } = await renderWithPermission('undetermined');
    expect(location.requestPermission).not.toHaveBeenCalled();

    await user.press(getButton('Usar minha localização'));

    await waitFor(() => expect(listQueries()).toContainEqual(RECIFE_QUERY));
  });

  test('declining the explanation stays in São Paulo without asking', async () => {
    const { user, location, listQueries } = await renderWithPermission('undetermined');

    await user.press(getButton('Agora não'));

    expect(screen.queryByText('Usar minha localização')).not.toBeOnTheScreen();
    expect(location.requestPermission).not.toHaveBeenCalled();
    expect(listQueries()).toEqual([SAO_PAULO_QUERY]);
  });

  test('declining the explanation is remembered', async () => {
    const { user, store } = await renderWithPermission('undetermined');

    await user.press(getButton('Agora não'));

    expect(selectHasExplainedLocation(store.getState())).toBe(true);
  });

  test('a user who has answered is not asked again at start', async () => {
    mockRoute('GET /venues', createPage([ARENA]));
    const location = { getPermission: async () => 'undetermined' };

    await renderMap({ location }, [markLocationExplained()]);
    await screen.findByText(ARENA.name);

    expect(screen.queryByText('Usar minha localização')).not.toBeOnTheScreen();
  });

  test('declining the explanation offers to type a city', async () => {
    const { user } = await renderWithPermission('undetermined');

    await user.press(getButton('Agora não'));

    expect(await screen.findByRole('button', { name: 'Digitar cidade' })).toBeOnTheScreen();
  });

  test('the explanation waits while another screen covers the map', async () => {
    const { user } = await renderWithPermission('undetermined');

    await user.press(screen.getByText(ARENA.name));

    const options = { includeHiddenElements: true };
    expect(screen.queryByText('Usar minha localização', options)).not.toBeOnTheScreen();
  });

  test.each(['denied', 'blocked'])('a first answer of %s offers to type a city', async answer => {
    const { user, location } = await renderWithPermission('undetermined');
    location.requestPermission.mockResolvedValue(answer);

    await user.press(getButton('Usar minha localização'));

    expect(await screen.findByRole('button', { name: 'Digitar cidade' })).toBeOnTheScreen();
  });

  test('a position timeout says so and searches São Paulo', async () => {
    const { listQueries } = await renderWithPermission('granted', () =>
      Promise.reject(createServiceError('timeout', 'No fix.')),
    );

    expect(screen.getByText(/Não achamos sua localização/)).toBeOnTheScreen();
    expect(listQueries()).toEqual([SAO_PAULO_QUERY]);
  });

  test('recentring with a blocked permission offers the settings', async () => {
    const { user, services } = await renderWithPermission('blocked');

    await user.press(getButton('Ir para minha localização'));
    await user.press(await screen.findByRole('button', { name: 'Abrir ajustes' }));

    expect(services.device.openSettings).toHaveBeenCalled();
  });

  test('a permission granted in the settings applies on return to the app', async () => {
    const { user, location, listQueries } = await renderWithPermission('blocked');
    AppState.addEventListener.mockClear();
    await user.press(getButton('Ir para minha localização'));
    await screen.findByText('Abrir ajustes');
    location.getPermission.mockResolvedValue('granted');

    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
    );

    await waitFor(() => expect(listQueries()).toContainEqual(RECIFE_QUERY));
  });
});
