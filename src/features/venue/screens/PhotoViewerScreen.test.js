import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../testing/renderScreen';
import { PhotoViewerScreen } from './PhotoViewerScreen';

const getPhoto = () => screen.getByTestId('zoomable-photo', { includeHiddenElements: true });

async function renderViewer() {
  const params = { photoUrls: ['https://photos.test/1.jpg'], initialIndex: 0 };
  const rendered = await renderScreen(PhotoViewerScreen, { params });
  const layout = { width: 390, height: 844 };
  fireEvent(screen.getByLabelText('Fotos da arena'), 'layout', { nativeEvent: { layout } });
  return rendered;
}

test('shows a spinner until the photo has loaded', async () => {
  await renderViewer();
  expect(screen.getByLabelText('Carregando')).toBeOnTheScreen();

  fireEvent(getPhoto(), 'load');

  expect(screen.queryByLabelText('Carregando')).not.toBeOnTheScreen();
});

test('a photo that failed to load can be requested again', async () => {
  const { user } = await renderViewer();
  fireEvent(getPhoto(), 'error');

  await user.press(screen.getByRole('button', { name: 'Tentar de novo' }));

  expect(getPhoto()).toBeOnTheScreen();
});
