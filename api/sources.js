import { apiClient, getAuthorizedRequest } from './client';
import { createPagedQuery } from './createPagedQuery';
import { createQuery } from './createQuery';
import { queryClient } from './queryClient';

/**
 * @typedef {import('./schema').components['schemas']['Source']} Source
 * @typedef {import('./schema').components['schemas']['SourceSummary']} SourceSummary
 * @typedef {import('./schema').components['schemas']['SourceFile']} SourceFile
 */

/** Allows 10 MB at about 1 Mbit/s. */
const UPLOAD_TIMEOUT_MS = 90_000;

/** @param {{unresolved: boolean}} params `unresolved` omits the sources that are done. */
export function createSourceListQuery(params) {
  return createPagedQuery(['sources', params], '/sources', params);
}

export function createSourceQuery(sourceId) {
  return createQuery(['source', sourceId], `/sources/${encodeURIComponent(sourceId)}`);
}

/** @param {Source} source */
export function cacheSource(source) {
  queryClient.setQueryData(createSourceQuery(source.id).queryKey, source);
}

/** Removes a deleted source, and the items that quote it, from the cache on the device. */
export function evictSource(sourceId) {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(sourceId) });
  queryClient.resetQueries({
    queryKey: ['item'],
    predicate: ({ state }) => state.data?.sources.some(({ id }) => id === sourceId),
  });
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
    timeout: UPLOAD_TIMEOUT_MS,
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

/** The request for an original, an attachment or a page image. */
export function getSourceFileRequest(sourceId, fileId) {
  return getAuthorizedRequest(`/sources/${sourceId}/files/${fileId}`);
}
