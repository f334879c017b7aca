// Tests assert local clock times and days. Jest's workers inherit this setting.
process.env.TZ = 'UTC';

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['./jest.setup.js'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify/flash-list|country-flag-icons))',
  ],
  // The first render of a test file includes Babel's transform of its imports when the cache is cold.
  testTimeout: 120_000,
  // A worker's heap grows with each test file. Freeing 800 MB at exit can outlast Jest's 500 ms deadline.
  workerIdleMemoryLimit: '400MB',
};
