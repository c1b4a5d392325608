import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']['Child']} Child */

/** @returns {Promise<Child[]>} */
async function fetchChildren({ signal }) {
  const response = await apiClient.get('/children', { signal });
  return response.data;
}

export const childrenQuery = { queryKey: ['children'], queryFn: fetchChildren, staleTime: 30_000 };

/** @param {import('./schema').components['schemas']['ChildInput']} details */
export async function createChild(details) {
  await apiClient.post('/children', details);
}

/**
 * @param {string} childId
 * @param {import('./schema').components['schemas']['ChildChanges']} changes
 */
export async function updateChild(childId, changes) {
  await apiClient.patch(`/children/${childId}`, changes);
}

export async function deleteChild(childId) {
  await apiClient.delete(`/children/${childId}`);
}

export async function moveChildrenUp() {
  await apiClient.post('/children/move-up');
}
