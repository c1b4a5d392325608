import { apiClient } from './client';
import { createQuery } from './createQuery';

/** @typedef {import('./schema').components['schemas']['Subscription']} Subscription */

/** Its data is a {@link Subscription}. */
export const subscriptionQuery = createQuery(['subscription'], '/subscription');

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
