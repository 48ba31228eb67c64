import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import { Touchable } from '../components/Touchable';
import { API_URL } from './mockApi';

function createMemoryStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    removeItem: async key => items.delete(key),
  };
}

function TestMapView({ ref, markers }) {
  useImperativeHandle(ref, () => ({ animateToRegion: jest.fn() }), []);
  return markers.map(marker => (
    <Touchable key={marker.id} aria-label={marker.accessibilityLabel} onPress={marker.onPress}>
      {marker.content}
    </Touchable>
  ));
}

const createResolvingMock = value => jest.fn().mockResolvedValue(value);

/** @returns {import('../services/types').Services} Mocks that succeed, with `overrides` per service. */
export function createTestServices(overrides = {}) {
  return {
    config: { apiUrl: API_URL },
    tokenStorage: {
      loadToken: createResolvingMock(null),
      saveToken: createResolvingMock(),
      clearToken: createResolvingMock(),
    },
    stateStorage: createMemoryStorage(),
    connectivity: { subscribe: () => () => {} },
    location: {
      getPermission: createResolvingMock('granted'),
      requestPermission: createResolvingMock('granted'),
      getPosition: createResolvingMock({ lat: -23.5614, lng: -46.688 }),
    },
    device: {
      getLanguage: () => 'pt',
      getDetails: () => ({ appVersion: '1.0.0 (1)', system: 'iOS 19.0', model: 'iPhone 16' }),
      openSettings: createResolvingMock(),
      openDirections: createResolvingMock(),
      openUrl: createResolvingMock(),
      copyText: jest.fn(),
      setTheme: jest.fn(),
      hideSplash: createResolvingMock(),
    },
    share: { shareText: createResolvingMock(true), shareJsonFile: createResolvingMock(true) },
    calendar: { addEvent: createResolvingMock('saved') },
    photos: { pickPhotos: createResolvingMock([]), createFormPart: async () => new Blob() },
    wallet: {
      getAvailableKind: createResolvingMock(null),
      requestPayment: createResolvingMock(null),
    },
    signInBrowser: { openSession: createResolvingMock(null) },
    createPushService: () => ({ register: createResolvingMock(null), onMessage: () => () => {} }),
    MapView: TestMapView,
    DateTimePicker: props => <View testID="date-time-picker" {...props} />,
    HostedPage: props => <View testID="hosted-page" {...props} />,
    ...overrides,
  };
}
