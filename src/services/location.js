import Geolocation from 'react-native-geolocation-service';

import { getLocationPermission, requestLocationPermission } from './permissions';
import { createServiceError } from './serviceError';

const POSITION_OPTIONS = { enableHighAccuracy: true, timeout: 10_000, maximumAge: 60_000 };

// Keys are the library's PositionError values: PERMISSION_DENIED and TIMEOUT.
const ERROR_CODES = { 1: 'denied', 3: 'timeout' };

/** @type {import('./types').Services['location']} */
export const location = {
  getPermission: getLocationPermission,
  requestPermission: requestLocationPermission,

  getPosition() {
    return new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        error =>
          reject(createServiceError(ERROR_CODES[error.code] ?? 'unavailable', error.message)),
        POSITION_OPTIONS,
      );
    });
  },
};
