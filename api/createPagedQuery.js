import { fetchIfModified } from './conditionalGet';

const PAGE_SIZE = 50;

function flattenPages({ pages }) {
  return pages.flatMap((page) => page.results);
}

function getNextPageParam({ nextCursor }, [firstPage]) {
  return nextCursor ? { cursor: nextCursor, firstPageEtag: firstPage.etag } : null;
}

/**
 * The options of an infinite query on a `{results, nextCursor}` route. Its data is the rows of all
 * loaded pages. `queryKey` must include the values in `params`.
 *
 * The server's ETag changes with every write in the family. A refetch therefore reuses the later
 * pages while the first page's ETag is unchanged, and an unchanged poll is one request.
 */
export function createPagedQuery(queryKey, path, params) {
  function fetchPage({ client, pageParam: { cursor, firstPageEtag }, signal }) {
    const { pages = [], pageParams = [] } = client.getQueryData(queryKey) ?? {};
    const index = pageParams.findIndex((pageParam) => pageParam.cursor === cursor);
    if (firstPageEtag && firstPageEtag === pageParams[index]?.firstPageEtag) return pages[index];
    return fetchIfModified(path, pages[index], {
      params: { limit: PAGE_SIZE, ...params, cursor },
      signal,
    });
  }

  return {
    queryKey,
    queryFn: fetchPage,
    initialPageParam: { cursor: null },
    getNextPageParam,
    select: flattenPages,
  };
}
