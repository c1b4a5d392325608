import { apiClient, getAuthorizedRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<string[]>} */
async function fetchTimeZones({ signal }) {
  const response = await apiClient.get('/time-zones', { signal });
  return response.data.timeZones;
}

export const timeZonesQuery = {
  queryKey: ['timeZones'],
  queryFn: fetchTimeZones,
  staleTime: Infinity,
  meta: { persist: false },
};

/**
 * @param {Schemas['FamilyInput']} settings
 * @returns {Promise<Schemas['Account']>}
 */
export async function createFamily(settings) {
  const response = await apiClient.post('/family', settings);
  return response.data;
}

/**
 * @param {Schemas['Join']} invite
 * @returns {Promise<Schemas['Account']>}
 */
export async function joinFamily(invite) {
  const response = await apiClient.post('/family/join', invite);
  return response.data;
}

/**
 * @param {Schemas['FamilyChanges']} changes
 * @returns {Promise<Schemas['Account']>}
 */
export async function updateFamily(changes) {
  const response = await apiClient.patch('/family', changes);
  return response.data;
}

/** @returns {Promise<Schemas['Account']>} */
export async function replaceForwardAddress() {
  const response = await apiClient.post('/family/forward-address');
  return response.data;
}

/** @param {Schemas['Deletion']} deletion */
export async function deleteFamily(deletion) {
  await apiClient.delete('/family', { data: deletion });
}

/** Describes the export for `services.shareDownload`: it can be too large to hold in memory. */
export function getExportDownload() {
  return {
    ...getAuthorizedRequest('/family/export'),
    name: 'gatepost-export.zip',
    mimeType: 'application/zip',
  };
}
