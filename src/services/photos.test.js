import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { requestCameraPermission } from './permissions';
import { photos } from './photos';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('./permissions', () => ({ requestCameraPermission: jest.fn() }));
jest.mock('./photoResizer', () => ({ resizePhoto: async uri => ({ uri: `resized-${uri}` }) }));

const pickFromLibrary = limit => photos.pickPhotos({ source: 'library', limit });
const pickFromCamera = () => photos.pickPhotos({ source: 'camera', limit: 1 });

beforeEach(() => {
  launchCamera.mockReset();
  requestCameraPermission.mockResolvedValue(true);
});

test('resizes the library photos in order, up to the limit', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }] });
  await expect(pickFromLibrary(2)).resolves.toEqual([{ uri: 'resized-a' }, { uri: 'resized-b' }]);
});

test('resizes the camera photo', async () => {
  launchCamera.mockResolvedValue({ assets: [{ uri: 'a' }] });
  await expect(pickFromCamera()).resolves.toEqual([{ uri: 'resized-a' }]);
});

test('resolves to no photos when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  await expect(pickFromLibrary(2)).resolves.toEqual([]);
});

test('does not open the camera without the permission', async () => {
  requestCameraPermission.mockResolvedValue(false);
  await expect(pickFromCamera()).rejects.toMatchObject({ code: 'denied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

test.each([
  ['permission', 'denied'],
  ['camera_unavailable', 'unavailable'],
  ['others', 'unavailable'],
])('rejects picker error %s with code %s', async (errorCode, expectedCode) => {
  launchCamera.mockResolvedValue({ errorCode });
  await expect(pickFromCamera()).rejects.toMatchObject({ code: expectedCode });
});

test('creates a form part with only the fields that FormData reads', async () => {
  const photo = { uri: 'file:///a.jpg', name: 'a.jpg', type: 'image/jpeg' };
  await expect(photos.createFormPart({ ...photo, id: 1 })).resolves.toEqual(photo);
});
