import { fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import {
  failWithNetworkError,
  fillField,
  findHeading,
  setNetworkConnected,
} from '../../__tests__/support';
import {
  addProcessedSource,
  createCoParent,
  createOwner,
  httpAdapter,
  openApp,
  setUpServer,
  waitUntil,
} from './support';

const server = setUpServer();

/** Creates a family with one form task, which is due tomorrow and so is also on Today. */
async function createOwnerWithTask() {
  const owner = await createOwner(server, [{ name: 'Maya', yearGroup: 'Year 4' }]);
  const [tripDate, deadline] = [5, 1].map((dayCount) =>
    dayjs().add(dayCount, 'day').format('D MMMM YYYY'),
  );
  await addProcessedSource(
    owner,
    `Museum trip for Maya on ${tripDate}. Return the consent form by ${deadline}.`,
  );
  return owner;
}

async function fetchTask(parent) {
  return (await parent.http.get('/tasks')).data.tasks[0];
}

function waitForTickedTask(parent) {
  return waitUntil(async () => {
    const task = await fetchTask(parent);
    return task.done && task;
  });
}

/** Opens Today for `parent`, then starts the app again with no network. */
async function openAppOffline(parent) {
  let isConnected = true;
  const { restartApp } = await openApp(parent, '/', {
    httpAdapter: async (config) => (isConnected ? httpAdapter(config) : failWithNetworkError()),
  });
  await findHeading('Your brief');
  isConnected = false;
  await restartApp();
  await setNetworkConnected(false);

  return async function restoreNetwork() {
    isConnected = true;
    await setNetworkConnected(true);
  };
}

test('acceptance check 5: a tick on one phone is stored for the family with the parent’s name', async () => {
  const owner = await createOwnerWithTask();
  const coParent = await createCoParent(owner);
  await openApp(owner, '/tasks');

  await fireEvent.press(await screen.findByRole('checkbox'));

  expect((await waitForTickedTask(coParent)).doneByName).toBe('Sam');
});

// Polls start 3 s apart, so a tick that the next poll delivers arrives within 5 s.
test.each([
  ['/tasks', '/tasks'],
  ['/', '/today'],
])(
  'acceptance check 5: the next poll of the other phone at %s shows the tick and the name',
  async (location, pollPath) => {
    const owner = await createOwnerWithTask();
    const adapter = jest.fn(httpAdapter);
    await openApp(await createCoParent(owner), location, { httpAdapter: adapter });
    expect(await screen.findByRole('checkbox')).not.toBeChecked();

    await owner.http.patch(`/tasks/${(await fetchTask(owner)).id}`, { done: true });
    adapter.mockClear();

    await screen.findByText('Ticked by Sam');
    expect(screen.getByRole('checkbox')).toBeChecked();
    const polls = adapter.mock.calls.filter(([config]) => config.url === pollPath);
    expect(polls.length).toBeLessThanOrEqual(1);
  },
);

test('acceptance check 9: offline, Today shows the cached brief and Add is disabled', async () => {
  const owner = await createOwnerWithTask();
  const { summary } = (await owner.http.get('/today')).data;

  await openAppOffline(owner);

  expect(await screen.findByText(summary)).toBeOnTheScreen();
  expect(screen.getByText(/^Offline – last updated \d\d:\d\d$/)).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole('tab', { name: 'Add' }));
  await fillField('Message text', 'Sports day is on 12 June.');

  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add message' })).toBeDisabled();
});

test('a tick made offline reaches the server when the network returns', async () => {
  const owner = await createOwnerWithTask();
  const restoreNetwork = await openAppOffline(owner);
  await fireEvent.press(await screen.findByRole('checkbox'));
  expect((await fetchTask(owner)).done).toBe(false);

  await restoreNetwork();

  expect((await waitForTickedTask(owner)).doneByName).toBe('Sam');
});
