import { useInfiniteQuery } from '@tanstack/react-query';

import { fetchIfModified } from '../api/conditionalGet';

const PAGE_SIZE = 50;

function flattenPages({ pages }) {
  return pages.flatMap((page) => page.results);
}

function getNextPageParam({ nextCursor }, [firstPage]) {
  return nextCursor ? { cursor: nextCursor, firstPageEtag: firstPage.etag } : null;
}

/**
 * Reads a `{results, nextCursor}` route page by page; `data` is the rows of all loaded pages.
 * Other options go to useInfiniteQuery.
 *
 * The server's ETag changes with every write in the family. A refetch therefore reuses the later
 * pages while the first page's ETag is unchanged, and an unchanged poll is one request.
 *
 * @param {{queryKey: unknown[], path: string, params?: object}} options `queryKey` must include
 *   the values in `params`.
 */
export function usePagedQuery({ queryKey, path, params, ...queryOptions }) {
  function fetchPage({ client, pageParam: { cursor, firstPageEtag }, signal }) {
    const { pages = [], pageParams = [] } = client.getQueryData(queryKey) ?? {};
    const index = pageParams.findIndex((pageParam) => pageParam.cursor === cursor);
    if (firstPageEtag && firstPageEtag === pageParams[index]?.firstPageEtag) return pages[index];
    return fetchIfModified(path, pages[index], {
      params: { limit: PAGE_SIZE, ...params, cursor },
      signal,
    });
  }

  return useInfiniteQuery({
    queryKey,
    queryFn: fetchPage,
    initialPageParam: { cursor: null },
    getNextPageParam,
    select: flattenPages,
    ...queryOptions,
  });
}
