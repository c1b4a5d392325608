import { useInfiniteQuery } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';

import { createPagedQuery } from '../../../api/createPagedQuery';
import { PagedList, Text } from '../../../components/ui';
import { renderComponent } from '../../support';

function SourceList() {
  const query = useInfiniteQuery(createPagedQuery(['sources'], '/sources'));
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <Text>{item.id}</Text>}
      emptyState={<Text>No messages</Text>}
    />
  );
}

function renderList(handler) {
  return renderComponent(<SourceList />, { handlers: { 'GET /sources': handler } });
}

test('the next page is appended at the end of the list', async () => {
  await renderList(({ params }) =>
    params.cursor === 'next'
      ? { results: [{ id: 'second' }], nextCursor: null }
      : { results: [{ id: 'first' }], nextCursor: 'next' },
  );

  await fireEvent(await screen.findByTestId('paged-list'), 'endReached');

  expect(await screen.findByText('second')).toBeOnTheScreen();
  expect(screen.getByText('first')).toBeOnTheScreen();
});

test('an empty list shows emptyState', async () => {
  await renderList({ results: [], nextCursor: null });

  expect(await screen.findByText('No messages')).toBeOnTheScreen();
});

test('a loading list shows a skeleton instead of emptyState', async () => {
  await renderList(new Promise(() => {}));

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText('No messages')).toBeNull();
});
