import { apiClient } from './client';
import { createQuery } from './createQuery';

/** @typedef {import('./schema').components['schemas']['Child']} Child */

/** Its data is an array of {@link Child}. */
export const childrenQuery = { ...createQuery(['children'], '/children'), staleTime: 30_000 };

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
