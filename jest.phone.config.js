const { testTimeout, workerIdleMemoryLimit, ...appConfig } = require('./jest.config');

const DEVICE_PACKAGES = '@bugsnag|@invertase|@notifee|@op-engineering';

/** Runs the production entry point and the device services once per platform. */
module.exports = {
  testTimeout,
  workerIdleMemoryLimit,
  projects: ['android', 'ios'].map(platform => ({
    ...appConfig,
    displayName: platform,
    roots: ['<rootDir>/test/phone'],
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    setupFilesAfterEnv: [...appConfig.setupFilesAfterEnv, './test/phone/nativeModules.js'],
    // Extends the app's list of packages that Babel transforms.
    transformIgnorePatterns: appConfig.transformIgnorePatterns.map(
      pattern => `${pattern}(?!${DEVICE_PACKAGES})`,
    ),
  })),
};
