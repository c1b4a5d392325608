import { apiClient } from './client';
import { createQuery } from './createQuery';
import { queryClient } from './queryClient';

/**
 * @typedef {import('./schema').components['schemas']} Schemas
 * @typedef {Schemas['Item']} Item
 * @typedef {Schemas['ItemDetail']} ItemDetail
 * @typedef {Schemas['ItemChange']} ItemChange
 */

export function createItemQuery(itemId) {
  return createQuery(['item', itemId], `/items/${encodeURIComponent(itemId)}`);
}

/**
 * Shows a saved item everywhere at once, so that the next edit starts from it.
 *
 * @param {ItemDetail} item
 */
export function cacheItem(item) {
  queryClient.setQueryData(createItemQuery(item.id).queryKey, item);
  queryClient.setQueriesData(
    { queryKey: ['sourceReview'] },
    (review) =>
      review && {
        ...review,
        items: review.items.map((other) => (other.id === item.id ? item : other)),
      },
  );
}

export function evictItem(itemId) {
  queryClient.removeQueries({ queryKey: createItemQuery(itemId).queryKey });
}

/**
 * @param {string} sourceId
 * @param {Schemas['ItemCreation']} fields
 * @returns {Promise<ItemDetail>}
 */
export async function createItem(sourceId, fields) {
  const response = await apiClient.post(`/sources/${encodeURIComponent(sourceId)}/items`, fields);
  return response.data;
}

/**
 * @param {string} itemId
 * @param {Schemas['ItemUpdate']} fields
 * @returns {Promise<ItemDetail>}
 */
export async function updateItem(itemId, fields) {
  const response = await apiClient.patch(`/items/${itemId}`, fields);
  return response.data;
}

export async function deleteItem(itemId) {
  await apiClient.delete(`/items/${itemId}`);
}

/** @returns {Promise<ItemDetail>} */
export async function restoreItem(itemId) {
  const response = await apiClient.post(`/items/${itemId}/restore`);
  return response.data;
}
