import { apiClient } from './client';
import { createQuery } from './createQuery';

/** @typedef {import('./schema').components['schemas']['Brief']} Brief */
/** @typedef {import('./schema').components['schemas']['BriefSummary']} BriefSummary */

export const briefListQuery = { queryKey: ['briefs'], path: '/briefs' };

export function createBriefQuery(briefId) {
  return createQuery(['brief', briefId], `/briefs/${encodeURIComponent(briefId)}`);
}

export async function markBriefReceived(briefId) {
  await apiClient.put(`/briefs/${briefId}/receipt`);
}
