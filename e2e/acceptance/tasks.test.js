import { fireEvent, screen } from '@testing-library/react-native';

import {
  failWithNetworkError,
  fillField,
  findHeading,
  openTab,
  setNetworkConnected,
} from '../../__tests__/support';
import {
  addProcessedSource,
  createCoParent,
  createOwner,
  httpAdapter,
  MAYA,
  openApp,
  setUpServer,
  waitUntil,
} from './support';

const server = setUpServer();

/** Creates a family with one form task, which is due tomorrow and so is also on Today. */
async function createOwnerWithTask() {
  const owner = await createOwner(server, [MAYA]);
  await addProcessedSource(
    owner,
    'Museum trip for Maya on 5 March. Return the consent form by 2 March.',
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

  async function restartOffline() {
    isConnected = false;
    await restartApp();
    await setNetworkConnected(false);
  }

  async function restoreNetwork() {
    isConnected = true;
    await setNetworkConnected(true);
  }

  await findHeading('Your brief');
  await restartOffline();
  return { restartOffline, restoreNetwork };
}

test('acceptance check 5: a tick on parent A’s phone is stored with A’s name', async () => {
  const owner = await createOwnerWithTask();
  const coParent = await createCoParent(owner);
  await openApp(owner, '/tasks');

  await fireEvent.press(await screen.findByRole('checkbox'));

  expect((await waitForTickedTask(coParent)).doneByName).toBe('Sam');
});

// Polls start 3 s apart, so a tick that the next poll delivers arrives within 5 s.
test.each([
  ['Tasks', '/tasks', '/tasks'],
  ['Today', '/', '/today'],
])(
  'acceptance check 5: the next poll of parent B’s %s shows the tick with A’s name',
  async (_screenName, location, pollPath) => {
    const owner = await createOwnerWithTask();
    let isTicked = false;
    let laterPollCount = 0;
    function allowOnePollAfterTick(config) {
      if (isTicked && config.url === pollPath) laterPollCount += 1;
      return laterPollCount > 1 ? new Promise(() => {}) : httpAdapter(config);
    }
    await openApp(await createCoParent(owner), location, { httpAdapter: allowOnePollAfterTick });
    expect(await screen.findByRole('checkbox')).not.toBeChecked();

    await owner.http.patch(`/tasks/${(await fetchTask(owner)).id}`, { done: true });
    isTicked = true;

    expect(await screen.findByText('Ticked by Sam')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox')).toBeChecked();
  },
);

test('acceptance check 9: offline, Today shows the cached brief and Add is disabled', async () => {
  const owner = await createOwnerWithTask();
  const { summary } = (await owner.http.get('/today')).data;

  await openAppOffline(owner);

  expect(await screen.findByText(summary)).toBeOnTheScreen();
  expect(screen.getByText(/^Offline – last updated \d\d:\d\d$/)).toBeOnTheScreen();

  await openTab('Add');
  await fillField('Message text', 'Sports day is on 12 June.');

  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add message' })).toBeDisabled();
});

test('an offline tick survives a restart and reaches the server when the network returns', async () => {
  const owner = await createOwnerWithTask();
  const { restartOffline, restoreNetwork } = await openAppOffline(owner);
  await fireEvent.press(await screen.findByRole('checkbox'));

  await restartOffline();
  await screen.findByRole('checkbox', { checked: true });
  expect((await fetchTask(owner)).done).toBe(false);

  await restoreNetwork();
  expect((await waitForTickedTask(owner)).doneByName).toBe('Sam');
});
