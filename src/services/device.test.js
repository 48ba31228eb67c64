import { Linking, Platform } from 'react-native';
import { findBestLanguageTag } from 'react-native-localize';

import { device } from './device';

jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-localize', () => ({ findBestLanguageTag: jest.fn() }));
jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.0.0',
  getSystemName: () => 'Android',
  getSystemVersion: () => '16',
  getModel: () => 'Moto G',
}));

test('uses the best supported language of the device', () => {
  findBestLanguageTag.mockReturnValue({ languageTag: 'en', isRTL: false });
  expect(device.getLanguage()).toBe('en');
});

test('uses Portuguese when no language of the device is supported', () => {
  findBestLanguageTag.mockReturnValue(undefined);
  expect(device.getLanguage()).toBe('pt');
});

test('describes the app version, system and model', () => {
  expect(device.getDetails()).toEqual({
    appVersion: '1.0.0',
    system: 'Android 16',
    model: 'Moto G',
  });
});

test.each([
  ['ios', 'https://maps.apple.com/?daddr=-23.5,-46.6&q=Bola%20%26%20Cia%20%28Sul%29'],
  ['android', 'geo:-23.5,-46.6?q=-23.5,-46.6(Bola%20%26%20Cia%20%28Sul%29)'],
])('opens directions on %s with the label escaped', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await device.openDirections({ lat: -23.5, lng: -46.6, label: 'Bola & Cia (Sul)' });
  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('rejects when no app opens the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));
  await expect(device.openUrl('tel:+5511987654321')).rejects.toThrow('No Activity found');
});
