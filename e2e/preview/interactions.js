function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

function fillField(page, label, text) {
  return page.getByLabel(label, { exact: true }).fill(text);
}

/** Signs in as the owner of the seeded family, and waits for Today. */
async function signInAsOwner(page) {
  await page.goto('/');
  await pressButton(page, 'Sign in as Sam (owner)');
  await getHeading(page, 'Your brief').waitFor();
}

module.exports = { fillField, getHeading, openTab, pressButton, signInAsOwner };
