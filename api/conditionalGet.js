import { apiClient } from './client';

const NOT_MODIFIED = 304;

/**
 * GETs the JSON object at `path`, or returns `cachedBody` itself if the server answers 304. The
 * ETag is kept in the body's `etag` key, so that the two are always cached and restored together.
 *
 * @param {string} path
 * @param {{etag?: string} | undefined} cachedBody
 * @param {{params?: object, signal?: AbortSignal}} config
 */
export async function fetchIfModified(path, cachedBody, config) {
  const response = await apiClient.get(path, {
    ...config,
    headers: cachedBody?.etag ? { 'If-None-Match': cachedBody.etag } : {},
    validateStatus: (status) => status === 200 || status === NOT_MODIFIED,
  });
  if (response.status === NOT_MODIFIED) return cachedBody;
  const { etag } = response.headers;
  return etag ? { ...response.data, etag } : response.data;
}

/** Returns a `queryFn` that revalidates the query's cached data with its ETag. */
export function createConditionalQueryFn(path, params) {
  return ({ client, queryKey, signal }) =>
    fetchIfModified(path, client.getQueryData(queryKey), { params, signal });
}
