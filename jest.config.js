const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@shopify/flash-list',
];

/** Tests that render components (`.test.tsx`) or call Expo modules run once per platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/device/**/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPlatform.ts'],
    transformIgnorePatterns: [`/node_modules/(?!(${transformedPackages.join('|')}))`],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Jest gives a worker 500 ms to exit and then warns of a leak. Freeing a 1.5 GB heap takes longer.
  workerIdleMemoryLimit: '600MB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test,scripts,dev}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/device/'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpProperties.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
