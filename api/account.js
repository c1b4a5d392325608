import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']['Account']} Account */

/** @returns {Promise<Account>} */
async function fetchAccount({ signal }) {
  const response = await apiClient.get('/me', { signal });
  return response.data;
}

export const accountQuery = { queryKey: ['account'], queryFn: fetchAccount, staleTime: 30_000 };
