const untransformed =
  '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|@formatjs))';

module.exports = {
  // Generous, since it only stops a test that hangs. Speed is the benchmark's concern.
  testTimeout: 180_000,
  // Each has a server and its pool, and PostgreSQL allows 100 connections by default.
  maxWorkers: 3,
  workerIdleMemoryLimit: '1500MB',
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    transformIgnorePatterns: [untransformed, '/node_modules/@react-native/babel-preset/'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  })),
};
