const { readdirSync } = require('node:fs');
const path = require('node:path');

// Libraries that do not load in the browser preview; each has an adapter in src/services/.
const NATIVE_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@rnw-community/react-native-payments',
  'react-native-add-calendar-event',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-device-info',
  'react-native-geolocation-service',
  'react-native-image-picker',
  'react-native-inappbrowser-reborn',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-permissions',
  'react-native-share',
  'react-native-webview',
];
// The preview and Jest have these, so only a phone would show that they are missing.
const UNSUPPORTED_GLOBALS = [
  'crypto',
  'document',
  'localStorage',
  'navigator',
  'structuredClone',
  'window',
  // React Native's versions implement only part of the standard.
  'URL',
  'URLSearchParams',
];
const UNSUPPORTED_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    property => ({ object: 'Intl', property }),
  ),
  { property: 'formatRange' },
  { property: 'formatToParts' },
];
const UNSUPPORTED_MESSAGE = 'Hermes and React Native do not fully support it on both platforms.';
const TEST_FILES = ['*.test.js', 'src/testing/**'];

function listDirectories(directory) {
  return readdirSync(path.join(__dirname, directory), { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => `${directory}/${entry.name}`);
}

const upperLayers = ['src/features', 'src/store', 'src/navigation'];
const sharedDirectories = listDirectories('src').filter(
  directory => !upperLayers.includes(directory),
);

const importZones = [
  {
    target: ['src', 'index.js'],
    from: ['dev', 'e2e', 'scripts', 'src/testing'],
    message: 'The app must not import development or test code.',
  },
  {
    target: sharedDirectories,
    from: upperLayers,
    message: 'Shared code must not import features, the store or navigation.',
  },
  {
    target: 'src/features',
    from: ['src/store', 'src/navigation'],
    message: 'Features must not import the store or navigation.',
  },
  ...listDirectories('src/features').map(directory => ({
    target: directory,
    from: 'src/features',
    except: [path.basename(directory)],
    message: "Reach another feature's screen by route, and move common code to a shared directory.",
  })),
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['/android', '/build', '/coverage', '/ios', '/server', '/vendor', '*.d.ts'],
  rules: {
    // The rule is deprecated, and concerns only Internet Explorer 8.
    'no-catch-shadow': 'off',
  },
  overrides: [
    {
      files: ['index.js', 'src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
        'no-restricted-globals': [
          'error',
          ...UNSUPPORTED_GLOBALS.map(name => ({ name, message: UNSUPPORTED_MESSAGE })),
        ],
        'no-restricted-properties': [
          'error',
          ...UNSUPPORTED_PROPERTIES.map(entry => ({ ...entry, message: UNSUPPORTED_MESSAGE })),
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/services/**', ...TEST_FILES],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [{ group: NATIVE_LIBRARIES, message: 'Use the service from useServices().' }],
          },
        ],
      },
    },
    { files: TEST_FILES, env: { jest: true, node: true }, globals: { Response: 'readonly' } },
    {
      files: ['dev/**', 'e2e/**'],
      env: { browser: true, es2022: true },
    },
    {
      files: ['*.mjs'],
      env: { node: true, es2022: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    // Playwright names its fixture callback `use`, which the rule mistakes for React's.
    { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  ],
};
