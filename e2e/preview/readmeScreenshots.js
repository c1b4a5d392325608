// `npm run screenshots`: regenerates the README's pictures from the seeded family.
const path = require('node:path');

const { ROOT_DIRECTORY } = require('../../scripts/prerequisites');
const { expect, test } = require('./fixtures');
const { fillField, openTab, signInAsOwner } = require('./interactions');

/** Reanimated animates from JavaScript, which Playwright can neither await nor disable. */
const ANIMATION_DELAY_MS = 1000;

async function saveScreenshot(page, name) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.waitForTimeout(ANIMATION_DELAY_MS);
  await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'docs', 'screenshots', `${name}.png`) });
}

test.beforeEach(({ page }) => signInAsOwner(page));

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });
    test('Today', ({ page }) => saveScreenshot(page, `today-${colorScheme}`));
  });
}

test('Tasks', async ({ page }) => {
  await openTab(page, 'Tasks');
  await saveScreenshot(page, 'tasks');
});

test('Source detail', async ({ page }) => {
  await openTab(page, 'Inbox');
  await page.getByRole('button', { name: 'Needs review' }).first().click();
  await saveScreenshot(page, 'source-review');
});

test('Add', async ({ page }) => {
  await openTab(page, 'Add');
  await fillField(
    page,
    'Message text',
    'Hi all, Year 1 are off to the city farm on Thurs 18 March. It’s £6.50, and the consent form needs to be back by the 12th. Packed lunch and wellies please!',
  );
  await saveScreenshot(page, 'add');
});
