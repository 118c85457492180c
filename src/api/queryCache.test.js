import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { clearCredentials, setCredentials } from './authStore';
import { createQueryCache } from './queryCache';

/** Saves a cache with one query per entry of `dataByKey`, oldest first, and returns what is stored. */
async function saveAndRestoreKeys(dataByKey) {
  const { client, persistOptions } = createQueryCache('user-1');
  Object.entries(dataByKey).forEach(([key, data], index) =>
    client.setQueryData([key], data, { updatedAt: index + 1 }),
  );
  await persistQueryClientSave({ queryClient: client, ...persistOptions });
  client.clear();
  const stored = await persistOptions.persister.restoreClient();
  return stored?.clientState.queries.map(({ queryKey }) => queryKey[0]);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  setCredentials({ token: 'token', user: { id: 'user-1', role: 'adventurer' } });
});

test('a cache too large to store loses its oldest queries', async () => {
  const text = 'x'.repeat(600_000);

  expect(await saveAndRestoreKeys({ older: text, newer: text })).toEqual(['newer']);
});

test('a write that arrives after log-out stores nothing', async () => {
  clearCredentials();

  expect(await saveAndRestoreKeys({ bookings: [] })).toBeUndefined();
});
