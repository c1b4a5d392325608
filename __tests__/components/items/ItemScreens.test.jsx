import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import {
  createErrorResponse,
  failWithNetworkError,
  fillField,
  findHeading,
  pickDateTime,
  pressButton,
  renderApp,
} from '../../support';
import {
  createItem,
  createSourceReview,
  IRIS,
  MAYA,
  REVIEW_REASON,
} from '../../support/itemFactories';
import { createListedTask, createToday } from '../../support/todayFactories';

const UPDATE_ROUTE = 'PATCH /items/item-1';
const CREATION_ROUTE = 'POST /sources/source-1/items';
const NEW_ITEM_PATH = '/items/new?sourceId=source-1&reasonId=reason-1';

async function renderItemRoute(path, overrides, handlers) {
  const item = createItem(overrides);
  const { server } = await renderApp(path, {
    handlers: {
      'GET /children': [MAYA, IRIS],
      'GET /today': createToday(),
      'GET /items/item-1': () => ({ ...item }),
      'GET /sources/source-1/items': createSourceReview({ reviewReasons: [REVIEW_REASON] }),
      [UPDATE_ROUTE]: ({ body }) => ({ ...Object.assign(item, body) }),
      [CREATION_ROUTE]: item,
      ...handlers,
    },
  });
  return server;
}

async function saveForm() {
  await pressButton('Save');
  await screen.findByText('Item saved');
}

describe('Item detail', () => {
  test('shows the fields, notes, history and source sentence', async () => {
    const move = {
      id: 1,
      field: 'date',
      oldValue: '2027-03-14',
      newValue: '2027-03-21',
      at: '2027-03-01T09:00:00Z',
      sourceId: 'source-1',
    };
    await renderItemRoute('/items/item-1', {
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
    await renderItemRoute('/items/item-1', { tasks: [task] }, { 'PATCH /tasks/task-1': savedTask });

    await fireEvent.press(await screen.findByRole('checkbox', { name: /Return consent form/ }));

    expect(await screen.findByText(/Ticked by Alex/)).toBeOnTheScreen();
  });

  test('reverses a cancellation', async () => {
    await renderItemRoute('/items/item-1', { status: 'cancelled' });

    await pressButton(/It’s back on/);

    expect(await screen.findByText('Mark as cancelled')).toBeOnTheScreen();
  });

  test('deletes the item after confirmation', async () => {
    const server = await renderItemRoute('/items/item-1', {}, { 'DELETE /items/item-1': {} });

    await userEvent.press(await screen.findByRole('button', { name: /Delete item/ }));
    expect(server.getRequests('DELETE /items/item-1')).toHaveLength(0);
    await pressButton('Delete');

    expect(await screen.findByText('Item deleted')).toBeOnTheScreen();
  });

  test('settles "Check date" with one press', async () => {
    const server = await renderItemRoute('/items/item-1', { isDateUncertain: true });

    await pressButton('Yes, that’s right');

    expect(server.getRequests(UPDATE_ROUTE)[0].body).toEqual({ date: '2027-03-21' });
  });

  test('"Check child" leads to adding a child when there is none', async () => {
    await renderItemRoute(
      '/items/item-1',
      { isChildUncertain: true, childIds: [] },
      { 'GET /children': [] },
    );

    await pressButton('Add a child');

    expect(await findHeading('Children')).toBeOnTheScreen();
  });
});

describe('the item form', () => {
  test('sends only the edited fields', async () => {
    const server = await renderItemRoute('/items/edit/item-1');

    await fillField('Cost per child', ' £8.50 ');
    await pickDateTime('Deadline', '2027-03-10');
    await saveForm();

    expect(server.getRequests(UPDATE_ROUTE)[0].body).toEqual({
      costMinor: 850,
      deadline: '2027-03-10',
    });
  });

  test('adds a thing to bring beside an existing form', async () => {
    const form = { id: 'request-1', type: 'form', title: 'Reply' };
    const server = await renderItemRoute('/items/edit/item-1', { requests: [form] });

    await pressButton('Add thing to bring');
    await fillField('Thing to bring', 'Bring wellies');
    await saveForm();

    expect(server.getRequests(UPDATE_ROUTE)[0].body.requests).toEqual([
      form,
      { type: 'bring', title: 'Bring wellies' },
    ]);
  });

  test('turns a series into a single day', async () => {
    const server = await renderItemRoute('/items/edit/item-1', {
      weekdays: ['sun'],
      endDate: '2027-04-25',
    });

    await fireEvent.press(await screen.findByRole('radio', { name: 'One day' }));
    await saveForm();

    expect(server.getRequests(UPDATE_ROUTE)[0].body).toEqual({ weekdays: [], endDate: null });
  });

  test.each([
    [createErrorResponse(422, 'invalid_input', 'Invalid', { endTime: 'Too early.' }), /Too early/],
    [failWithNetworkError, /reach/],
  ])('keeps the input after a failed save (%#)', async (response, expectedMessage) => {
    await renderItemRoute('/items/edit/item-1', {}, { [UPDATE_ROUTE]: response });

    await fillField('Title', 'Zoo trip');
    await pressButton('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Zoo trip');
  });

  test('a missed item needs a child', async () => {
    await renderItemRoute(NEW_ITEM_PATH);

    await pressButton('Save');

    expect(await screen.findByText('Choose at least one child')).toBeOnTheScreen();
  });

  test('a missed item starts from the draft of its reason', async () => {
    const server = await renderItemRoute(NEW_ITEM_PATH);

    await fireEvent.press(await screen.findByRole('checkbox', { name: 'Iris' }));
    await saveForm();

    expect(server.getRequests(CREATION_ROUTE)[0].body).toMatchObject({
      title: 'Big dig',
      date: '2027-05-09',
      childIds: [IRIS.id],
      reviewReasonId: 'reason-1',
    });
  });
});

test('Remembered senders forgets a sender', async () => {
  const mappings = [{ id: 'm1', senderAddress: 'coach@club.example', childIds: [IRIS.id] }];
  await renderItemRoute(
    '/items/senders',
    {},
    {
      'GET /sender-mappings': () => [...mappings],
      'DELETE /sender-mappings/m1': () => mappings.pop(),
    },
  );

  await pressButton('Forget coach@club.example');

  expect(await screen.findByText('No senders yet')).toBeOnTheScreen();
});
