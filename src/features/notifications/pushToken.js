import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';

import { useAuthStore } from '../../api/authStore';
import { api } from '../../api/client';
import { useIsOnline } from '../../api/useIsOnline';

const STORAGE_KEY = 'installation-id';
const IS_REGISTERED_KEY = 'push-token-registered';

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
  await AsyncStorage.setItem(IS_REGISTERED_KEY, 'true');
  await api.post('/me/push-token', { token: await getPushToken() }).catch(() => {});
}

/**
 * A failure is ignored, because the next start or reconnection tries again.
 *
 * @param {import('axios').AxiosRequestConfig} [requestOptions]
 */
export async function unregisterPushToken(requestOptions) {
  if (!(await AsyncStorage.getItem(IS_REGISTERED_KEY))) return;
  const data = { token: await getPushToken() };
  await api
    .delete('/push-tokens', { data, ...requestOptions })
    .then(() => AsyncStorage.removeItem(IS_REGISTERED_KEY))
    .catch(() => {});
}

/** Registers after every token change, since revoking a user's tokens drops their devices too. */
export function usePushTokenRegistration() {
  const token = useAuthStore((state) => state.token);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (token && isOnline) registerPushToken();
  }, [token, isOnline]);
}

/** For a guest: removes a push token that an offline log-out or an expired login left behind. */
export function usePushTokenRemoval() {
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) unregisterPushToken();
  }, [isOnline]);
}
