import { useInfiniteQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';

import { createSourceListQuery } from '../../api/sources';
import { ForwardingHelpButton } from '../../components/forwarding/ForwardingHelpButton';
import { InboxEmptyState } from '../../components/inbox/InboxEmptyState';
import { SourceRow } from '../../components/inbox/SourceRow';
import { FilterChips, Header, PagedList, Screen } from '../../components/ui';
import { usePollingInterval } from '../../hooks/usePollingInterval';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'unresolved', label: 'To check' },
];

function renderSource({ item }) {
  return <SourceRow source={item} />;
}

function selectFilter(filter) {
  router.setParams({ filter });
}

export default function InboxScreen() {
  const { filter = 'all' } = useLocalSearchParams();
  const isFiltered = filter === 'unresolved';
  const query = useInfiniteQuery({
    ...createSourceListQuery({ unresolved: isFiltered }),
    // Polls even when nothing is processing, because a mail can arrive at any time.
    refetchInterval: usePollingInterval(),
  });
  useRefetchOnFocus(query);

  return (
    <Screen
      header={<Header title="Inbox" trailing={<ForwardingHelpButton />} />}
      query={query}
      scrollable={false}
    >
      <FilterChips options={FILTERS} value={filter} onChange={selectFilter} />
      {/* The key returns the list to its first row when the filter changes. */}
      <PagedList
        key={filter}
        query={query}
        renderItem={renderSource}
        emptyState={
          <InboxEmptyState isFiltered={isFiltered} onShowAll={() => selectFilter('all')} />
        }
      />
    </Screen>
  );
}
