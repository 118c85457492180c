/**
 * Finds the newest copy of an item in the paged lists cached under `listKey`. Returns the
 * `initialData` options for that item's own query, which are empty if no list holds it.
 *
 * @param {import('@tanstack/react-query').QueryClient} queryClient
 * @param {unknown[]} listKey
 * @param {string} id
 */
export function findCachedItem(queryClient, listKey, id) {
  const copies = queryClient
    .getQueryCache()
    .findAll({ queryKey: listKey })
    .map(({ state }) => ({
      initialData: state.data?.pages.flatMap((page) => page.items).find((item) => item.id === id),
      initialDataUpdatedAt: state.dataUpdatedAt,
    }))
    .filter((copy) => copy.initialData)
    .sort((first, second) => second.initialDataUpdatedAt - first.initialDataUpdatedAt);
  return copies[0] ?? {};
}
