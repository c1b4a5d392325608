import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { briefListQuery, createBriefQuery } from '../../api/briefs';
import { queryClient } from '../../api/queryClient';
import { createSourceListQuery } from '../../api/sources';
import { tasksQuery } from '../../api/tasks';

async function prefetchBriefs() {
  await queryClient.prefetchInfiniteQuery(briefListQuery);
  const newestBrief = queryClient.getQueryData(briefListQuery.queryKey)?.pages[0].results[0];
  if (newestBrief) await queryClient.prefetchQuery(createBriefQuery(newestBrief.id));
}

/** Caches Tasks, Inbox, Briefs and the newest brief, so that they open offline without a visit. */
export function useOfflinePrefetch(todayEtag) {
  const hasToday = Boolean(todayEtag);

  useEffect(() => {
    if (!todayEtag) return;
    queryClient.prefetchQuery(tasksQuery);
    queryClient.prefetchInfiniteQuery(createSourceListQuery({ unresolved: false }));
  }, [todayEtag]);

  // A new brief does not change Today's ETag, so briefs are fetched on each return to the app.
  useEffect(() => {
    if (!hasToday) return undefined;
    prefetchBriefs();
    return focusManager.subscribe((isFocused) => isFocused && prefetchBriefs());
  }, [hasToday]);
}
