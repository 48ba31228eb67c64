import ImageResizer from '@bam.tech/react-native-image-resizer';

import { resizePhoto } from './photoResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));

const { createResizedImage } = ImageResizer;
const smallImage = { uri: 'file:///small.jpg', name: 'small.jpg', size: 400_000 };
const largeImage = { uri: 'file:///large.jpg', name: 'large.jpg', size: 1_200_000 };

beforeEach(() => createResizedImage.mockReset().mockResolvedValue(smallImage));

test('scales down to a JPEG of 1600 pixels without metadata', async () => {
  await resizePhoto('file:///original.heic');
  expect(createResizedImage.mock.calls).toEqual([
    [
      'file:///original.heic',
      1600,
      1600,
      'JPEG',
      80,
      0,
      null,
      false,
      { mode: 'contain', onlyScaleDown: true },
    ],
  ]);
});

test('lowers the quality until the file is under 1 MB', async () => {
  createResizedImage.mockResolvedValueOnce(largeImage);
  await expect(resizePhoto('file:///original.png')).resolves.toEqual({
    uri: 'file:///small.jpg',
    name: 'small.jpg',
    type: 'image/jpeg',
  });
});

test('rejects an image that is too large at every quality', async () => {
  createResizedImage.mockResolvedValue(largeImage);
  await expect(resizePhoto('file:///noise.png')).rejects.toMatchObject({ code: 'unavailable' });
});

test('rejects a file that cannot be decoded', async () => {
  createResizedImage.mockRejectedValue(new Error('Unable to load source image'));
  await expect(resizePhoto('file:///broken.png')).rejects.toMatchObject({ code: 'unavailable' });
});
