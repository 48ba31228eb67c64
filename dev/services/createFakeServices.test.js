import { createDeviceServices } from '../../src/services/createDeviceServices';
import { createTestServices } from '../../src/testing/createTestServices';
import { createFakeServices } from './createFakeServices';

// No service is called, so each native or browser module only has to load.
jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({ getItem() {}, setItem() {}, removeItem() {} }),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure() {} }));
jest.mock('@rnw-community/react-native-payments', () => ({
  AndroidAllowedAuthMethodsEnum: {},
  PaymentMethodNameEnum: {},
  SupportedNetworkEnum: {},
}));
jest.mock('react-native-add-calendar-event', () => ({}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-config', () => ({ APP_API_URL: 'https://api.temquadra.test' }));
jest.mock('react-native-device-info', () => ({}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-inappbrowser-reborn', () => ({}));
jest.mock('react-native-keychain', () => ({ ACCESSIBLE: {} }));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('../device/state', () => ({}));
jest.mock('../device/systemSheet', () => ({}));
jest.mock('../map/map.css', () => ({}));
jest.mock('../serverUrls', () => ({}));

function listMemberTypes(object) {
  return Object.entries(object).flatMap(([name, value]) =>
    typeof value === 'object'
      ? listMemberTypes(value).map(member => `${name}.${member}`)
      : `${name}: ${typeof value}`,
  );
}

function describeInterface(services) {
  return listMemberTypes({ ...services, push: services.createPushService() }).sort();
}

test.each([
  ['fake', () => createFakeServices({ apiUrl: 'http://127.0.0.1' })],
  ['test', createTestServices],
])('the %s services have the same members as the device services', (_kind, createServices) => {
  expect(describeInterface(createServices())).toEqual(describeInterface(createDeviceServices()));
});
