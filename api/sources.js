import { apiClient } from './client';
import { createQuery } from './createQuery';
import { queryClient } from './queryClient';

/**
 * @typedef {import('./schema').components['schemas']['Source']} Source
 * @typedef {import('./schema').components['schemas']['SourceSummary']} SourceSummary
 * @typedef {import('./schema').components['schemas']['SourceFile']} SourceFile
 */

/** Allows 10 MB at about 1 Mbit/s. */
const FILE_TRANSFER_TIMEOUT_MS = 90_000;

export const sourceListQuery = { queryKey: ['sources'], path: '/sources' };

export function createSourceQuery(sourceId) {
  return createQuery(['source', sourceId], `/sources/${encodeURIComponent(sourceId)}`);
}

/** @param {Source} source */
export function cacheSource(source) {
  queryClient.setQueryData(createSourceQuery(source.id).queryKey, source);
}

/** Removes a deleted source's text from the cache, which is stored on the device. */
export function evictSource(sourceId) {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(sourceId) });
}

/**
 * @param {import('./schema').components['schemas']['PasteInput']} paste
 * @returns {Promise<Source>}
 */
export async function submitPaste(paste) {
  const response = await apiClient.post('/sources', paste);
  return response.data;
}

/**
 * @param {{kind: 'photo' | 'pdf', files: import('../services/appendFilePart').LocalFile[],
 *   idempotencyKey: string}} upload
 * @param {import('../services').Services['appendFilePart']} appendFilePart
 * @returns {Promise<Source>}
 */
export async function submitFiles({ kind, files, idempotencyKey }, appendFilePart) {
  const formData = new FormData();
  formData.append('kind', kind);
  formData.append('idempotencyKey', idempotencyKey);
  for (const file of files) await appendFilePart(formData, 'files', file);

  const response = await apiClient.post('/sources', formData, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: FILE_TRANSFER_TIMEOUT_MS,
  });
  return response.data;
}

/** @returns {Promise<Source>} */
export async function retrySource(sourceId) {
  const response = await apiClient.post(`/sources/${sourceId}/retry`);
  return response.data;
}

export async function deleteSource(sourceId) {
  await apiClient.delete(`/sources/${sourceId}`);
}

function getFilePath(sourceId, fileId) {
  return `/sources/${sourceId}/files/${fileId}`;
}

/** @returns {Promise<Uint8Array>} */
export async function downloadSourceFile(sourceId, fileId) {
  const response = await apiClient.get(getFilePath(sourceId, fileId), {
    responseType: 'arraybuffer',
    timeout: FILE_TRANSFER_TIMEOUT_MS,
  });
  return new Uint8Array(response.data);
}

/** The authenticated request for an image, in the form of expo-image's `source` prop. */
export function createImageRequest(sourceId, fileId) {
  return {
    uri: apiClient.getUri({ url: getFilePath(sourceId, fileId) }),
    headers: { Authorization: apiClient.defaults.headers.common.Authorization ?? '' },
  };
}
