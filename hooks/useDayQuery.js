import { focusManager, useQuery } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import { useTaskQueueStore } from '../stores/taskQueueStore';
import { getLocalDateTime } from '../utils/dates';
import { applyQueuedUpdates, isTaskExpired } from '../utils/tasks';
import { useAccount } from './useAccount';
import { usePollingInterval } from './usePollingInterval';
import { useRefetchOnFocus } from './useRefetchOnFocus';

const CLOCK_CHECK_INTERVAL_MS = 5000;
/** How long a response stays current if it arrives after `dayEndsAt` on a fast device clock. */
const CLOCK_SKEW_VALIDITY_MS = 60_000;

function subscribeToClock(onChange) {
  const timer = setInterval(onChange, CLOCK_CHECK_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(onChange);
  return () => {
    clearInterval(timer);
    unsubscribeFromFocus();
  };
}

/** The server's date until that day ends, and afterwards the device's date in `timeZone`. */
function getFamilyDate({ data, dataUpdatedAt }, timeZone) {
  if (data) {
    const dayEndsAt = Date.parse(data.dayEndsAt);
    const expiresAt =
      dataUpdatedAt < dayEndsAt ? dayEndsAt : dataUpdatedAt + CLOCK_SKEW_VALIDITY_MS;
    if (Date.now() < expiresAt) return data.date;
  }
  return getLocalDateTime(timeZone).date;
}

/**
 * Polls Today or Tasks. `today` is the family's current date, which is later than `query.data.date`
 * for a copy cached on an earlier day. `tasks` has the queued updates applied, so that no poll
 * reverts a tick.
 *
 * @param {{queryKey: string[], queryFn: Function}} queryOptions
 */
export function useDayQuery(queryOptions) {
  const { user, family } = useAccount();
  const query = useQuery({ ...queryOptions, refetchInterval: usePollingInterval() });
  useRefetchOnFocus(query);

  const today = useSyncExternalStore(subscribeToClock, () =>
    getFamilyDate(query, family?.timeZone),
  );
  const updates = useTaskQueueStore((state) => state.updates);
  const cachedTasks = query.data?.tasks;
  const tasks = useMemo(() => {
    if (!cachedTasks || !user) return [];
    const currentTasks = cachedTasks.filter((task) => !isTaskExpired(task, today));
    return applyQueuedUpdates(currentTasks, updates, user);
  }, [cachedTasks, today, updates, user]);

  return { query, today, tasks };
}
