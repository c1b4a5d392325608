import { screen } from '@testing-library/react-native';

import { fillField, findHeading, openTab, pressButton } from '../../__tests__/support';
import {
  addProcessedSource,
  createOwner,
  MAYA,
  openApp,
  setTime,
  setUpServer,
  waitForMail,
  waitUntil,
} from './support';

const server = setUpServer();

function waitForBriefMail(parent, title) {
  return waitForMail(server, parent.email, (mail) => mail.text.startsWith(title));
}

async function listItemIds(parent) {
  const { results: sources } = (await parent.http.get('/sources')).data;
  const responses = await Promise.all(
    sources.map(({ id }) => parent.http.get(`/sources/${id}/items`)),
  );
  return [...new Set(responses.flatMap(({ data }) => data.items.map(({ id }) => id)))];
}

test('acceptance check 4: a second message moves the trip, and the next brief says so', async () => {
  const owner = await createOwner(server, [MAYA]);
  await addProcessedSource(owner, 'Year 4 trip to museum Fri 14 Mar, £8, consent form by 10 Mar');
  const { restartApp } = await openApp(owner, '/add');

  await fillField('Message text', 'The Year 4 trip to museum has moved to 21 Mar.');
  await pressButton('Add message');

  await pressButton(/museum.*21 Mar/i);
  await findHeading('History');
  expect(screen.getByText('14 Mar → 21 Mar')).toBeOnTheScreen();
  expect(await listItemIds(owner)).toHaveLength(1);

  await setTime(server, '2027-03-01T19:00:00+00:00');

  const expectedChange = /Moved: .*museum.* from 14 Mar to 21 Mar/i;
  expect((await waitForBriefMail(owner, 'Evening brief')).text).toMatch(expectedChange);
  await restartApp('/briefs');
  await pressButton(/Evening brief/);
  await findHeading('What changed');
  expect(screen.getByRole('button', { name: expectedChange })).toBeOnTheScreen();
});

test('acceptance check 6: at 07:00 family time the scheduler emails today’s items', async () => {
  // In June, London's 07:00 is 06:00 UTC.
  await setTime(server, '2027-06-07T06:15:00+01:00');
  const owner = await createOwner(server, [MAYA]);
  await addProcessedSource(owner, 'Year 4 class assembly is on Monday 7 June at 2.30pm.');
  await openApp(owner, '/brief-settings');
  expect(await screen.findByRole('radio', { name: 'Email' })).toBeChecked();
  expect(screen.getByLabelText('Morning brief')).toHaveAccessibilityValue({ text: '07:00' });

  // The scheduler runs every 3 s, so it runs both before and after 07:00.
  await setTime(server, '2027-06-07T06:59:53+01:00');

  const mail = await waitForBriefMail(owner, 'Morning brief');
  expect(mail.subject).toMatch(/assembly/i);
  expect(mail.text).toMatch(/Maya has .*assembly at 2:30pm/i);
  const { results: briefs } = (await owner.http.get('/briefs')).data;
  expect(briefs).toMatchObject([{ createdAt: expect.stringMatching(/^2027-06-07T06:0[01]:/) }]);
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
  // The new item shows that the screen has the server's current Today, and not only its cache.
  await addProcessedSource(owner, 'Year 4 class assembly is today at 2.30pm.');
  await screen.findByRole('button', { name: /assembly/i });
  expect(screen.queryByText('Suggestion')).toBeNull();
});
