import { fireEvent, screen } from '@testing-library/react-native';

import { findHeading, pressButton, renderApp } from '../support';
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

test('the next page is appended', async () => {
  await renderInbox(({ params }) =>
    params.cursor
      ? createPage([{ id: 'source-2', title: 'Older' }])
      : createPage([{ title: 'Newer' }], 'cursor-1'),
  );
  await screen.findByText('Newer');

  await fireEvent(screen.getByTestId('paged-list'), 'endReached');

  expect(await screen.findByText('Older')).toBeOnTheScreen();
  expect(screen.getByText('Newer')).toBeOnTheScreen();
});
