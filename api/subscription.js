import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']['Subscription']} Subscription */

/** @returns {Promise<Subscription>} */
async function fetchSubscription({ signal }) {
  const response = await apiClient.get('/subscription', { signal });
  return response.data;
}

export const subscriptionQuery = { queryKey: ['subscription'], queryFn: fetchSubscription };

/** @returns {Promise<Subscription>} */
export async function purchaseSubscription() {
  const response = await apiClient.post('/subscription/purchase');
  return response.data;
}

/** @returns {Promise<Subscription>} */
export async function refreshSubscription() {
  const response = await apiClient.post('/subscription/refresh');
  return response.data;
}
