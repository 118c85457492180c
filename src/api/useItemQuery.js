import { useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchJson } from './client';

/** Returns the newest copy of an item in the paged lists under `listKey`, or undefined. */
export function findCachedItem(queryClient, listKey, id) {
  const copies = queryClient
    .getQueryCache()
    .findAll({ queryKey: listKey })
    .map(({ state }) => ({
      data: state.data?.pages.flatMap((page) => page.items).find((item) => item.id === id),
      dataUpdatedAt: state.dataUpdatedAt,
    }))
    .filter((copy) => copy.data)
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt);
  return copies[0];
}

/**
 * Loads the item `id` from `path`. While a list under `listKey` holds a newer copy, that copy is
 * the data, so the item opens at once, and offline in its last known state.
 *
 * @param {{ queryKey: unknown[], path: string, listKey: unknown[], id: string }} options
 */
export function useItemQuery({ queryKey, path, listKey, id }) {
  const copy = findCachedItem(useQueryClient(), listKey, id);
  const query = useQuery({
    queryKey,
    queryFn: () => fetchJson(path),
    staleTime: 0,
    initialData: copy?.data,
    initialDataUpdatedAt: copy?.dataUpdatedAt,
  });
  return copy?.dataUpdatedAt > query.dataUpdatedAt ? { ...query, ...copy } : query;
}
