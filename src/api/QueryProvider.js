import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import { useAuthStore } from './authStore';
import { createQueryCache, removeStoredQueryCaches } from './queryCache';

// The reachability probe would contact a third party, and says nothing about our server.
NetInfo.configure({ reachabilityShouldRun: () => false });

function subscribeToConnection() {
  return NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
}

function subscribeToFocus() {
  const subscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => subscription.remove();
}

/** Gives each user a query cache of their own, and erases it when they log out. */
export function QueryProvider({ children }) {
  const userId = useAuthStore((state) => state.userId);
  const { client, persistOptions } = useMemo(() => createQueryCache(userId), [userId]);

  useEffect(() => subscribeToConnection(), []);
  useEffect(() => subscribeToFocus(), []);
  useEffect(() => {
    if (userId === null) removeStoredQueryCaches();
  }, [userId]);

  return (
    <PersistQueryClientProvider
      client={client}
      persistOptions={persistOptions}
      // Restored data is stale at any age: storing is throttled, so it can predate the last change.
      onSuccess={() => client.invalidateQueries({ refetchType: 'none' })}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
