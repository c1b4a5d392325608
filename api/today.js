import { createConditionalQueryFn } from './conditionalGet';
import { queryClient } from './queryClient';

/** @typedef {import('./schema').components['schemas']['Today']} Today */
/** @typedef {import('./schema').components['schemas']['AgendaChild']} AgendaChild */
/** @typedef {import('./schema').components['schemas']['AgendaItem']} AgendaItem */

export const todayQuery = { queryKey: ['today'], queryFn: createConditionalQueryFn('/today') };

/** Merges the result of `getChanges(today)` into the cached Today, so that a restart shows it. */
export function updateCachedToday(getChanges) {
  queryClient.setQueryData(
    todayQuery.queryKey,
    (today) => today && { ...today, ...getChanges(today), etag: undefined },
  );
}
