import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getLocalDateTime } from '../utils/dates';
import { useAccount } from './useAccount';
import { useClockValue } from './useClockValue';
import { useDisplayedTasks } from './useDisplayedTasks';
import { usePollingInterval } from './usePollingInterval';
import { useRefetchOnFocus } from './useRefetchOnFocus';

/** How long a response stays current if it arrives after `dayEndsAt` on a fast device clock. */
const CLOCK_SKEW_VALIDITY_MS = 60_000;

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

/** A bring task ends with its day. Only a list cached on an earlier day can still contain it. */
function isTaskExpired({ type, dueDate }, today) {
  return type === 'bring' && dueDate !== null && dueDate < today;
}

/**
 * Polls Today or Tasks. `today` is the family's current date, which is later than `query.data.date`
 * for a copy cached on an earlier day.
 *
 * @param {{queryKey: string[], queryFn: Function}} queryOptions
 */
export function useDayQuery(queryOptions) {
  const { family } = useAccount();
  const query = useQuery({ ...queryOptions, refetchInterval: usePollingInterval() });
  useRefetchOnFocus(query);

  const today = useClockValue(() => getFamilyDate(query, family?.timeZone));
  const cachedTasks = query.data?.tasks;
  const currentTasks = useMemo(
    () => (cachedTasks ?? []).filter((task) => !isTaskExpired(task, today)),
    [cachedTasks, today],
  );

  return { query, today, tasks: useDisplayedTasks(currentTasks) };
}
