import { QueryClient } from '@tanstack/react-query';

import { findCachedItem } from './useItemQuery';

function createClientWithLists(itemsByUpdateTime) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  for (const [updatedAt, items] of itemsByUpdateTime) {
    client.setQueryData(['lists', updatedAt], { pages: [{ items }] }, { updatedAt });
  }
  return client;
}

test('the copy from the most recently loaded list is returned', () => {
  const client = createClientWithLists([
    [1000, [{ id: 'a', status: 'confirmed' }]],
    [2000, [{ id: 'a', status: 'cancelled' }]],
  ]);

  expect(findCachedItem(client, ['lists'], 'a')).toEqual({
    data: { id: 'a', status: 'cancelled' },
    dataUpdatedAt: 2000,
  });
});

test('an item that no list holds has no copy', () => {
  expect(
    findCachedItem(createClientWithLists([[1000, [{ id: 'a' }]]]), ['lists'], 'b'),
  ).toBeUndefined();
});
