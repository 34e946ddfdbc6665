const transformIgnorePatterns = [
  '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|nativewind|lucide-react-native|react-redux|@reduxjs/toolkit|immer|@noble|react-error-boundary))',
  '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
];

/** `*.test.ts` files run in plain Node. */
const nodeRuntime = {
  testEnvironment: 'node',
  testRegex: '\\.test\\.ts$',
  setupFilesAfterEnv: ['<rootDir>/test/setup/cleanUp.ts'],
  transformIgnorePatterns,
};

/** `*.test.tsx` files run in React Native's runtime, with the styles that a phone computes. */
const nativeRuntime = {
  preset: 'jest-expo',
  testEnvironment: '<rootDir>/test/setup/environment.js',
  testRegex: '\\.test\\.tsx$',
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/setup/native.ts', '<rootDir>/test/setup/cleanUp.ts'],
  moduleNameMapper: { '\\.css$': '<rootDir>/test/setup/installNativeStyles.js' },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns,
};

const withoutServer = { roots: ['<rootDir>/src', '<rootDir>/dev'] };
const withServer = {
  roots: ['<rootDir>/test'],
  testPathIgnorePatterns: ['<rootDir>/test/production/'],
  globalSetup: '<rootDir>/test/setup/startSharedServer.ts',
  globalTeardown: '<rootDir>/test/setup/stopSharedServer.ts',
};

module.exports = {
  globalSetup: '<rootDir>/test/setup/compileStyles.js',
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    { displayName: 'unit', ...nodeRuntime, ...withoutServer },
    { displayName: 'components', ...nativeRuntime, ...withoutServer },
    { displayName: 'integration', ...nodeRuntime, ...withServer },
    { displayName: 'screens', ...nativeRuntime, ...withServer },
  ],
};
