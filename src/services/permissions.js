import { Platform } from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
  request,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

const { ANDROID, IOS } = PERMISSIONS;

function listLocationPermissions() {
  // Android 12 ignores a request for fine location that does not include coarse location.
  return Platform.OS === 'ios'
    ? [IOS.LOCATION_WHEN_IN_USE]
    : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
}

async function hasPreciseLocation(statuses) {
  return Platform.OS === 'ios'
    ? (await checkLocationAccuracy()) === 'full'
    : statuses[ANDROID.ACCESS_FINE_LOCATION] === RESULTS.GRANTED;
}

async function toLocationPermission(statuses) {
  const results = Object.values(statuses);
  if (results.includes(RESULTS.GRANTED)) {
    return (await hasPreciseLocation(statuses)) ? 'granted' : 'approximate';
  }
  return results.includes(RESULTS.DENIED) ? 'denied' : 'blocked';
}

/** @returns {Promise<import('./types').LocationPermission>} */
export async function getLocationPermission() {
  const permission = await toLocationPermission(await checkMultiple(listLocationPermissions()));
  // A check reports DENIED for a permission that was never requested. Android reports it for
  // every missing permission; only a request tells whether it is blocked.
  return permission === 'denied' ? 'undetermined' : permission;
}

/** @returns {Promise<import('./types').LocationPermission>} */
export async function requestLocationPermission() {
  return toLocationPermission(await requestMultiple(listLocationPermissions()));
}

/** @returns {Promise<boolean>} Whether the app may add calendar events. */
export async function requestCalendarPermission() {
  // On Android the calendar library reads the calendar to learn whether the event was saved.
  const statuses = await requestMultiple(
    Platform.OS === 'ios'
      ? [IOS.CALENDARS_WRITE_ONLY]
      : [ANDROID.READ_CALENDAR, ANDROID.WRITE_CALENDAR],
  );
  return Object.values(statuses).every(status => status === RESULTS.GRANTED);
}

/** @returns {Promise<boolean>} Whether the app may open the camera. */
export async function requestCameraPermission() {
  // Android delegates to the camera app, which needs no permission from this one.
  return Platform.OS === 'android' || (await request(IOS.CAMERA)) === RESULTS.GRANTED;
}
