import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { findHeading, pressButton, renderApp } from '../support';
import { createItemHandlers } from '../support/itemFactories';
import { MAYA } from '../support/sampleChildren';
import { createListedTask } from '../support/todayFactories';

const UPDATE_ROUTE = 'PATCH /items/item-1';

async function renderItem(overrides, handlers) {
  const { server } = await renderApp('/items/item-1', {
    handlers: { ...createItemHandlers(overrides), ...handlers },
  });
  return server;
}

test('shows the fields, notes, history and source sentence', async () => {
  const move = {
    id: 1,
    field: 'date',
    oldValue: '2027-03-14',
    newValue: '2027-03-21',
    at: '2027-03-01T09:00:00Z',
    sourceId: 'source-1',
  };
  await renderItem({
    history: [move],
    notes: ['21 Mar is a Sunday.'],
    actionUrl: 'https://pay.example.org/trip',
  });

  await findHeading('Museum trip');
  for (const text of [
    '09:15',
    '£8',
    '14 Mar → 21 Mar',
    '21 Mar is a Sunday.',
    'Open pay.example.org',
    '“We visit the museum.”',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('keeps a task ticked after the server has saved it', async () => {
  const task = createListedTask({ childIds: [MAYA.id] });
  const savedTask = { ...task, done: true, doneBy: 'user-2', doneByName: 'Alex' };
  await renderItem({ tasks: [task] }, { 'PATCH /tasks/task-1': savedTask });

  await fireEvent.press(await screen.findByRole('checkbox', { name: /Return consent form/ }));

  expect(await screen.findByText(/Ticked by Alex/)).toBeOnTheScreen();
});

test('reverses a cancellation', async () => {
  await renderItem({ status: 'cancelled' });

  await pressButton(/It’s back on/);

  expect(await screen.findByText('Mark as cancelled')).toBeOnTheScreen();
});

test('deletes the item after confirmation', async () => {
  const server = await renderItem({}, { 'DELETE /items/item-1': {} });

  await userEvent.press(await screen.findByRole('button', { name: /Delete item/ }));
  expect(server.getRequests('DELETE /items/item-1')).toHaveLength(0);
  await pressButton('Delete');

  expect(await screen.findByText('Item deleted')).toBeOnTheScreen();
});

test('settles "Check date" with one press', async () => {
  const server = await renderItem({ isDateUncertain: true });

  await pressButton('Yes, that’s right');

  expect(server.getRequests(UPDATE_ROUTE)[0].body).toEqual({ date: '2027-03-21' });
});

test('"Check child" leads to adding a child when there is none', async () => {
  await renderItem({ isChildUncertain: true, childIds: [] }, { 'GET /children': [] });

  await pressButton('Add a child');

  expect(await findHeading('Children')).toBeOnTheScreen();
});
