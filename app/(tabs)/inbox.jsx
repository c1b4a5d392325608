import { router } from 'expo-router';

import { sourceListQuery } from '../../api/sources';
import { ForwardingHelpButton } from '../../components/forwarding/ForwardingHelpButton';
import { SourceRow } from '../../components/inbox/SourceRow';
import { EmptyState, Header, PagedList, Screen } from '../../components/ui';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { usePollingInterval } from '../../hooks/usePollingInterval';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

function renderSource({ item }) {
  return <SourceRow source={item} />;
}

export default function InboxScreen() {
  // Polls even when nothing is processing, because a mail can arrive at any time.
  const query = usePagedQuery({ ...sourceListQuery, refetchInterval: usePollingInterval() });
  useRefetchOnFocus(query);

  return (
    <Screen
      header={<Header title="Inbox" trailing={<ForwardingHelpButton />} />}
      query={query}
      scrollable={false}
    >
      <PagedList
        query={query}
        renderItem={renderSource}
        emptyState={
          <EmptyState
            icon="inbox"
            title="No messages yet"
            message="Emails you forward, and anything you paste or photograph, will appear here."
            actionLabel="Add a message"
            onAction={() => router.navigate('/add')}
          />
        }
      />
    </Screen>
  );
}
