import { screen, waitFor } from '@testing-library/react-native';

import { createResponse, findHeading, pressButton, renderApp } from '../support';
import { createBrief } from '../support/briefFactories';

function renderWithBriefs(location, briefs) {
  return renderApp(location, {
    handlers: {
      'GET /briefs': { results: briefs, nextCursor: null },
      'GET /briefs/brief-1': briefs[0],
      'PUT /briefs/brief-1/receipt': createResponse(204),
    },
  });
}

test('an empty history leads to the settings', async () => {
  await renderWithBriefs('/briefs', []);

  await pressButton('Choose your times');

  expect(await findHeading('Brief settings')).toBeVisible();
});

test('an evening brief is listed under the day on which it was sent', async () => {
  await renderWithBriefs('/briefs', [createBrief({ slot: 'evening', forDate: '2021-03-02' })]);

  expect(await screen.findByText('Mon 1 Mar 2021 · Evening brief')).toBeVisible();
});

test('a row opens the full brief', async () => {
  await renderWithBriefs('/briefs', [createBrief()]);

  await pressButton(/Today: Museum trip/);

  expect(await findHeading('Maya')).toBeVisible();
  expect(screen.getByText('9am · £8')).toBeVisible();
});

test('a line opens its item', async () => {
  const { server } = await renderWithBriefs('/briefs/brief-1', [createBrief()]);

  await pressButton(/Museum trip/);

  await waitFor(() => expect(server.getRequests('GET /items/item-1')).not.toEqual([]));
});

test('the line about unresolved messages returns to the existing tabs', async () => {
  const lines = [{ text: '2 messages may need a look', detail: null, route: '/inbox' }];
  const sections = [{ kind: 'review', heading: 'Needs a look', lines }];
  await renderWithBriefs('/', [createBrief({ sections })]);
  await pressButton('Past briefs');
  await pressButton(/Today: Museum trip/);

  await pressButton('2 messages may need a look');

  expect(await screen.findByRole('radio', { name: 'To check' })).toBeChecked();
  expect(screen.getAllByRole('tab', { name: 'Inbox', includeHiddenElements: true })).toHaveLength(
    1,
  );
});

test.each([
  [false, 1],
  [true, 0],
])('opening a brief with isReceived=%s sends %i receipts', async (isReceived, expectedCount) => {
  const { server } = await renderWithBriefs('/briefs/brief-1', [createBrief({ isReceived })]);

  await findHeading('Maya');

  await waitFor(() =>
    expect(server.getRequests('PUT /briefs/brief-1/receipt')).toHaveLength(expectedCount),
  );
});
