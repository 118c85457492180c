import { useEffect } from 'react';

/** Loads the remaining pages of a `usePagedQuery` result in the background, and returns it. */
export function useAllPages(query, { enabled = true } = {}) {
  const { hasNextPage, isFetching, isError, data, fetchNextPage } = query;
  useEffect(() => {
    if (enabled && hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [enabled, hasNextPage, isFetching, isError, data, fetchNextPage]);
  return query;
}
