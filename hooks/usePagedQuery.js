import { useInfiniteQuery } from '@tanstack/react-query';

import { fetchIfModified } from '../api/conditionalGet';

const PAGE_SIZE = 50;

function flattenPages({ pages }) {
  return pages.flatMap((page) => page.results);
}

/**
 * Reads a `{results, nextCursor}` route page by page; `data` is the rows of all loaded pages.
 * A page that came with an ETag is revalidated with it. Other options go to useInfiniteQuery.
 *
 * @param {{queryKey: unknown[], path: string, params?: object}} options `queryKey` must include
 *   the values in `params`.
 */
export function usePagedQuery({ queryKey, path, params, ...queryOptions }) {
  function fetchPage({ client, pageParam: cursor, signal }) {
    const cachedData = client.getQueryData(queryKey);
    const cachedPage = cachedData?.pages[cachedData.pageParams.indexOf(cursor)];
    return fetchIfModified(path, cachedPage, {
      params: { limit: PAGE_SIZE, ...params, cursor },
      signal,
    });
  }

  return useInfiniteQuery({
    queryKey,
    queryFn: fetchPage,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    ...queryOptions,
  });
}
