import ImageResizer from '@bam.tech/react-native-image-resizer';

import { createServiceError } from './serviceError';

const MAX_SIDE_PIXELS = 1600;
const MAX_SIZE_BYTES = 1_000_000;
const JPEG_QUALITIES = [80, 60, 40, 20];
const ROTATION_DEGREES = 0;
const OUTPUT_DIRECTORY = null;
// EXIF metadata holds the position at which the photo was taken.
const KEEPS_METADATA = false;

/**
 * Encodes the image at `uri` at the highest JPEG quality that fits the upload limit.
 *
 * @returns {Promise<import('./types').Photo>}
 */
export async function resizePhoto(uri) {
  for (const quality of JPEG_QUALITIES) {
    const image = await ImageResizer.createResizedImage(
      uri,
      MAX_SIDE_PIXELS,
      MAX_SIDE_PIXELS,
      'JPEG',
      quality,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEPS_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    ).catch(error => {
      throw createServiceError('unavailable', `Image resizing failed: ${error.message}`);
    });
    if (image.size < MAX_SIZE_BYTES) {
      return { uri: image.uri, name: image.name, type: 'image/jpeg' };
    }
  }
  throw createServiceError('unavailable', `Image exceeds ${MAX_SIZE_BYTES} bytes at every quality`);
}
