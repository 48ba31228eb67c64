import { waitFor } from '@testing-library/react-native';

import { api } from '../api';
import { selectSavedResponse } from '../state/offlineCacheSlice';
import { endSession } from '../state/sessionSlice';
import { createTestServices } from '../testing/createTestServices';
import { createProblemResponse, mockRoute } from '../testing/mockApi';
import { createTestStore } from '../testing/renderScreen';
import { createVenue } from '../testing/venueFixtures';

const STORAGE_KEY = 'persist:temquadra';

const loadVenue = (store, id) =>
  store.dispatch(api.endpoints.getVenue.initiate({ id }, { forceRefetch: true }));
const getSavedVenue = (store, id) =>
  selectSavedResponse(store.getState(), 'getVenue', { id })?.data;

async function createStoreWithSavedVenue() {
  mockRoute('GET /venues/:id', ({ params }) => createVenue({ id: params.id }));
  const services = createTestServices();
  const store = await createTestStore(services);
  const readStorage = () => services.stateStorage.getItem(STORAGE_KEY);
  await loadVenue(store, 'venue-1');
  await waitFor(async () => expect(await readStorage()).toContain('venue-1'));
  return { services, store, readStorage };
}

test('a visited venue survives a restart', async () => {
  const { services } = await createStoreWithSavedVenue();

  const restartedStore = await createTestStore(services);

  expect(getSavedVenue(restartedStore, 'venue-1')).toEqual(createVenue());
});

test('the 21st venue evicts the one that was loaded first', async () => {
  const { store } = await createStoreWithSavedVenue();

  for (let number = 2; number <= 21; number++) {
    await loadVenue(store, `venue-${number}`);
  }

  expect(getSavedVenue(store, 'venue-1')).toBeUndefined();
  expect(getSavedVenue(store, 'venue-2')).toBeDefined();
});

test('a venue that no longer exists is removed', async () => {
  const { store } = await createStoreWithSavedVenue();
  mockRoute('GET /venues/:id', () => createProblemResponse(404, 'not_found'));

  await loadVenue(store, 'venue-1');

  expect(getSavedVenue(store, 'venue-1')).toBeUndefined();
});

test('a cache of another version is discarded', async () => {
  const { services, readStorage } = await createStoreWithSavedVenue();
  const slices = JSON.parse(await readStorage());
  const offlineCache = JSON.stringify({ ...JSON.parse(slices.offlineCache), version: 0 });
  await services.stateStorage.setItem(STORAGE_KEY, JSON.stringify({ ...slices, offlineCache }));

  const restartedStore = await createTestStore(services);

  expect(getSavedVenue(restartedStore, 'venue-1')).toBeUndefined();
});

test('sign-out clears the cache from storage', async () => {
  const { store, readStorage } = await createStoreWithSavedVenue();

  store.dispatch(endSession({ hasExpired: false }));

  await waitFor(async () => expect(await readStorage()).not.toContain('venue-1'));
});
