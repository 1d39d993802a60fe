const DEVICE_ADAPTER_DIRECTORY = '<rootDir>/src/services/device/';

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test', '<rootDir>/plugins'],
  clearMocks: true,
};

/** Screens and device adapters run once per platform. */
function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.jsx', `${DEVICE_ADAPTER_DIRECTORY}*.test.js`],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setUpNativeMocks.js'],
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify/flash-list|gifted-charts-core))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: '<rootDir>/test/TimeZoneEnvironment.js',
      testMatch: ['**/*.test.js'],
      testPathIgnorePatterns: [DEVICE_ADAPTER_DIRECTORY],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
