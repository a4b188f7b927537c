const preset = require('@react-native/jest-preset');

module.exports = {
  preset: '@react-native/jest-preset',
  roots: [
    '<rootDir>/test',
    '<rootDir>/domain',
    '<rootDir>/dev',
    '<rootDir>/scripts',
  ],
  testRegex: '(?<!real-data)\\.test\\.tsx?$',
  modulePathIgnorePatterns: ['<rootDir>/domain/dist'],
  transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native[^/]*|react-native[^/]*|@react-navigation|lucide-react-native|standard-navigation)/)',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  testTimeout: 60_000,
};
