const DEVICE_ADAPTER_DIRECTORY = '<rootDir>/src/services/device/';

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test', '<rootDir>/plugins'],
  clearMocks: true,
  fakeTimers: {
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    // Years from any test's date, so that code which bypasses `services.clock` fails.
    now: Date.parse('2020-06-15T12:00Z'),
  },
};

/** Screens and device adapters run once per platform. */
function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.jsx', `${DEVICE_ADAPTER_DIRECTORY}*.test.js`],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setup/nativeMocks.js'],
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify/flash-list|gifted-charts-core))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  // A worker grows past 1 GB otherwise, and then needs more than the 500 ms that Jest allows to exit.
  workerIdleMemoryLimit: '400MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: '<rootDir>/test/setup/TimeZoneEnvironment.js',
      testMatch: ['**/*.test.js'],
      testPathIgnorePatterns: [DEVICE_ADAPTER_DIRECTORY],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
