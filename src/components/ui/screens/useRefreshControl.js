import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useIsOnline } from '../../../api/useIsOnline';
import { colors } from '../../../theme';
import { showErrorToast } from '../Toast';

/**
 * The pull-to-refresh element that calls `refresh`, or undefined without one. It spins only for
 * the user's pull, not for background refetches.
 *
 * @param {(() => Promise<unknown>) | undefined} refresh Resolves to one refetch result or a list.
 */
export function useRefreshControl(refresh) {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refresh) return undefined;

  async function handleRefresh() {
    setIsRefreshing(true);
    const results = [await refresh()].flat();
    setIsRefreshing(false);
    const failure = results.find((result) => result?.error);
    if (failure) showErrorToast(failure.error);
  }

  return (
    <RefreshControl
      // Offline, a refetch stays pending until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.textPrimary}
      colors={[colors.textPrimary]}
    />
  );
}
