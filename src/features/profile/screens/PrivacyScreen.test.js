import { screen, waitFor } from '@testing-library/react-native';

import { setPublicSettings } from '../../../state/settingsSlice';
import { createNetworkError, createProblemResponse, mockRoute } from '../../../testing/mockApi';
import { renderScreen } from '../../../testing/renderScreen';
import { PrivacyNoticeScreen } from './LegalScreens';
import { PrivacyScreen } from './PrivacyScreen';

async function pressExport() {
  const { user, services } = await renderScreen(PrivacyScreen);
  await user.press(screen.getByRole('button', { name: 'Exportar meus dados' }));
  return services.share.shareJsonFile;
}

test('shares the export as a JSON file', async () => {
  const dataExport = {
    exportedAt: '2027-03-01T13:00:00Z',
    sections: { account: [{ name: 'Ana' }] },
  };
  mockRoute('GET /me/export', dataExport);

  const shareJsonFile = await pressExport();

  await waitFor(() => expect(shareJsonFile).toHaveBeenCalled());
  expect(JSON.parse(shareJsonFile.mock.calls[0][0].json)).toEqual(dataExport);
});

test('a failed export shares nothing and says so', async () => {
  mockRoute('GET /me/export', () => createProblemResponse(503, 'service_unavailable'));

  const shareJsonFile = await pressExport();

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(shareJsonFile).not.toHaveBeenCalled();
});

test('the notice and its stored contact are readable offline and signed out', async () => {
  mockRoute('GET /public-settings', createNetworkError);

  await renderScreen(PrivacyNoticeScreen, {
    sessionUser: null,
    actions: [setPublicSettings({ contactEmail: 'ajuda@example.com', signInProviders: [] })],
  });

  expect(await screen.findByText(/Offline/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Seus direitos' })).toBeOnTheScreen();
  expect(screen.getByText(/ajuda@example.com/)).toBeOnTheScreen();
});
