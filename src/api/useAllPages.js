import { useEffect } from 'react';

/** Loads the remaining pages of a `usePagedQuery` result in the background, and returns it. */
export function useAllPages(query) {
  const { hasNextPage, isFetching, isError, data, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [hasNextPage, isFetching, isError, data, fetchNextPage]);
  return query;
}
