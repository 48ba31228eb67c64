import { InAppBrowser } from 'react-native-inappbrowser-reborn';

import { signInBrowser } from './signInBrowser';

jest.mock('react-native-inappbrowser-reborn', () => ({ InAppBrowser: { openAuth: jest.fn() } }));

const openSession = () => signInBrowser.openSession('https://id.example.com', 'temquadra://auth');

test('resolves to the final deep link', async () => {
  InAppBrowser.openAuth.mockResolvedValue({ type: 'success', url: 'temquadra://auth?code=1' });
  await expect(openSession()).resolves.toBe('temquadra://auth?code=1');
});

test.each(['cancel', 'dismiss'])('resolves to null on %s', async type => {
  InAppBrowser.openAuth.mockResolvedValue({ type });
  await expect(openSession()).resolves.toBeNull();
});

test('rejects when the browser cannot open', async () => {
  InAppBrowser.openAuth.mockRejectedValue(new Error('No activity'));
  await expect(openSession()).rejects.toThrow('No activity');
});
