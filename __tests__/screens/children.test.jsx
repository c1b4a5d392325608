import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createChild, createResponse, fillField, pressButton, renderApp } from '../support';

const EMPTY_MESSAGE = 'Add a child so items can be matched.';

function renderChildren(children) {
  return renderApp('/children', {
    handlers: {
      'GET /children': children,
      'POST /children': createResponse(201, createChild()),
      'PATCH /children/child-1': createChild(),
      'DELETE /children/child-1': createResponse(204),
      'POST /children/move-up': [],
    },
  });
}

async function startAddingChild(name, yearGroupOption) {
  await pressButton('Add a child');
  await fillField('Name', name);
  await pressButton('Year group');
  await fireEvent.press(await screen.findByRole('radio', { name: yearGroupOption }));
}

async function saveChild() {
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());
}

async function swipeToDelete(name) {
  const row = await screen.findByRole('button', { name });
  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

test('a family with no children is told to add one', async () => {
  await renderChildren([]);

  expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

test('name and year group are required', async () => {
  await renderChildren([]);
  await pressButton('Add a child');
  await fillField('Name', '  ');

  await pressButton('Save');

  expect(await screen.findByText('Enter their name.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a year group.')).toBeOnTheScreen();
});

test('a second child gets an unused colour', async () => {
  const { server } = await renderChildren([createChild()]);
  await screen.findByText('Maya');
  await startAddingChild('Leo', 'Reception');

  await saveChild();

  expect(server.getRequests('POST /children')[0].body).toEqual({
    name: 'Leo',
    yearGroup: 'Reception',
    school: '',
    classNames: [],
    colour: 'blue',
  });
});

test('the school of a sibling is chosen with one press', async () => {
  const { server } = await renderChildren([createChild({ school: 'Oakfield' })]);
  await startAddingChild('Leo', 'Reception');
  await pressButton('Oakfield');

  await saveChild();

  expect(server.getRequests('POST /children')[0].body.school).toBe('Oakfield');
});

test('class names are split at commas', async () => {
  const { server } = await renderChildren([]);
  await startAddingChild('Leo', 'Reception');
  await fillField('Class or team names (optional)', 'Otters , Under 6s,');

  await saveChild();

  expect(server.getRequests('POST /children')[0].body.classNames).toEqual(['Otters', 'Under 6s']);
});

test('a custom label becomes the year group', async () => {
  const { server } = await renderChildren([]);
  await startAddingChild('Isla', 'Something else');
  await fillField('What the school calls it', 'P4');

  await saveChild();

  expect(server.getRequests('POST /children')[0].body.yearGroup).toBe('P4');
});

test('editing a child keeps their custom label', async () => {
  const { server } = await renderChildren([createChild({ yearGroup: 'Grade 3' })]);
  await pressButton(/Maya/);
  await fireEvent.press(await screen.findByRole('radio', { name: 'teal' }));

  await saveChild();

  expect(server.getRequests('PATCH /children/child-1')[0].body).toMatchObject({
    yearGroup: 'Grade 3',
    colour: 'teal',
  });
});

test('a swipe deletes the child after confirmation', async () => {
  const { server } = await renderChildren([createChild()]);
  await swipeToDelete(/Maya/);
  server.setHandlers({ 'GET /children': [] });

  await pressButton('Delete');

  await screen.findByText(EMPTY_MESSAGE);
  expect(server.getRequests('DELETE /children/child-1')).toHaveLength(1);
});

test('a cancelled swipe deletes nothing', async () => {
  const { server } = await renderChildren([createChild()]);
  await swipeToDelete(/Maya/);

  await pressButton('Cancel');

  expect(server.getRequests('DELETE /children/child-1')).toEqual([]);
});

test('a new school year offers to move the children up', async () => {
  const { server } = await renderChildren([createChild({ suggestedYearGroup: 'Year 5' })]);
  await screen.findByText('Maya moves from Year 4 to Year 5.');

  await pressButton('Move the children up');

  await screen.findByText('Year groups updated');
  expect(server.getRequests('POST /children/move-up')).toHaveLength(1);
});
