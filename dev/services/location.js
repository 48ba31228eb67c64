import { createServiceError } from '../../src/services/serviceError';
import { getDeviceState, updateDeviceState } from '../device/state';
import { showSystemSheet } from '../device/systemSheet';

function showPermissionPrompt() {
  return showSystemSheet({
    title: 'Location permission',
    dismissLabel: "Don't allow",
    renderContent: close => (
      <>
        <p>Allow Temquadra to use your location?</p>
        <button className="primary" onClick={() => close('granted')}>
          Allow precise location
        </button>
        <button onClick={() => close('approximate')}>Allow approximate location</button>
      </>
    ),
  });
}

export const location = {
  getPermission: async () => getDeviceState().locationPermission,

  async requestPermission() {
    const previousPermission = getDeviceState().locationPermission;
    if (previousPermission !== 'undetermined' && previousPermission !== 'denied') {
      return previousPermission;
    }
    // As on Android, the second refusal is permanent.
    const refusal = previousPermission === 'denied' ? 'blocked' : 'denied';
    const locationPermission = (await showPermissionPrompt()) ?? refusal;
    updateDeviceState({ locationPermission });
    return locationPermission;
  },

  async getPosition() {
    const { locationPermission, locationErrorCode, position } = getDeviceState();
    if (locationPermission !== 'granted' && locationPermission !== 'approximate') {
      throw createServiceError('denied', `locationPermission is "${locationPermission}".`);
    }
    if (locationErrorCode) {
      throw createServiceError(locationErrorCode, 'The device state has a locationErrorCode.');
    }
    return locationPermission === 'approximate'
      ? { lat: Number(position.lat.toFixed(2)), lng: Number(position.lng.toFixed(2)) }
      : position;
  },
};
