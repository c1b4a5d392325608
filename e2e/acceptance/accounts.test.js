import { fireEvent, screen, within } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { fillField, findHeading, openTab, pressButton } from '../../__tests__/support';
import {
  addProcessedSource,
  createCoParent,
  createOwner,
  createParent,
  MAYA,
  openApp,
  setTime,
  setUpServer,
  waitForMail,
  waitUntil,
} from './support';

const server = setUpServer();

async function enterMailedCode(email) {
  await findHeading('Check your email');
  const { subject } = await waitForMail(server, email, (mail) => /^\d{6} /.test(mail.subject));
  await fillField('Code', subject.slice(0, 6));
}

async function createFamilyWithoutChildren() {
  await fillField('Family name', 'The Okafors');
  await pressButton('Create family');
  await screen.findByText('Add a child so items can be matched.');
  await pressButton('Continue to Today');
}

/** A family with a source, an item, tasks and briefs, whose owner and co-parent each have a phone. */
async function createFamilyWithData() {
  const owner = await createOwner(server, [MAYA]);
  const coParent = await createCoParent(owner);
  await addProcessedSource(owner, 'Year 4 trip to the museum tomorrow, £8.');
  await setTime(server, '2027-03-01T19:00:00+00:00');
  for (const { http } of [owner, coParent]) {
    await waitUntil(async () => (await http.get('/briefs')).data.results.length > 0);
  }
  return { owner, coParent };
}

async function expectEmptyLists() {
  expect(await screen.findByText('Nothing needs you today.')).toBeOnTheScreen();
  expect(screen.queryByText(/museum/i)).toBeNull();
  await openTab('Tasks');
  expect(await screen.findByText('No tasks')).toBeOnTheScreen();
  await openTab('Inbox');
  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  await openTab('Settings');
  await pressButton('Past briefs');
  expect(await screen.findByText('No briefs yet')).toBeOnTheScreen();
}

test('acceptance check 1: a new family has a copyable address and an empty Today', async () => {
  const email = 'robin@example.org';
  await openApp({ server, token: null });
  await pressButton('Create account');
  await fillField('Your name', 'Robin');
  await fillField('Email', email);
  await fillField('Password', 'correct horse');
  await pressButton('Create account');
  await enterMailedCode(email);

  await createFamilyWithoutChildren();

  expect(await screen.findByText('Nothing needs you today.')).toBeOnTheScreen();
  await openTab('Settings');
  await pressButton('Copy address');
  const address = await Clipboard.getStringAsync();
  expect(address).toMatch(/^[a-z0-9]{10}@in\.gatepost\.example$/);
  expect(screen.getByLabelText(address)).toBeOnTheScreen();
});

test('acceptance check 11: Delete everything empties the owner’s phone', async () => {
  const { owner, coParent } = await createFamilyWithData();
  await openApp(owner, '/tasks');
  await screen.findAllByText(/museum/i);
  await openTab('Settings');

  await pressButton(/Delete everything/);
  await fillField('Type DELETE to confirm', 'DELETE');
  await fireEvent.press(within(screen.getByTestId('dialog')).getByText('Delete everything'));

  await pressButton('Sign in');
  expect((await coParent.http.get('/me')).data.family).toBeNull();
  await pressButton('Email me a sign-in link');
  await fillField('Email', owner.email);
  await pressButton('Send link');
  await enterMailedCode(owner.email);
  await createFamilyWithoutChildren();
  await expectEmptyLists();
});

test('acceptance check 11: Delete everything empties the co-parent’s phone', async () => {
  const { owner, coParent } = await createFamilyWithData();
  await openApp(coParent, '/tasks');
  await screen.findAllByText(/museum/i);

  await owner.http.delete('/family', { data: { confirmation: 'DELETE' } });

  await screen.findByText('Not in this family');
  expect(screen.queryByText(/museum/i, { includeHiddenElements: true })).toBeNull();
  await createFamilyWithoutChildren();
  await expectEmptyLists();
});

test('a mailed invite brings a second parent into the family', async () => {
  const owner = await createOwner(server);
  const invitee = await createParent(server, 'Robin');
  await owner.http.post('/family/invites', { email: invitee.email });
  const [code] = (await waitForMail(server, invitee.email)).text.match(/^\w{4}-\w{4}$/m);
  await openApp(invitee);

  await openTab('Join with a code');
  await fillField('Invite code', code.toLowerCase());
  await pressButton('Join family');

  expect(await screen.findByText('Robin joined the family')).toBeOnTheScreen();
});
