const { resolve } = require('node:path');

const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  'expo',
  '@expo',
  'supercluster',
  'kdbush',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.ts?(x)'],
    modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dev/', '<rootDir>/dist/'],
    moduleNameMapper: {
      // Jest has no XMLHttpRequest; the Node build of axios reaches the real server over http.
      '^axios$': resolve('node_modules/axios/dist/node/axios.cjs'),
      '^@/(.*)$': '<rootDir>/$1',
    },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
    setupFiles: ['<rootDir>/test/support/nativeModuleMocks.ts', '<rootDir>/test/support/webSocket.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/testLifecycle.ts'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '<rootDir>/test/support/globalSetup.ts',
  globalTeardown: '<rootDir>/test/support/globalTeardown.ts',
  // The first test of a file compiles every route.
  testTimeout: 300_000,
};
