import { useInfiniteQuery } from '@tanstack/react-query';

import { fetchJson } from './client';

/** Keeps the first page's other fields, such as `unreadCount`, beside the items of all pages. */
function mergePages({ pages }) {
  return { ...pages[0], items: pages.flatMap((page) => page.items) };
}

/**
 * Reads a list that is paged by cursor. `data.items` holds every loaded item, and `loadMore` is
 * safe to pass as a list's `onEndReached`. Other options go to `useInfiniteQuery`.
 *
 * @param {{ queryKey: unknown[], path: string, params?: object }} options
 */
export function usePagedQuery({ queryKey, path, params, ...options }) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchJson(path, { ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    ...options,
  });

  function loadMore() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return { ...query, loadMore };
}
