import { screen } from '@testing-library/react-native';

import { endSession } from '../../../state/sessionSlice';
import { mockRoute } from '../../../testing/mockApi';
import { renderScreen } from '../../../testing/renderScreen';
import { WelcomeScreen } from './WelcomeScreen';

beforeEach(() => {
  mockRoute('GET /public-settings', { contactEmail: 'ajuda@example.com', signInProviders: [] });
});

test.each([
  ['Termos de Uso', 'Terms'],
  ['Política de Privacidade', 'PrivacyNotice'],
])('the link %s opens %s', async (name, expectedRouteName) => {
  const { user, getCurrentRoute } = await renderScreen(WelcomeScreen, {
    sessionUser: null,
    routeNames: [expectedRouteName],
  });

  await user.press(screen.getByRole('link', { name }));

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});

test('the e-mail button opens the e-mail screen', async () => {
  const { user, getCurrentRoute } = await renderScreen(WelcomeScreen, {
    sessionUser: null,
    routeNames: ['Email'],
  });

  await user.press(screen.getByRole('button', { name: 'Continuar com e-mail' }));

  expect(getCurrentRoute().name).toBe('Email');
});

test('shows a notice after the session expired', async () => {
  await renderScreen(WelcomeScreen, { actions: [endSession({ hasExpired: true })] });

  expect(screen.getByRole('alert', { name: /Sua sessão terminou/ })).toBeOnTheScreen();
});

test('shows no notice after a sign-out', async () => {
  await renderScreen(WelcomeScreen, { actions: [endSession({ hasExpired: false })] });

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});
