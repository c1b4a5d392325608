import { apiClient } from './client';
import { createPagedQuery } from './createPagedQuery';
import { createQuery } from './createQuery';

/** @typedef {import('./schema').components['schemas']['Brief']} Brief */
/** @typedef {import('./schema').components['schemas']['BriefSummary']} BriefSummary */

export const briefListQuery = createPagedQuery(['briefs'], '/briefs');

export function createBriefQuery(briefId) {
  return createQuery(['brief', briefId], `/briefs/${encodeURIComponent(briefId)}`);
}

export async function markBriefReceived(briefId) {
  await apiClient.put(`/briefs/${briefId}/receipt`);
}
