import { apiClient } from './client';
import { createQuery } from './createQuery';
import { queryClient } from './queryClient';

/** @typedef {import('./schema').components['schemas']['Account']} Account */

/** Its data is an {@link Account}. */
export const accountQuery = { ...createQuery(['account'], '/me'), staleTime: 30_000 };

/** @param {Account} account Replaces the cached account. The route guards then navigate. */
export function cacheAccount(account) {
  queryClient.setQueryData(accountQuery.queryKey, account);
}

/** Refetches the account. The route guards then navigate. */
export function refreshAccount() {
  return queryClient.invalidateQueries({ queryKey: accountQuery.queryKey });
}

export function removeFamilyFromAccount() {
  queryClient.setQueryData(
    accountQuery.queryKey,
    (account) => account && { ...account, role: null, family: null },
  );
}

/**
 * @param {import('./schema').components['schemas']['Profile']} profile
 * @returns {Promise<Account>}
 */
export async function updateProfile(profile) {
  const response = await apiClient.patch('/me', profile);
  return response.data;
}

/** @param {import('./schema').components['schemas']['PasswordChange']} passwords */
export async function changePassword(passwords) {
  await apiClient.put('/me/password', passwords);
}

/** @param {import('./schema').components['schemas']['Deletion']} deletion */
export async function deleteAccount(deletion) {
  await apiClient.delete('/me', { data: deletion });
}
