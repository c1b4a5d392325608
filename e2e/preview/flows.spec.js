const { expect, test } = require('./fixtures');
const { fillField, getHeading, openTab, pressButton, signInAsOwner } = require('./interactions');

async function signUp(page, email) {
  await page.goto('/');
  await pressButton(page, 'Create account');
  await fillField(page, 'Your name', 'Robin');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', 'correct horse');
  await pressButton(page, 'Create account');
  const mailSubject = await page
    .getByText(/^\d{6} /)
    .first()
    .textContent();
  await fillField(page, 'Code', mailSubject.slice(0, 6));
}

async function createFamilyWithChild(page) {
  await fillField(page, 'Family name', 'The Reids');
  await pressButton(page, 'Create family');
  await pressButton(page, 'Add a child');
  await fillField(page, 'Name', 'Maya');
  await pressButton(page, 'Year group');
  await page.getByRole('radio', { name: 'Year 4' }).click();
  await pressButton(page, 'Save');
}

async function swipeLeft(page, locator) {
  await locator.hover();
  const { x, y, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test('a new parent signs up, pastes a message and finds its tasks', async ({ page }) => {
  await signUp(page, 'paste@example.org');
  await createFamilyWithChild(page);
  await pressButton(page, 'Continue to Today');

  await openTab(page, 'Add');
  await fillField(page, 'Message text', 'Year 4 trip to museum 12 Mar, £8, consent form by 10 Mar');
  await pressButton(page, 'Add message');
  await page.getByText('Done', { exact: true }).waitFor();
  await pressButton(page, 'Back');
  await openTab(page, 'Tasks');

  await expect(page.getByRole('checkbox', { name: /museum.*Maya/i })).toHaveCount(2);
});

test('a swipe reveals the button that deletes a child', async ({ page }) => {
  await signUp(page, 'swipe@example.org');
  await createFamilyWithChild(page);

  await swipeLeft(page, page.getByRole('button', { name: /Maya/ }));
  await page.getByTestId('swipe-delete-button').click();
  await pressButton(page, 'Delete');

  await expect(page.getByText('Add a child so items can be matched.')).toBeVisible();
});

test('a ticked task stays ticked after a reload', async ({ page }) => {
  await signInAsOwner(page);
  await page.goto('/tasks');
  const checkbox = page.getByRole('checkbox', { name: /form.*Science Museum/i });

  await checkbox.check();
  await page.reload();

  await expect(checkbox).toBeChecked();
});

test('the forwarding address is copied', async ({ page }) => {
  await signInAsOwner(page);
  await openTab(page, 'Settings');

  await pressButton(page, 'Copy address');

  await page.getByText('Address copied').waitFor();
  const clipboardText = await page.evaluate(() => navigator.clipboard.readText());
  expect(clipboardText).toMatch(/^\w{10}@in\.gatepost\.example$/);
});

test('signing out leaves nothing in storage', async ({ page }) => {
  await signInAsOwner(page);
  await openTab(page, 'Settings');

  await pressButton(page, 'Sign out');
  await pressButton(page.getByTestId('dialog'), 'Sign out');

  await getHeading(page, 'Gatepost').waitFor();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Maya|Token/);
});
