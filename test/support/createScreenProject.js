/** Returns the Jest project that runs the screen and device tests under one platform's preset. */
module.exports = function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    // Metro resolves this entry. The package's compiled `main` is not workletized by Babel.
    moduleNameMapper: { '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreenTests.ts'],
    testMatch: ['<rootDir>/test/{screens,device}/**/*.test.{ts,tsx}'],
  };
};
