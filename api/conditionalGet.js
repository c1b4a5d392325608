import { apiClient } from './client';
import { queryClient } from './queryClient';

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

/** The options of a query that revalidates its cached body with its ETag. */
export function createConditionalQuery(queryKey, path) {
  return {
    queryKey,
    queryFn: ({ signal }) => fetchIfModified(path, queryClient.getQueryData(queryKey), { signal }),
  };
}

/** Applies a write that the server has confirmed to the cached body of `queryKey`. */
export async function updateCachedBody(queryKey, updateBody) {
  // A poll that started before the write would restore the old state.
  await queryClient.cancelQueries({ queryKey });
  const { data, dataUpdatedAt } = queryClient.getQueryState(queryKey) ?? {};
  if (data) {
    // The ETag no longer describes the edited body, so the next poll must be unconditional.
    const { etag, ...body } = data;
    queryClient.setQueryData(queryKey, updateBody(body), { updatedAt: dataUpdatedAt });
  } else {
    queryClient.invalidateQueries({ queryKey });
  }
}
