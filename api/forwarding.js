import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']['ForwardingStatus']} ForwardingStatus */

/** @returns {Promise<ForwardingStatus>} */
async function fetchForwardingStatus({ signal }) {
  const response = await apiClient.get('/forwarding', { signal });
  return response.data;
}

export const forwardingQuery = { queryKey: ['forwarding'], queryFn: fetchForwardingStatus };

/** @returns {Promise<ForwardingStatus>} */
export async function startForwardingTest() {
  const response = await apiClient.post('/forwarding/test');
  return response.data;
}
