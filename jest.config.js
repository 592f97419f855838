const android = require('jest-expo/android/jest-preset');

module.exports = {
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
