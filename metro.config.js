const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro neither watches nor resolves these, so a phone bundle cannot import development code.
const EXCLUDED_DIRECTORIES = ['build', 'dev', 'e2e', 'screenshots', 'server', 'test-results'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w]/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      EXCLUDED_DIRECTORIES.map(createDirectoryPattern),
    ].flat(),
  },
});
