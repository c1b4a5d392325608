import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Linking } from 'react-native';

import { findHeading, pressButton, renderApp } from '../support';
import { createListedTask, createTaskList } from '../support/todayFactories';

const PAYMENT = createListedTask({
  id: 'task-2',
  type: 'payment',
  title: 'Pay deposit',
  amountMinor: 1250,
  currency: 'GBP',
  actionUrl: 'https://pay.example.org/trip',
});

async function renderTasks(tasks) {
  const app = await renderApp('/tasks', {
    handlers: { 'GET /tasks': createTaskList(tasks), 'PATCH /tasks/task-1': new Promise(() => {}) },
  });
  await screen.findAllByRole('checkbox');
  return app;
}

function waitForUpdate(server, expectedBody) {
  return waitFor(() =>
    expect(server.getRequests('PATCH /tasks/task-1')[0].body).toEqual(expectedBody),
  );
}

test('an empty list offers to add a message', async () => {
  await renderApp('/tasks', { handlers: { 'GET /tasks': createTaskList() } });

  expect(await screen.findByRole('button', { name: 'Add a message' })).toBeOnTheScreen();
});

test('tasks are grouped by due date', async () => {
  const dueDates = ['2027-02-26', '2027-03-01', '2027-03-02', '2027-03-08', '2027-03-09', null];
  await renderTasks(dueDates.map((dueDate) => createListedTask({ id: `${dueDate}`, dueDate })));
  await findHeading('No due date');

  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'Tasks',
    'Overdue',
    'Today',
    'Tomorrow',
    'Next 7 days',
    'Later',
    'No due date',
  ]);
});

test('a filter chip shows only tasks of its type', async () => {
  await renderTasks([createListedTask(), PAYMENT]);

  await fireEvent.press(screen.getByRole('radio', { name: 'Payment' }));

  expect(await screen.findByText('Pay deposit')).toBeOnTheScreen();
  expect(screen.queryByText('Return consent form')).toBeNull();
});

test.each(['Pay deposit', 'Pay £12.50'])(
  'a payment titled "%s" shows its amount once',
  async (title) => {
    await renderTasks([{ ...PAYMENT, title }]);

    expect(screen.getAllByText(/£12\.50/)).toHaveLength(1);
  },
);

test('a payment opens its link', async () => {
  await renderTasks([PAYMENT]);

  await fireEvent.press(screen.getByRole('link', { name: 'Pay at pay.example.org' }));

  expect(Linking.openURL).toHaveBeenCalledWith(PAYMENT.actionUrl);
});

test('a tick shows before the server answers', async () => {
  await renderTasks([createListedTask()]);

  await fireEvent.press(screen.getByRole('checkbox'));

  expect(screen.getByText('Ticked by you')).toBeOnTheScreen();
});

test('a tick gives haptic feedback', async () => {
  await renderTasks([createListedTask()]);

  await fireEvent.press(screen.getByRole('checkbox'));

  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
});

test.each(['checkbox', 'button'])('pressing the %s of a ticked task un-ticks it', async (role) => {
  const { server } = await renderTasks([
    createListedTask({ done: true, doneBy: 'user-2', doneByName: 'Alex' }),
  ]);
  expect(screen.getByText('Ticked by Alex')).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole(role, { name: /Return consent form/ }));

  await waitForUpdate(server, { done: false });
});

test('a task is dismissed after confirmation', async () => {
  const { server } = await renderTasks([createListedTask()]);

  await pressButton(/Return consent form/);
  await pressButton('Dismiss task');
  await pressButton('Dismiss');

  expect(await screen.findByText('No tasks')).toBeOnTheScreen();
  await waitForUpdate(server, { dismissed: true });
});

test('a task leads to its item', async () => {
  const { server } = await renderTasks([createListedTask()]);

  await pressButton(/Return consent form/);
  await pressButton('Open Museum trip');

  await waitFor(() => expect(server.getRequests('GET /items/item-1')).not.toHaveLength(0));
});
