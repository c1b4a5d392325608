import { apiClient } from './client';
import { createQuery } from './createQuery';

/** @typedef {import('./schema').components['schemas']['SourceReview']} SourceReview */

export function createSourceReviewQuery(sourceId) {
  return createQuery(['sourceReview', sourceId], `/sources/${encodeURIComponent(sourceId)}/items`);
}

export async function settleReviewReason(sourceId, reasonId) {
  await apiClient.delete(`/sources/${sourceId}/review-reasons/${reasonId}`);
}

/** With no `itemIds`, the change becomes a new item. */
export async function resolvePendingChange(changeId, itemIds) {
  await apiClient.post(`/pending-changes/${changeId}/resolution`, { itemIds });
}

export async function deletePendingChange(changeId) {
  await apiClient.delete(`/pending-changes/${changeId}`);
}
