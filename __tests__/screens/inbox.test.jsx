import { act, fireEvent, screen } from '@testing-library/react-native';

import { refreshQueries } from '../../api/queryClient';
import { createResponse, findHeading, pressButton, renderApp, setAppState } from '../support';
import { setDeviceTime } from '../support/deviceTime';
import { createSource } from '../support/sourceFactories';

function createPage(sources, nextCursor = null) {
  return { results: sources.map(createSource), nextCursor };
}

function renderInbox(handler) {
  return renderApp('/inbox', { handlers: { 'GET /sources': handler } });
}

test('an empty Inbox leads to Add', async () => {
  await renderInbox(createPage([]));

  await pressButton('Add a message');

  expect(await findHeading('Add')).toBeOnTheScreen();
});

test('a mail shows its sender, item count and status', async () => {
  const mail = { kind: 'email', status: 'needs_review', fromName: 'Oak School', addedByName: null };
  await renderInbox(createPage([mail]));

  expect(await screen.findByText('1 item · Oak School')).toBeOnTheScreen();
  expect(screen.getByText('Needs review')).toBeOnTheScreen();
});

test('a failed source shows its cause', async () => {
  await renderInbox(createPage([{ status: 'failed', error: 'This PDF needs a password.' }]));

  expect(await screen.findByText('This PDF needs a password.')).toBeOnTheScreen();
});

test('a processing source becomes done without a pull', async () => {
  const { server } = await renderInbox(createPage([{ status: 'processing' }]));
  await screen.findByText('Processing');

  server.setHandlers({ 'GET /sources': createPage([{ status: 'done' }]) });

  expect(await screen.findByText('Done')).toBeOnTheScreen();
});

test('"To check" lists only the sources that are not done', async () => {
  await renderInbox(({ params }) => createPage(params.unresolved ? [] : [{ status: 'done' }]));
  await screen.findByText('Done');

  await fireEvent.press(screen.getByRole('radio', { name: 'To check' }));

  expect(await screen.findByText('Nothing to check')).toBeOnTheScreen();
});

test('a row that said "Today" says "Yesterday" when the app returns the next day', async () => {
  setDeviceTime('2020-03-02T20:00:00Z');
  await renderInbox(createPage([{ receivedDate: '2020-03-02' }]));
  await screen.findByText('Today, 09:00');
  await setAppState('background');

  setDeviceTime('2020-03-03T07:00:00Z');
  await setAppState('active');

  expect(await screen.findByText('Yesterday, 09:00')).toBeOnTheScreen();
});

describe('with two pages loaded', () => {
  let server;

  function createPagedHandler(etag, olderTitle) {
    return ({ params }) => {
      const page = params.cursor
        ? createPage([{ id: 'source-2', title: olderTitle }])
        : createPage([{ title: 'Newer' }], 'cursor-1');
      return createResponse(200, page, { etag });
    };
  }

  beforeEach(async () => {
    ({ server } = await renderInbox(createPagedHandler('"1"', 'Older')));
    await fireEvent(await screen.findByTestId('paged-list'), 'endReached');
    await screen.findByText('Older');
  });

  test('an unchanged poll does not request the second page', async () => {
    await act(refreshQueries);

    expect(server.getRequests('GET /sources').filter(({ params }) => params.cursor)).toHaveLength(
      1,
    );
  });

  test('a changed poll updates the second page', async () => {
    server.setHandlers({ 'GET /sources': createPagedHandler('"2"', 'Renamed') });

    await act(refreshQueries);

    expect(await screen.findByText('Renamed')).toBeOnTheScreen();
  });
});
