import { FlashList } from '@shopify/flash-list';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { Button } from './Button';
import { QueryState, RefreshErrorBanner } from './QueryState';
import { Spinner } from './Spinner';

function RowGap() {
  return <View style={styles.rowGap} />;
}

function NextPageStatus({ query }) {
  if (query.isFetchingNextPage) {
    return <Spinner aria-label="Loading more" style={styles.footer} />;
  }
  if (!query.hasNextPage) return null;
  return (
    <Button variant="text" label="Load more" onPress={query.fetchNextPage} style={styles.footer} />
  );
}

/**
 * A FlashList for a query, with its states, pull to refresh and paging. Place it in a Screen with
 * `scrollable={false}`.
 *
 * @param {object} props Other props, such as `renderItem`, go to FlashList.
 * @param {import('@tanstack/react-query').UseInfiniteQueryResult} props.query
 * @param {{id: string}[]} [props.rows] Defaults to `query.data`.
 * @param {import('react').ReactNode} props.emptyState
 */
export function PagedList({ query, rows = query.data, emptyState, ...listProps }) {
  const refreshControl = <RefreshControl {...usePullToRefresh(query.refetch)} />;

  if (!rows?.length) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, styles.placeholder]}
      >
        <QueryState query={query}>
          {() => (query.hasNextPage ? <NextPageStatus query={query} /> : emptyState)}
        </QueryState>
      </ScrollView>
    );
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  return (
    <FlashList
      testID="paged-list"
      data={rows}
      keyExtractor={(row) => row.id}
      ItemSeparatorComponent={RowGap}
      ListHeaderComponent={<RefreshErrorBanner query={query} style={styles.banner} />}
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={loadNextPage}
      // By default a row inserted at the top would stay scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xxl },
  placeholder: { flexGrow: 1, gap: spacing.md },
  banner: { marginBottom: spacing.md },
  rowGap: { height: spacing.md },
  footer: { marginTop: spacing.lg },
});
