import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, findHeading, pickDateTime, pressButton } from '../../__tests__/support';
import {
  addProcessedSource,
  createOwner,
  openApp,
  setUpServer,
  waitForMail,
  waitUntil,
} from './support';

const MAYA = { name: 'Maya', yearGroup: 'Year 4' };
const BRIEF_TIMEOUT_MS = 90_000;

const server = setUpServer(['--start-time', '2027-03-01T06:59:30+00:00']);

/** The owner's own time holds back today's brief, however long the setup takes. */
async function createOwnerWithLateBrief() {
  const owner = await createOwner(server, [MAYA]);
  await owner.http.patch('/brief-settings', { morningTime: '11:00' });
  return owner;
}

async function listItemIds(parent) {
  const { results: sources } = (await parent.http.get('/sources')).data;
  const responses = await Promise.all(
    sources.map(({ id }) => parent.http.get(`/sources/${id}/items`)),
  );
  return [...new Set(responses.flatMap(({ data }) => data.items.map(({ id }) => id)))];
}

function waitForMorningBrief(parent) {
  const isMorningBrief = (mail) => mail.text.startsWith('Morning brief');
  return waitForMail(server, parent.email, isMorningBrief, BRIEF_TIMEOUT_MS);
}

async function openTab(name) {
  await fireEvent.press(await screen.findByRole('tab', { name }));
}

test('acceptance check 6: at 07:00 the scheduler emails a brief of today’s items', async () => {
  const owner = await createOwnerWithLateBrief();
  await addProcessedSource(owner, 'Year 4 class assembly is on Monday 1 March at 2.30pm.');
  await openApp(owner, '/brief-settings');
  expect(await screen.findByRole('radio', { name: 'Email' })).toBeChecked();

  await pickDateTime('Morning brief', '07:00');
  await screen.findByText('07:00');
  const mail = await waitForMorningBrief(owner);

  expect(mail.subject).toMatch(/^Today: .*assembly/i);
  expect(mail.text).toMatch(/Maya has .*assembly at 2:30pm/i);
  const [brief] = (await owner.http.get('/briefs')).data.results;
  expect(brief.createdAt).toMatch(/^2027-03-01T07:/);
});

test('acceptance check 4: a second message moves the trip, and the next brief says so', async () => {
  const owner = await createOwnerWithLateBrief();
  await addProcessedSource(owner, 'Year 4 trip to museum Fri 14 Mar, £8, consent form by 10 Mar');
  const { restartApp } = await openApp(owner, '/add');

  await fillField('Message text', 'The Year 4 trip to museum has moved to 21 Mar.');
  await pressButton('Add message');
  await screen.findByText('Done');

  expect(await listItemIds(owner)).toHaveLength(1);

  await restartApp('/');
  await pressButton(/museum/i);
  await findHeading('History');
  expect(screen.getByText('14 Mar → 21 Mar')).toBeVisible();

  await restartApp('/brief-settings');
  await screen.findByText('11:00');
  await pickDateTime('Morning brief', '06:30');
  const mail = await waitForMorningBrief(owner);
  expect(mail.text).toMatch(/Moved: .*museum.* from 14 Mar to 21 Mar/i);

  await restartApp('/');
  await pressButton('Past briefs');
  await pressButton(/Morning brief/);
  await findHeading('What changed');
  expect(screen.getByRole('button', { name: /Moved: .* from 14 Mar to 21 Mar/ })).toBeVisible();
});

test('acceptance check 7: a closed weather card stays hidden after reopening', async () => {
  const owner = await createOwner(server, [MAYA]);
  await addProcessedSource(owner, 'Year 4 sports day is on Monday 1 March on the school field.');
  const { restartApp } = await openApp(owner, '/brief-settings', {
    locateWeatherArea: async () => ({ latitude: 51.5, longitude: -0.1 }),
  });
  await pressButton(/Use my location/);
  await screen.findByText('Remove area');
  await pressButton('Back');
  await openTab('Today');
  await screen.findByText(/^You may want/);

  await pressButton('Close suggestion');
  expect(screen.queryByText('Suggestion')).toBeNull();

  await waitUntil(async () => (await owner.http.get('/today')).data.weather === null);
  await restartApp('/');
  await screen.findByText(/^Maya has/);
  expect(screen.queryByText('Suggestion')).toBeNull();
});
