const android = require('jest-expo/android/jest-preset');

module.exports = {
  // Property tests take a few seconds, and a slow machine must not fail them.
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'launcher',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      // TinyBase ships only ES modules.
      transformIgnorePatterns: ['/node_modules/(?!tinybase)'],
    },
    {
      displayName: 'screens',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      transformIgnorePatterns: android.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', '(?!(tinybase|'),
      ),
      setupFiles: ['react-native-gesture-handler/jestSetup', 'react-native-unistyles/mocks'],
    },
  ],
};
