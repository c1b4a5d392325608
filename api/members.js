import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<{members: Schemas['Member'][], invites: Schemas['Invite'][]}>} */
async function fetchMembersAndInvites({ signal }) {
  const [membersResponse, invitesResponse] = await Promise.all([
    apiClient.get('/family/members', { signal }),
    apiClient.get('/family/invites', { signal }),
  ]);
  return { members: membersResponse.data, invites: invitesResponse.data };
}

export const membersQuery = { queryKey: ['members'], queryFn: fetchMembersAndInvites };

export async function removeMember(userId) {
  await apiClient.delete(`/family/members/${userId}`);
}

export async function leaveFamily() {
  await apiClient.post('/family/leave');
}

/**
 * @param {string | null} email Null creates a code without mailing it.
 * @returns {Promise<Schemas['CreatedInvite']>}
 */
export async function createInvite(email) {
  const response = await apiClient.post('/family/invites', { email });
  return response.data;
}

export async function revokeInvite(inviteId) {
  await apiClient.delete(`/family/invites/${inviteId}`);
}
