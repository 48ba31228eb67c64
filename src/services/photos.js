import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { requestCameraPermission } from './permissions';
import { resizePhoto } from './photoResizer';
import { createServiceError } from './serviceError';

async function launchPicker({ source, limit }) {
  if (source === 'library') {
    return launchImageLibrary({ mediaType: 'photo', selectionLimit: limit });
  }
  // Without the permission, iOS opens a black camera view and the library reports no error.
  if (!(await requestCameraPermission())) {
    throw createServiceError('denied', 'Camera permission was not granted');
  }
  return launchCamera({ mediaType: 'photo' });
}

/** @type {import('./types').Services['photos']} */
export const photos = {
  async pickPhotos({ source, limit }) {
    const { assets = [], errorCode, errorMessage } = await launchPicker({ source, limit });
    if (errorCode) {
      const code = errorCode === 'permission' ? 'denied' : 'unavailable';
      throw createServiceError(code, errorMessage ?? `Image picker failed with ${errorCode}`);
    }

    // Pickers before Android 13 ignore `selectionLimit`. Resizing is sequential because each
    // decoded photo takes tens of megabytes.
    const resizedPhotos = [];
    for (const asset of assets.slice(0, limit)) {
      resizedPhotos.push(await resizePhoto(asset.uri));
    }
    return resizedPhotos;
  },

  // React Native's FormData streams the file that `uri` names.
  createFormPart: async ({ uri, name, type }) => ({ uri, name, type }),
};
