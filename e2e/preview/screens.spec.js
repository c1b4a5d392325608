// Opens each screen with the seeded family. The screenshots go to test-results/.
const { expect, test } = require('./fixtures');
const { getHeading, openTab, signInAsOwner } = require('./interactions');

/** Each screen's heading, and the tab and the button that lead to it. */
const SCREENS = [
  { heading: 'Today', tab: 'Today' },
  { heading: 'Briefs', tab: 'Today', button: 'Past briefs' },
  { heading: 'Tasks', tab: 'Tasks' },
  { heading: 'Add', tab: 'Add' },
  { heading: 'Inbox', tab: 'Inbox' },
  { heading: 'Email', tab: 'Inbox', button: 'Year 4 trip to the Science Museum' },
  { heading: 'Settings', tab: 'Settings' },
  { heading: 'Forwarding help', tab: 'Settings', button: 'Forwarding help' },
  { heading: 'Children', tab: 'Settings', button: 'Children' },
  { heading: 'Family members', tab: 'Settings', button: 'Family members' },
  { heading: 'Brief settings', tab: 'Settings', button: 'Times and delivery' },
  { heading: 'Account', tab: 'Settings', button: 'Your account' },
];

const DISPLAYS = [
  { colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { colorScheme: 'dark', viewport: { width: 320, height: 568 } },
];

for (const display of DISPLAYS) {
  test.describe(`${display.colorScheme}, ${display.viewport.width} wide`, () => {
    test.use(display);

    test('every screen loads', async ({ page }, testInfo) => {
      await signInAsOwner(page);

      for (const { heading, tab, button } of SCREENS) {
        await test.step(heading, async () => {
          await openTab(page, tab);
          if (button) await page.getByRole('button', { name: button }).click();

          await expect(getHeading(page, heading).first()).toBeVisible();
          await expect(page.getByRole('progressbar')).toHaveCount(0);
          await page.screenshot({ path: testInfo.outputPath(`${heading}.png`) });

          if (button) await page.goBack();
        });
      }
    });
  });
}
