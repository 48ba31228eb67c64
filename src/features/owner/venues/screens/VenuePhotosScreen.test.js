import { act, screen, waitFor } from '@testing-library/react-native';

import { api } from '../../../../api';
import { createProblemResponse, mockRoute } from '../../../../testing/mockApi';
import { createListing } from '../../../../testing/ownerVenueFixtures';
import { renderScreen } from '../../../../testing/renderScreen';
import { VenuePhotosScreen } from './VenuePhotosScreen';

const PHOTO = { uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg' };

const getButton = name => screen.getByRole('button', { name });

async function renderPhotos(photoCount, pickPhotos = jest.fn().mockResolvedValue([PHOTO])) {
  mockRoute('GET /owner/venues/:id', createListing({ photoCount }));
  const rendered = await renderScreen(VenuePhotosScreen, {
    params: { venueId: 'venue-1' },
    services: { photos: { pickPhotos, createFormPart: jest.fn().mockResolvedValue('content') } },
  });
  await screen.findByRole('button', { name: 'Galeria' });
  return rendered;
}

test('the picker is limited to the photos that still fit', async () => {
  const { user, services } = await renderPhotos(7, jest.fn().mockResolvedValue([]));

  await user.press(getButton('Galeria'));

  expect(services.photos.pickPhotos).toHaveBeenCalledWith({ source: 'library', limit: 3 });
});

test('a failed upload can be retried', async () => {
  const { user } = await renderPhotos(0);
  mockRoute('POST /owner/venues/:id/photos', () =>
    createProblemResponse(503, 'service_unavailable'),
  );
  await user.press(getButton('Câmera'));
  const retryButton = await screen.findByRole('button', { name: 'Enviar de novo' });
  mockRoute('POST /owner/venues/:id/photos', createListing({ photoCount: 1 }));
  mockRoute('GET /owner/venues/:id', createListing({ photoCount: 1 }));

  await user.press(retryButton);

  expect(await screen.findByRole('button', { name: 'Foto 1, capa' })).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('a retried upload keeps its Idempotency-Key', async () => {
  const { user } = await renderPhotos(0);
  const requests = mockRoute('POST /owner/venues/:id/photos', () =>
    createProblemResponse(503, 'service_unavailable'),
  );
  await user.press(getButton('Câmera'));

  await user.press(await screen.findByRole('button', { name: 'Enviar de novo' }));

  await screen.findByRole('button', { name: 'Enviar de novo' });
  const [firstKey, secondKey] = requests.map(request => request.headers['idempotency-key']);
  expect(firstKey).toEqual(expect.any(String));
  expect(secondKey).toBe(firstKey);
});

test('discarding and leaving drops the uploads that have not started', async () => {
  const pickPhotos = jest.fn().mockResolvedValue([PHOTO, { ...PHOTO, uri: 'file:///other.jpg' }]);
  const { user, services, store } = await renderPhotos(0, pickPhotos);
  let resolveResponse;
  const response = new Promise(resolve => (resolveResponse = resolve));
  mockRoute('POST /owner/venues/:id/photos', () => response);
  await user.press(getButton('Galeria'));

  await user.press(getButton('Voltar'));
  await user.press(await screen.findByRole('button', { name: 'Descartar' }));
  await act(async () => {
    resolveResponse(createListing({ photoCount: 1 }));
    await Promise.all(store.dispatch(api.util.getRunningMutationsThunk()));
  });

  expect(services.photos.createFormPart).toHaveBeenCalledTimes(1);
});

test('an oversized photo shows the limit and offers no retry', async () => {
  const { user } = await renderPhotos(1);
  mockRoute('POST /owner/venues/:id/photos', () => createProblemResponse(413, 'photo_too_large'));

  await user.press(getButton('Galeria'));

  expect(await screen.findByRole('alert')).toHaveTextContent(/passa de 5 MB/);
  expect(screen.queryByRole('button', { name: 'Enviar de novo' })).not.toBeOnTheScreen();
});

test('a denied permission leads to the system settings', async () => {
  const { user, services } = await renderPhotos(0, jest.fn().mockRejectedValue({ code: 'denied' }));

  await user.press(getButton('Câmera'));
  await user.press(await screen.findByRole('button', { name: 'Abrir ajustes' }));

  expect(services.device.openSettings).toHaveBeenCalled();
});

test('a new cover moves to the front and keeps the order of the others', async () => {
  const requests = mockRoute('PUT /owner/venues/:id/photo-order', createListing({ photoCount: 3 }));
  const { user } = await renderPhotos(3);

  await user.press(getButton('Foto 3'));
  await user.press(getButton('Usar como capa'));

  await waitFor(() => expect(screen.queryByText('Usar como capa')).not.toBeOnTheScreen());
  expect(requests[0].body.photoIds).toEqual(['photo-3', 'photo-1', 'photo-2']);
});
