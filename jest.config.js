const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const modulePathIgnorePatterns = ['/dist/', '/\\.data/'];

/** These ship ES modules only, so Babel must transform them as it does React Native's packages. */
const esModulePackages = ['react-error-boundary', '@shopify/flash-list'];

/** These directories have no platform code. Their tests run under one preset only. */
const portableDirectories = '/app/src/(domain|locales|storage|utils)/';

function createAppProject(platform) {
  const [nativePackagesPattern, ...otherPatterns] = transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/app/**/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/app/src/testing/setup.js'],
    transformIgnorePatterns: [
      nativePackagesPattern.replace('(?!(', `(?!(${esModulePackages.join('|')}|`),
      ...otherPatterns,
    ],
    modulePathIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    { ...createAppProject('ios'), testPathIgnorePatterns: [portableDirectories] },
    createAppProject('android'),
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{common,console,dev}/**/*.test.js'],
      transform: { '\\.(m?js|jsx)$': 'babel-jest' },
      modulePathIgnorePatterns,
    },
  ],
};
