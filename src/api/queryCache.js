import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { removeOldestQuery } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { useAuthStore } from './authStore';

const STORAGE_KEY_PREFIX = 'query-cache:';
export const STALE_TIME_MS = 30_000;
// Android cannot read back a stored value of more than 2 MB.
const MAX_STORED_LENGTH = 1_000_000;
const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;

/** A refusal would be repeated, and a timeout has already kept the user waiting. */
function shouldRetry(failureCount, error) {
  return failureCount === 0 && (error.code === 'network' || error.status >= 500);
}

function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, gcTime: CACHE_LIFETIME_MS, retry: shouldRetry },
      // By default a write would wait for the connection, and could send a booking hours later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Throwing makes the persister drop the oldest query and try again. */
function serializeCache(cache) {
  const json = JSON.stringify(cache);
  if (json.length > MAX_STORED_LENGTH) {
    throw new RangeError(`Query cache length ${json.length} exceeds ${MAX_STORED_LENGTH}`);
  }
  return json;
}

function createPersister(userId) {
  const isLoggedIn = () => userId !== null && useAuthStore.getState().userId === userId;
  return createAsyncStoragePersister({
    key: `${STORAGE_KEY_PREFIX}${userId}`,
    serialize: serializeCache,
    retry: removeOldestQuery,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Writes are throttled, so one can arrive after log-out has removed the cache.
      setItem: async (key, value) => isLoggedIn() && AsyncStorage.setItem(key, value),
    },
  });
}

/** Creates the query client of one user (null for a guest) and the options that persist it. */
export function createQueryCache(userId) {
  return {
    client: createQueryClient(),
    persistOptions: {
      persister: createPersister(userId),
      maxAge: CACHE_LIFETIME_MS,
      buster: Constants.expoConfig?.version,
      dehydrateOptions: {
        // The default keeps successful queries only, and would drop data after a failed refresh.
        shouldDehydrateQuery: (query) => query.state.data !== undefined,
        shouldDehydrateMutation: () => false,
      },
    },
  };
}

export async function removeStoredQueryCaches() {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(STORAGE_KEY_PREFIX)));
}
