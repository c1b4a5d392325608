const path = require('node:path');
const { defineConfig } = require('@playwright/test');

const {
  EXPO_PATH,
  PYTHON_PATH,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  requireServerPackages,
} = require('../../scripts/prerequisites');
const { findChromiumPath } = require('./chromium');
const { START_TIME } = require('./startTime');

const SERVER_OPTIONS = {
  timeout: 180_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
};

requireServerPackages();

// Playwright starts the servers in order, and exports each named group of a `wait` pattern as an
// upper-case environment variable.
module.exports = defineConfig({
  webServer: [
    {
      ...SERVER_OPTIONS,
      name: 'API',
      command: `exec "${PYTHON_PATH}" -m dev --temporary --seed --start-time ${START_TIME}`,
      cwd: SERVER_DIRECTORY,
      wait: { stdout: /Server ready: api_port=(?<expo_public_api_port>\d+)/ },
    },
    {
      ...SERVER_OPTIONS,
      name: 'Metro',
      command: `exec "${EXPO_PATH}" start dev --localhost --port 0`,
      cwd: ROOT_DIRECTORY,
      env: { CI: 'true', EXPO_OFFLINE: '1' },
      wait: { stdout: /Waiting on .*(?<preview_url>http:\/\/localhost:\d+)/ },
    },
  ],
  globalSetup: './buildBundle.js',
  projects: [
    { name: 'smoke', testMatch: '*.spec.js' },
    { name: 'readme', testMatch: 'readmeScreenshots.js', use: { deviceScaleFactor: 1.5 } },
  ],
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  reporter: 'list',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: process.env.PREVIEW_URL,
    launchOptions: { executablePath: findChromiumPath() },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
