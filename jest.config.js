const untranspiledPackages = [
  '@?react-native',
  '@react-navigation',
  '@gorhom',
  '@reduxjs',
  '@open-draft',
  'immer',
  'kdbush',
  'react-redux',
  'rettime',
  'supercluster',
  'until-async',
  'yaml',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setupTests.js'],
  testTimeout: 60000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${untranspiledPackages.join('|')})`],
};
