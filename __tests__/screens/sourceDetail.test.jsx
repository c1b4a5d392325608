import { act, screen } from '@testing-library/react-native';

import { cacheItem, createItemQuery } from '../../api/items';
import { queryClient } from '../../api/queryClient';
import { createSourceQuery } from '../../api/sources';
import {
  createErrorResponse,
  createResponse,
  findHeading,
  pressButton,
  renderApp,
} from '../support';
import { createItem, createSourceReview } from '../support/itemFactories';
import { createSource } from '../support/sourceFactories';

const FAILED_PDF = { kind: 'pdf', status: 'failed', error: 'This PDF needs a password.' };
const FILE = { id: 'file-1', fileName: 'Menu.pdf', contentType: 'application/pdf', byteCount: 9 };

function createPreview(pageNumber) {
  return { ...FILE, id: `preview-${pageNumber}`, pageNumber, width: 600, height: 800 };
}

function renderSource(overrides, handlers) {
  return renderApp('/sources/source-1', {
    handlers: { 'GET /sources/source-1': createSource(overrides), ...handlers },
  });
}

test('a processing source is polled until it is done', async () => {
  const { server } = await renderSource({ kind: 'photo', status: 'processing', rawText: null });
  await screen.findByText('Processing');

  server.setHandlers({ 'GET /sources/source-1': createSource({ rawText: 'Disco' }) });

  expect(await screen.findByText('Done')).toBeOnTheScreen();
  expect(screen.getByText('Disco')).toBeOnTheScreen();
});

test('the end of a long text appears on request', async () => {
  await renderSource({ rawText: `${'word '.repeat(500)}\n\nLast line` });
  await findHeading('Original');
  expect(screen.queryByText('Last line')).toBeNull();

  await pressButton('Show more');

  expect(screen.getByText('Last line')).toBeOnTheScreen();
});

test('a page image is never cached on disk', async () => {
  await renderSource({ kind: 'pdf', previews: [createPreview(1)] });

  expect(await screen.findByLabelText('Page 1')).toHaveProp('cachePolicy', 'memory');
});

test('a page image is requested with the session token', async () => {
  await renderSource({ kind: 'pdf', previews: [createPreview(1)] });

  const { props } = await screen.findByLabelText('Page 1');

  expect(props.source).toEqual([
    {
      uri: 'http://api.gatepost.test/sources/source-1/files/preview-1',
      headers: { Authorization: 'Bearer test-token' },
    },
  ]);
});

test('the viewer moves between pages', async () => {
  await renderSource({ kind: 'pdf', previews: [1, 2].map(createPreview) });

  await pressButton('View Page 1');
  await pressButton('Next page');

  expect(await findHeading('Page 2')).toBeOnTheScreen();
});

test('a failed download of an attachment is reported', async () => {
  await renderApp('/sources/source-1', {
    handlers: { 'GET /sources/source-1': createSource({ kind: 'email', attachments: [FILE] }) },
    services: { shareDownload: () => Promise.reject(new Error('status=500')) },
  });

  await pressButton('Open Menu.pdf');

  expect(await screen.findByText(/Couldn’t open this file/)).toBeOnTheScreen();
});

test('Retry returns a failed source to Processing', async () => {
  const { server } = await renderSource(FAILED_PDF);
  await screen.findByText(FAILED_PDF.error);
  const retried = createSource({ status: 'processing' });
  server.setHandlers({ 'POST /sources/source-1/retry': retried, 'GET /sources/source-1': retried });

  await pressButton('Retry');

  expect(await screen.findByText('Processing')).toBeOnTheScreen();
  expect(server.getRequests('POST /sources/source-1/retry')).toHaveLength(1);
});

test('Paste instead opens the Paste tab', async () => {
  await renderSource(FAILED_PDF);

  await pressButton('Paste instead');

  expect(await screen.findByLabelText('Message text')).toBeOnTheScreen();
});

test('a confirmed deletion returns to the Inbox', async () => {
  await renderSource({}, { 'DELETE /sources/source-1': createResponse(204) });
  await pressButton('Delete message');

  await pressButton('Delete');

  expect(await findHeading('Inbox')).toBeOnTheScreen();
});

test('a deletion drops the cached text', async () => {
  const { server } = await renderSource({}, { 'DELETE /sources/source-1': createResponse(204) });
  await pressButton('Delete message');
  server.setHandlers({ 'GET /sources/source-1': createErrorResponse(404, 'not_found') });

  await pressButton('Delete');

  await findHeading('Inbox');
  expect(queryClient.getQueryData(createSourceQuery('source-1').queryKey)).toBeUndefined();
});

test('a deletion drops the cached items that quote the source', async () => {
  await renderSource({}, { 'DELETE /sources/source-1': createResponse(204) });
  await pressButton('Delete message');
  cacheItem(createItem());

  await pressButton('Delete');

  await findHeading('Inbox');
  expect(queryClient.getQueryData(createItemQuery('item-1').queryKey)).toBeUndefined();
});

test('pulling down refreshes the items too', async () => {
  const { server } = await renderSource(
    {},
    { 'GET /sources/source-1/items': createSourceReview() },
  );
  await screen.findByText('Nothing to do here');
  server.setHandlers({
    'GET /sources/source-1/items': createSourceReview({ items: [createItem()] }),
  });

  await act(screen.getByTestId('screen-scroll-view').props.refreshControl.props.onRefresh);

  expect(await screen.findByText('Museum trip')).toBeOnTheScreen();
});
