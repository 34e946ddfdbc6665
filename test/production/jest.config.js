const { projects } = require('../../jest.config');

const { testEnvironment, moduleNameMapper, setupFilesAfterEnv, transformIgnorePatterns } =
  projects.find((project) => project.displayName === 'unit');

module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/production'],
  testTimeout: 240_000,
  testEnvironment,
  moduleNameMapper,
  setupFilesAfterEnv,
  transformIgnorePatterns,
};
