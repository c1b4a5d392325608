import { fireEvent, screen } from '@testing-library/react-native';

import {
  createErrorResponse,
  failWithNetworkError,
  fillField,
  pickDateTime,
  pressButton,
  renderApp,
} from '../support';
import {
  createItem,
  createItemHandlers,
  createSourceReview,
  REVIEW_REASON,
} from '../support/itemFactories';
import { IRIS } from '../support/sampleChildren';

const UPDATE_ROUTE = 'PATCH /items/item-1';
const CREATION_ROUTE = 'POST /sources/source-1/items';
const EDIT_ITEM_PATH = '/items/edit/item-1';
const NEW_ITEM_PATH = '/items/new?sourceId=source-1&reasonId=reason-1';

async function renderForm(path, overrides, handlers) {
  const { server } = await renderApp(path, {
    handlers: {
      ...createItemHandlers(overrides),
      'GET /sources/source-1/items': createSourceReview({ reviewReasons: [REVIEW_REASON] }),
      [CREATION_ROUTE]: createItem(),
      ...handlers,
    },
  });
  return server;
}

async function saveForm() {
  await pressButton('Save');
  await screen.findByText('Item saved');
}

test('sends only the edited fields', async () => {
  const server = await renderForm(EDIT_ITEM_PATH);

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
  const server = await renderForm(EDIT_ITEM_PATH, { requests: [form] });

  await pressButton('Add thing to bring');
  await fillField('Thing to bring', 'Bring wellies');
  await saveForm();

  expect(server.getRequests(UPDATE_ROUTE)[0].body.requests).toEqual([
    form,
    { type: 'bring', title: 'Bring wellies' },
  ]);
});

test('turns a series into a single day', async () => {
  const server = await renderForm(EDIT_ITEM_PATH, {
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
  await renderForm(EDIT_ITEM_PATH, {}, { [UPDATE_ROUTE]: response });

  await fillField('Title', 'Zoo trip');
  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Zoo trip');
});

test.each([
  ['requests', 'Add at most 30 tasks.'],
  ['excludedDates', 'Skip fewer days.'],
])('shows the server’s error for %s', async (fieldName, message) => {
  const response = createErrorResponse(422, 'invalid_input', 'Invalid', { [fieldName]: message });
  await renderForm(EDIT_ITEM_PATH, { weekdays: ['sun'] }, { [UPDATE_ROUTE]: response });

  await pressButton('Save');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('saves once a refused list of tasks is shortened', async () => {
  const fields = { requests: 'Add at most 30 tasks.' };
  const server = await renderForm(
    EDIT_ITEM_PATH,
    { requests: [{ id: 'request-1', type: 'form', title: 'Reply' }] },
    { [UPDATE_ROUTE]: createErrorResponse(422, 'invalid_input', 'Invalid', fields) },
  );
  await pressButton('Save');
  await screen.findByText('Check the highlighted details.');
  server.setHandlers({ [UPDATE_ROUTE]: createItem() });

  await pressButton('Remove form or reply');
  await saveForm();

  expect(server.getRequests(UPDATE_ROUTE)[1].body).toEqual({ requests: [] });
});

test('a missed item needs a child', async () => {
  await renderForm(NEW_ITEM_PATH);

  await pressButton('Save');

  expect(await screen.findByText('Choose at least one child')).toBeOnTheScreen();
});

test('a missed item starts from the draft of its reason', async () => {
  const server = await renderForm(NEW_ITEM_PATH);

  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Iris' }));
  await saveForm();

  expect(server.getRequests(CREATION_ROUTE)[0].body).toMatchObject({
    title: 'Big dig',
    date: '2027-05-09',
    childIds: [IRIS.id],
    reviewReasonId: 'reason-1',
  });
});
