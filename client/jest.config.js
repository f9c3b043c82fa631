const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@reduxjs',
  'immer',
  'react-redux',
  'react-error-boundary',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
  setupFiles: ['<rootDir>/test/support/native-modules.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/support/each-test.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/test/support/start-servers.ts',
  globalTeardown: '<rootDir>/test/support/stop-servers.ts',
  maxWorkers: 2,
  testTimeout: 90_000,
};
