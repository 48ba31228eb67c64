import Config from 'react-native-config';

import { readBuildConfig } from './buildConfig';

jest.mock('react-native-config', () => ({}));

afterEach(() => jest.restoreAllMocks());

test('removes the trailing slash of the API URL', () => {
  Config.APP_API_URL = 'https://api.example.com/';
  expect(readBuildConfig().apiUrl).toBe('https://api.example.com');
});

test('accepts an http API URL in a debug build', () => {
  Config.APP_API_URL = 'http://localhost:8080';
  expect(readBuildConfig().apiUrl).toBe('http://localhost:8080');
});

test('rejects an http API URL in a release build', () => {
  jest.replaceProperty(global, '__DEV__', false);
  Config.APP_API_URL = 'http://api.example.com';
  expect(readBuildConfig).toThrow('APP_API_URL is "http://api.example.com"');
});

test.each([undefined, '', 'api.example.com'])('rejects the API URL %p', apiUrl => {
  Config.APP_API_URL = apiUrl;
  expect(readBuildConfig).toThrow('APP_API_URL');
});
