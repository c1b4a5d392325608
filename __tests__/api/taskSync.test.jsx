import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { refreshQueries } from '../../api/queryClient';
import { getRetryDelay } from '../../api/queueSync';
import { signOut, startSession } from '../../api/session';
import { useTaskQueueStore } from '../../stores/taskQueueStore';
import {
  createErrorResponse,
  createResponse,
  failWithTimeout,
  renderApp,
  setNetworkConnected,
} from '../support';
import { createListedTask, createTaskList } from '../support/todayFactories';

const FORM = createListedTask({ id: 'form', title: 'Sign form' });
const PAYMENT = createListedTask({ id: 'payment', title: 'Pay deposit' });

function getCheckbox({ title }) {
  return screen.getByRole('checkbox', { name: new RegExp(`^${title}`) });
}

function toggleTask(task) {
  return fireEvent.press(getCheckbox(task));
}

function waitForEmptyQueue() {
  return waitFor(() => expect(useTaskQueueStore.getState().updates).toEqual([]));
}

/** Renders Tasks against a server that stores updates and logs them in `appliedUpdates`. */
async function renderTasks() {
  const tasksById = { form: FORM, payment: PAYMENT };
  const appliedUpdates = [];

  function applyUpdate({ route, body }) {
    const taskId = route.split('/').at(-1);
    appliedUpdates.push([taskId, body.done]);
    tasksById[taskId] = { ...tasksById[taskId], ...body };
    return tasksById[taskId];
  }

  const handlers = {
    'GET /tasks': () =>
      createResponse(200, createTaskList(Object.values(tasksById)), { etag: '"1"' }),
    'PATCH /tasks/form': applyUpdate,
    'PATCH /tasks/payment': applyUpdate,
  };
  const app = await renderApp('/tasks', { handlers });
  await screen.findByText(FORM.title);
  return { ...app, handlers, appliedUpdates };
}

test('a poll does not revert a tick that the server has not confirmed', async () => {
  const { server } = await renderTasks();
  server.setHandlers({ 'PATCH /tasks/form': new Promise(() => {}) });
  await toggleTask(FORM);

  await act(refreshQueries);

  expect(getCheckbox(FORM)).toBeChecked();
});

test('a slow poll that started before a confirmed tick does not revert it', async () => {
  const { server } = await renderTasks();
  const slowPoll = Promise.withResolvers();
  server.setHandlers({ 'GET /tasks': slowPoll.promise });
  const refresh = refreshQueries();
  await toggleTask(FORM);
  await waitForEmptyQueue();

  slowPoll.resolve(createTaskList([FORM, PAYMENT]));
  await act(() => refresh);

  expect(getCheckbox(FORM)).toBeChecked();
});

test('the poll after a confirmed tick is unconditional', async () => {
  const { server } = await renderTasks();
  await toggleTask(FORM);
  await waitForEmptyQueue();
  const pollCount = server.getRequests('GET /tasks').length;

  await act(refreshQueries);

  expect(server.getRequests('GET /tasks')[pollCount].headers['If-None-Match']).toBeUndefined();
});

test('offline ticks are sent in order when the network returns', async () => {
  const { appliedUpdates } = await renderTasks();
  await setNetworkConnected(false);
  for (const task of [FORM, PAYMENT, FORM]) await toggleTask(task);

  await setNetworkConnected(true);
  await waitForEmptyQueue();

  expect(appliedUpdates).toEqual([
    ['form', true],
    ['payment', true],
    ['form', false],
  ]);
});

test('an offline tick is shown and sent after a restart', async () => {
  const { server, restartApp, appliedUpdates } = await renderTasks();
  server.setReachable(false);
  await toggleTask(FORM);

  await restartApp();
  await screen.findByText('Waiting to sync');
  expect(getCheckbox(FORM)).toBeChecked();

  server.setReachable(true);
  await waitForEmptyQueue();
  expect(appliedUpdates).toEqual([['form', true]]);
});

test.each([
  ['a 5xx', createErrorResponse(500, 'internal_server_error')],
  ['a timeout', failWithTimeout],
])('after %s, a tick is retried before any later tick', async (_name, failingHandler) => {
  const { server, handlers, appliedUpdates } = await renderTasks();
  server.setHandlers({ 'PATCH /tasks/form': failingHandler });
  await toggleTask(FORM);
  await toggleTask(PAYMENT);
  await screen.findAllByText('Waiting to sync');

  server.setHandlers(handlers);
  await waitForEmptyQueue();

  expect(appliedUpdates).toEqual([
    ['form', true],
    ['payment', true],
  ]);
});

test('the retry delay doubles up to 30 s', () => {
  expect([1, 2, 3, 6, 2000].map(getRetryDelay)).toEqual([1000, 2000, 4000, 30_000, 30_000]);
});

describe('a 4xx', () => {
  async function rejectFirstOfTwoTicks() {
    const { server, appliedUpdates } = await renderTasks();
    server.setHandlers({ 'PATCH /tasks/form': createErrorResponse(404, 'not_found', 'Deleted.') });
    await toggleTask(FORM);
    await toggleTask(PAYMENT);
    await waitForEmptyQueue();
    return appliedUpdates;
  }

  test('drops the tick with a notice', async () => {
    await rejectFirstOfTwoTicks();

    expect(await screen.findByText('Couldn’t update “Sign form”. Deleted.')).toBeOnTheScreen();
    expect(getCheckbox(FORM)).not.toBeChecked();
  });

  test('does not block later ticks', async () => {
    expect(await rejectFirstOfTwoTicks()).toEqual([['payment', true]]);
  });
});

test('the queue of one account is not sent by the next', async () => {
  const { server, restartApp, appliedUpdates } = await renderTasks();
  server.setReachable(false);
  await toggleTask(FORM);
  await act(signOut);

  server.setReachable(true);
  await act(() => startSession('next-account-token'));
  await restartApp();
  await screen.findByText(FORM.title);

  expect(getCheckbox(FORM)).not.toBeChecked();
  expect(appliedUpdates).toEqual([]);
});
