const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const FAIL_ON_CONSOLE = '<rootDir>/test/support/failOnConsole.js';

const SUITES = {
  unit: {
    testMatch: ['<rootDir>/{src,dev}/**/*.test.js'],
    setupFilesAfterEnv: [FAIL_ON_CONSOLE],
  },
  acceptance: {
    testMatch: ['<rootDir>/test/acceptance/**/*.test.js'],
    testEnvironment: '<rootDir>/test/support/backendEnvironment.js',
    setupFilesAfterEnv: [FAIL_ON_CONSOLE, '<rootDir>/test/support/setUpAcceptance.js'],
  },
};

function defineProject(suite, platform) {
  return {
    displayName: `${suite}-${platform}`,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
    resolver: 'react-native-worklets/jest/resolver',
    // The React Native build of axios needs XMLHttpRequest, which Jest does not provide.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    // These packages are published as ES modules or JSX only.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@rnmapbox|@notifee|@shopify/flash-list|'),
    ),
    setupFiles: ['<rootDir>/test/support/mockNativeModules.js'],
    ...SUITES[suite],
  };
}

module.exports = {
  // With a cold cache, a file's first test also waits for Babel to transform the whole app.
  testTimeout: 600_000,
  projects: Object.keys(SUITES).flatMap((suite) => [
    defineProject(suite, 'ios'),
    defineProject(suite, 'android'),
  ]),
};
