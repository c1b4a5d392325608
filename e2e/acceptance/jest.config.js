const { projects } = require('../../jest.config');

const iosProject = projects.find(({ displayName }) => displayName === 'ios');

module.exports = {
  ...iosProject,
  displayName: 'acceptance',
  rootDir: '../..',
  testMatch: ['<rootDir>/e2e/acceptance/*.test.{js,jsx}'],
  setupFilesAfterEnv: [
    ...iosProject.setupFilesAfterEnv,
    '<rootDir>/e2e/acceptance/support/configureTimeout.js',
  ],
  // A file's first test also loads the routes, and with a cold cache transforms them.
  testTimeout: 600_000,
  // Each file's server holds up to 40 of the 100 connections that PostgreSQL allows by default.
  maxWorkers: 1,
};
