const { transformIgnorePatterns } = require('jest-expo/jest-preset');

module.exports = {
  // A file's first test also loads the routes, and with a cold cache transforms them.
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['<rootDir>/__tests__/**/*.test.{js,jsx}'],
    modulePathIgnorePatterns: ['<rootDir>/server/'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('|expo|', '|expo|@shopify/flash-list|'),
    ),
    restoreMocks: true,
    setupFiles: ['<rootDir>/__tests__/support/mockNativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/resetBetweenTests.js'],
  })),
};
