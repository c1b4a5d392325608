import { apiClient } from './client';
import { queryClient } from './queryClient';

/** @typedef {import('./schema').components['schemas']['Account']} Account */

/** @returns {Promise<Account>} */
async function fetchAccount({ signal }) {
  const response = await apiClient.get('/me', { signal });
  return response.data;
}

export const accountQuery = { queryKey: ['account'], queryFn: fetchAccount, staleTime: 30_000 };

/** @param {Account} account Replaces the cached account. The route guards then navigate. */
export function storeAccount(account) {
  queryClient.setQueryData(accountQuery.queryKey, account);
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
