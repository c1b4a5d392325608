import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { briefListQuery, createBriefQuery } from '../../api/briefs';
import { queryClient } from '../../api/queryClient';
import { createSourceListQuery } from '../../api/sources';
import { tasksQuery } from '../../api/tasks';
import { useIsOffline } from '../../hooks/useIsOffline';

async function prefetchBriefs() {
  await queryClient.prefetchInfiniteQuery(briefListQuery);
  const newestBrief = queryClient.getQueryData(briefListQuery.queryKey)?.pages[0].results[0];
  if (newestBrief) await queryClient.prefetchQuery(createBriefQuery(newestBrief.id));
}

/**
 * Caches Tasks, Inbox, Briefs and the newest brief, so that they open offline without a visit.
 * Runs again on reconnection.
 *
 * @param {{etag?: string} | undefined} day The cached Today. After a write it has no `etag` until
 *   the next poll.
 */
export function useOfflinePrefetch(day) {
  const isOffline = useIsOffline();
  const isEnabled = day !== undefined && !isOffline;
  const todayEtag = day?.etag;

  useEffect(() => {
    if (!isEnabled || !todayEtag) return;
    queryClient.prefetchQuery(tasksQuery);
    queryClient.prefetchInfiniteQuery(createSourceListQuery({ unresolved: false }));
  }, [isEnabled, todayEtag]);

  // A new brief does not change Today's ETag, so briefs are fetched on each return to the app.
  useEffect(() => {
    if (!isEnabled) return undefined;
    prefetchBriefs();
    return focusManager.subscribe((isFocused) => isFocused && prefetchBriefs());
  }, [isEnabled]);
}
