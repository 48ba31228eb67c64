import { Platform } from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
  request,
  requestMultiple,
} from 'react-native-permissions';

import {
  getLocationPermission,
  requestCalendarPermission,
  requestCameraPermission,
  requestLocationPermission,
} from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const { ANDROID, IOS } = PERMISSIONS;

/** Makes a library function answer each requested permission from `statuses`. */
function mockStatuses(libraryFunction, statuses) {
  libraryFunction.mockImplementation(async permissions =>
    Object.fromEntries(permissions.map(permission => [permission, statuses[permission]])),
  );
}

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test.each([
    ['granted', 'full', 'granted'],
    ['granted', 'reduced', 'approximate'],
    ['denied', undefined, 'undetermined'],
    ['blocked', undefined, 'blocked'],
    ['unavailable', undefined, 'blocked'],
  ])('reports location status %s with accuracy %s as %s', async (status, accuracy, expected) => {
    mockStatuses(checkMultiple, { [IOS.LOCATION_WHEN_IN_USE]: status });
    checkLocationAccuracy.mockResolvedValue(accuracy);
    await expect(getLocationPermission()).resolves.toBe(expected);
  });

  test.each([
    ['granted', true],
    ['blocked', false],
  ])('reports write-only calendar status %s as %p', async (status, expected) => {
    mockStatuses(requestMultiple, { [IOS.CALENDARS_WRITE_ONLY]: status });
    await expect(requestCalendarPermission()).resolves.toBe(expected);
  });

  test.each([
    ['granted', true],
    ['blocked', false],
  ])('reports camera status %s as %p', async (status, expected) => {
    request.mockResolvedValue(status);
    await expect(requestCameraPermission()).resolves.toBe(expected);
  });
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'approximate'],
    ['denied', 'denied', 'denied'],
    ['blocked', 'blocked', 'blocked'],
  ])('reports fine location %s and coarse location %s as %s', async (fine, coarse, expected) => {
    mockStatuses(requestMultiple, {
      [ANDROID.ACCESS_FINE_LOCATION]: fine,
      [ANDROID.ACCESS_COARSE_LOCATION]: coarse,
    });
    await expect(requestLocationPermission()).resolves.toBe(expected);
  });

  test('requires read access to the calendar as well as write access', async () => {
    mockStatuses(requestMultiple, {
      [ANDROID.READ_CALENDAR]: 'denied',
      [ANDROID.WRITE_CALENDAR]: 'granted',
    });
    await expect(requestCalendarPermission()).resolves.toBe(false);
  });

  test('allows the camera without a request', async () => {
    await expect(requestCameraPermission()).resolves.toBe(true);
    expect(request).not.toHaveBeenCalled();
  });
});
