import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']['Brief']} Brief */
/** @typedef {import('./schema').components['schemas']['BriefSummary']} BriefSummary */

export const briefListQuery = { queryKey: ['briefs'], path: '/briefs' };

/** @returns {Promise<Brief>} */
async function fetchBrief(briefId, signal) {
  const response = await apiClient.get(`/briefs/${encodeURIComponent(briefId)}`, { signal });
  return response.data;
}

export function createBriefQuery(briefId) {
  return { queryKey: ['brief', briefId], queryFn: ({ signal }) => fetchBrief(briefId, signal) };
}

export async function markBriefReceived(briefId) {
  await apiClient.put(`/briefs/${briefId}/receipt`);
}
