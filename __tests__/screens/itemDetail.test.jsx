import { act, fireEvent, screen } from '@testing-library/react-native';

import { refreshQueries } from '../../api/queryClient';
import { createErrorResponse, findHeading, pressButton, renderApp } from '../support';
import { createItem, createItemHandlers, createSourceReview } from '../support/itemFactories';
import { IRIS, MAYA } from '../support/sampleChildren';
import { createListedTask } from '../support/todayFactories';

const UPDATE_ROUTE = 'PATCH /items/item-1';
const MOVE = {
  id: 1,
  field: 'date',
  oldValue: '2027-03-14',
  newValue: '2027-03-21',
  at: '2027-03-01T09:00:00Z',
  sourceId: 'source-1',
};

async function renderItem(overrides, handlers) {
  const { server } = await renderApp('/items/item-1', {
    handlers: { ...createItemHandlers(overrides), ...handlers },
  });
  return server;
}

test.each([
  ['time', { startTime: '09:15' }, '9:15am'],
  ['cost', { costMinor: 800 }, '£8'],
  ['history', { history: [MOVE] }, '14 Mar → 21 Mar'],
  ['notes', { notes: ['21 Mar is a Sunday.'] }, '21 Mar is a Sunday.'],
  ['link', { actionUrl: 'https://pay.example.org/trip' }, 'Open pay.example.org'],
  ['source sentence', {}, '“We visit the museum.”'],
])('shows the %s', async (_name, overrides, expectedText) => {
  await renderItem(overrides);

  await findHeading('Museum trip');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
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

  await pressButton(/Delete item/);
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

test('lists the newest message first in the history, and its date before its cost', async () => {
  const secondMove = {
    ...MOVE,
    id: 2,
    oldValue: '2027-03-21',
    newValue: '2027-03-22',
    at: '2027-03-02T09:00:00Z',
  };
  const costChange = { ...secondMove, id: 3, field: 'costMinor', oldValue: '800', newValue: '900' };
  await renderItem({ history: [MOVE, secondMove, costChange] });

  const [first, second, third] = await screen.findAllByText(/→/);

  expect(first).toHaveTextContent('21 Mar → 22 Mar');
  expect(second).toHaveTextContent('£8 → £9');
  expect(third).toHaveTextContent('14 Mar → 21 Mar');
});

test('offers to remember the sender after "Check child" is settled for a mail', async () => {
  const senderOffer = { senderAddress: 'coach@club.example', childIds: [IRIS.id] };
  await renderItem(
    { isChildUncertain: true, sources: [{ ...createItem().sources[0], kind: 'email' }] },
    { 'GET /sources/source-1/items': createSourceReview({ senderOffer }) },
  );

  await pressButton('Iris');

  expect(await screen.findByText('Is this sender always about Iris?')).toBeOnTheScreen();
});

test('offers no editing once the co-parent has deleted the item', async () => {
  const server = await renderItem();
  await screen.findByRole('button', { name: 'Edit item' });
  server.setHandlers({ 'GET /items/item-1': createErrorResponse(404, 'not_found') });

  await act(refreshQueries);

  await screen.findByText('This is no longer here');
  expect(screen.queryByRole('button', { name: 'Edit item' })).toBeNull();
});
