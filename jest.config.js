const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// One hour behind the city, so that a time formatted in the device's zone fails a test.
process.env.TZ = 'Atlantic/Canary';

const ESM_PACKAGES = '@shopify/flash-list|supercluster|kdbush|ky|fast-check|pure-rand';

module.exports = {
  // The first render of a file transforms every route, which exceeds the default on a cold cache.
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    resolver: 'react-native-reanimated/jest/resolver.js',
    roots: ['<rootDir>/src', '<rootDir>/test'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
    ),
  })),
};
