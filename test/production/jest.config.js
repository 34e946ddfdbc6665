const { projects } = require('../../jest.config');

const { testEnvironment, setupFilesAfterEnv, transformIgnorePatterns } = projects.find(
  (project) => project.displayName === 'unit',
);

module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/production'],
  testTimeout: 240_000,
  testEnvironment,
  setupFilesAfterEnv,
  transformIgnorePatterns,
};
