import { Stack } from 'expo-router';
import { useEffect } from 'react';

import { useAuthStore } from '../../../api/authStore';
import { usePlatform } from '../../../platform';
import { usePushTokenRemoval } from '../../notifications/pushToken';
import { STACK_OPTIONS } from './stackOptions';

export function GuestLayout() {
  const hasLoggedIn = useAuthStore((state) => state.hasLoggedIn);
  const { deleteSharedFiles } = usePlatform();
  usePushTokenRemoval();
  // The previous account may have shared a roster, which holds its participants' details.
  useEffect(() => deleteSharedFiles(), [deleteSharedFiles]);
  return (
    <Stack initialRouteName={hasLoggedIn ? 'login' : 'onboarding'} screenOptions={STACK_OPTIONS} />
  );
}
