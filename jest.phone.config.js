const { testTimeout, ...appConfig } = require('./jest.config');

/** Runs the production entry point and the device services once per platform. */
module.exports = {
  testTimeout,
  projects: ['android', 'ios'].map(platform => ({
    ...appConfig,
    displayName: platform,
    roots: ['<rootDir>/test/phone'],
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    setupFilesAfterEnv: [...appConfig.setupFilesAfterEnv, './test/phone/nativeModules.js'],
    transformIgnorePatterns: [
      'node_modules/(?!(@?react-native|@(react-navigation|shopify|bugsnag|invertase|notifee|op-engineering)/))',
    ],
  })),
};
