// Removes a family's data from the device when the account stops belonging to it.
import { matchQuery } from '@tanstack/react-query';

import { useSessionStore } from '../stores/sessionStore';
import { accountQuery, removeFamilyFromAccount } from './account';
import { saveCache } from './cachePersistence';
import { queryClient } from './queryClient';
import { runCleanupCallbacks } from './session';

function isAccountQuery(query) {
  return matchQuery({ queryKey: accountQuery.queryKey, exact: true }, query);
}

function clearFamilyData() {
  queryClient.removeQueries({ predicate: (query) => !isAccountQuery(query) });
  return Promise.all([saveCache(), runCleanupCallbacks()]);
}

/** Drops the family after the user chose to leave it, without the "Not in this family" notice. */
export function clearFamily() {
  removeFamilyFromAccount();
  useSessionStore.setState({ hasLostFamily: false });
}

/**
 * Clears a family's data when the account stops belonging to it, whether a 403 or GET /me reports
 * that first. Returns a function that unsubscribes.
 */
export function startMembershipMonitor() {
  const familyIds = new WeakMap();

  return queryClient.getQueryCache().subscribe(({ query }) => {
    if (!isAccountQuery(query)) return;
    const previousFamilyId = familyIds.get(query);
    const familyId = query.state.data?.family?.id;
    if (familyId === previousFamilyId) return;

    familyIds.set(query, familyId);
    useSessionStore.setState({ hasLostFamily: !familyId });
    if (previousFamilyId) clearFamilyData();
  });
}
