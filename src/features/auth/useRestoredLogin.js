import { useEffect, useState } from 'react';

import { useAuthStore } from '../../api/authStore';
import { renewToken } from './api';

/** Reads the stored login and returns true once that is done. It never waits for the network. */
export function useRestoredLogin() {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    useAuthStore.persist.rehydrate().then(() => {
      setIsRestored(true);
      renewToken();
    });
  }, []);

  return isRestored;
}
