import Geolocation from 'react-native-geolocation-service';

import { location } from './location';

jest.mock('react-native-geolocation-service', () => ({ getCurrentPosition: jest.fn() }));
jest.mock('./permissions', () => ({}));

test('resolves to the coordinates of the position', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: -23.56, longitude: -46.69, accuracy: 12 } }),
  );
  await expect(location.getPosition()).resolves.toEqual({ lat: -23.56, lng: -46.69 });
});

test.each([
  ['PERMISSION_DENIED', 'denied', 1],
  ['POSITION_UNAVAILABLE', 'unavailable', 2],
  ['TIMEOUT', 'timeout', 3],
  ['PLAY_SERVICE_NOT_AVAILABLE', 'unavailable', 4],
  ['SETTINGS_NOT_SATISFIED', 'unavailable', 5],
  ['INTERNAL_ERROR', 'unavailable', -1],
])('rejects %s with code %s', async (message, expectedCode, code) => {
  Geolocation.getCurrentPosition.mockImplementation((_, onError) => onError({ code, message }));
  await expect(location.getPosition()).rejects.toMatchObject({ code: expectedCode, message });
});
