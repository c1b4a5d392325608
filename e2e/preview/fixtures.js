const { expect, test: baseTest } = require('@playwright/test');

const { START_TIME } = require('./startTime');

/** Playwright's `test`, with a page that fails the test on a console error or an uncaught error. */
const test = baseTest.extend({
  async page({ page }, runTest) {
    const errorMessages = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errorMessages.push(message.text());
    });
    await page.clock.setSystemTime(START_TIME);

    await runTest(page);

    expect(errorMessages).toEqual([]);
  },
});

module.exports = { expect, test };
