const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Large directories that no bundle imports from. The native builds package the tiles. */
const IGNORED_DIRECTORIES = [
  'android',
  'ios',
  'server',
  'assets/geodata/tiles',
  'assets/geodata/tiles.partial',
  'domain/dist',
  'screenshots',
  'test-results',
];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines API_URL, so a cached module must not outlive a change to it.
  cacheVersion: `API_URL=${process.env.API_URL ?? ''}`,
  resolver: { blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern) },
});
