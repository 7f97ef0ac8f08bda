// The app's calls go to a real server on loopback, through Node's fetch.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/device-mocks.ts'],
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation))',
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 90_000,
  workerIdleMemoryLimit: '1500MB',
};
