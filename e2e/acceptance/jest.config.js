const { projects } = require('../../jest.config');

const iosProject = projects.find(({ displayName }) => displayName === 'ios');

module.exports = {
  ...iosProject,
  displayName: 'acceptance',
  rootDir: '../..',
  testMatch: ['<rootDir>/e2e/acceptance/*.test.{js,jsx}'],
  testTimeout: 180_000,
  // Each test file starts six server processes.
  maxWorkers: '50%',
};
