import { useEffect, useEffectEvent } from 'react';

import { useAuthStore } from './authStore';

/** Calls `listener` when the login ends, by the user's choice or by a refusal. */
export function useOnLogout(listener) {
  const handleLogout = useEffectEvent(listener);
  useEffect(
    () =>
      useAuthStore.subscribe((state, previousState) => {
        if (previousState.userId && !state.userId) handleLogout();
      }),
    [],
  );
}
