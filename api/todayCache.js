import { queryClient } from './queryClient';
import { todayQuery } from './today';

/** Merges the result of `getChanges(today)` into the cached Today, so that a restart shows it. */
export function updateCachedToday(getChanges) {
  queryClient.setQueryData(
    todayQuery.queryKey,
    (today) => today && { ...today, ...getChanges(today), etag: undefined },
  );
}
