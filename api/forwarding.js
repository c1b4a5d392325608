import { apiClient } from './client';
import { createQuery } from './createQuery';

/** @typedef {import('./schema').components['schemas']['ForwardingStatus']} ForwardingStatus */

/** Its data is a {@link ForwardingStatus}. */
export const forwardingQuery = createQuery(['forwarding'], '/forwarding');

/** @returns {Promise<ForwardingStatus>} */
export async function startForwardingTest() {
  const response = await apiClient.post('/forwarding/test');
  return response.data;
}
