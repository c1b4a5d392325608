import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']['Child']} Child */

/** @returns {Promise<Child[]>} */
async function fetchChildren({ signal }) {
  const response = await apiClient.get('/children', { signal });
  return response.data;
}

export const childrenQuery = { queryKey: ['children'], queryFn: fetchChildren, staleTime: 30_000 };
