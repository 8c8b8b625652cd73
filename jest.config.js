const { availableParallelism } = require('node:os');
const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const modulePathIgnorePatterns = ['/dist/', '/\\.data/'];

/** These ship ES modules only, so Babel must transform them as it does React Native's packages. */
const esModulePackages = ['react-error-boundary', '@shopify/flash-list'];

/** These directories need no React Native, so their tests run in the node project. */
const plainDirectories = 'app/src/(domain|locales|utils)';

/** This directory has no platform code. Its tests run under one preset only. */
const storageDirectory = 'app/src/storage';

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
  // A screen test waits on timers for a third of its time, so one worker a core would leave it idle.
  maxWorkers: Math.ceil(availableParallelism() * 1.5),
  projects: [
    { ...createAppProject('ios'), testPathIgnorePatterns: [plainDirectories, storageDirectory] },
    { ...createAppProject('android'), testPathIgnorePatterns: [plainDirectories] },
    {
      displayName: 'node',
      testMatch: [
        '<rootDir>/{common,console,dev}/**/*.test.js',
        `<rootDir>/${plainDirectories}/**/*.test.js`,
      ],
      transform: { '\\.(m?js|jsx)$': 'babel-jest' },
      modulePathIgnorePatterns,
    },
  ],
};
