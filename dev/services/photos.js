import { createServiceError } from '../../src/services/serviceError';
import { getDeviceState } from '../device/state';
import { showSystemSheet } from '../device/systemSheet';

const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.75;

async function resizePhoto(file) {
  const bitmap = await createImageBitmap(file).catch(() => {
    throw createServiceError('unavailable', `${file.name} is not a decodable image.`);
  });
  const scale = Math.min(1, MAX_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return {
    uri: URL.createObjectURL(blob),
    name: file.name.replace(/(\.\w+)?$/, '.jpg'),
    type: 'image/jpeg',
  };
}

export const photos = {
  async pickPhotos({ source, limit }) {
    const { photosErrorCode } = getDeviceState();
    if (photosErrorCode) {
      throw createServiceError(photosErrorCode, 'The device state has a photosErrorCode.');
    }
    const files = await showSystemSheet({
      title: source === 'camera' ? 'Camera' : 'Photo library',
      renderContent: close => (
        <label>
          Image files
          <input
            type="file"
            accept="image/*"
            multiple={limit > 1}
            onChange={event => close([...event.target.files])}
          />
        </label>
      ),
    });
    return Promise.all((files ?? []).slice(0, limit).map(resizePhoto));
  },

  async createFormPart({ uri, name, type }) {
    const response = await fetch(uri);
    return new File([await response.blob()], name, { type });
  },
};
