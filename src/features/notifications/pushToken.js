import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';

import { useAuthStore } from '../../api/authStore';
import { api } from '../../api/client';
import { useIsOnline } from '../../api/useIsOnline';

const STORAGE_KEY = 'installation-id';
const UNREGISTER_TIMEOUT_MS = 3000;

/** A random id of this installation. A push provider's device token would replace it. */
async function getPushToken() {
  const storedId = await AsyncStorage.getItem(STORAGE_KEY);
  if (storedId) return storedId;
  const installationId = randomUUID();
  await AsyncStorage.setItem(STORAGE_KEY, installationId);
  return installationId;
}

/** A failure is ignored, because the next start or reconnection registers again. */
async function registerPushToken() {
  await api.post('/me/push-token', { token: await getPushToken() }).catch(() => {});
}

/** A failure must not block log-out. The next account on this phone takes the token over. */
export async function unregisterPushToken() {
  const data = { token: await getPushToken() };
  await api.delete('/me/push-token', { data, timeout: UNREGISTER_TIMEOUT_MS }).catch(() => {});
}

/** Registers after every token change, since revoking a user's tokens drops their devices too. */
export function usePushTokenRegistration() {
  const token = useAuthStore((state) => state.token);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (token && isOnline) registerPushToken();
  }, [token, isOnline]);
}
