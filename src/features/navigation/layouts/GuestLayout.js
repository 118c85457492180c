import { Stack } from 'expo-router';

import { useAuthStore } from '../../../api/authStore';
import { usePushTokenRemoval } from '../../notifications/pushToken';
import { STACK_OPTIONS } from './stackOptions';

export function GuestLayout() {
  const hasLoggedIn = useAuthStore((state) => state.hasLoggedIn);
  usePushTokenRemoval();
  return (
    <Stack initialRouteName={hasLoggedIn ? 'login' : 'onboarding'} screenOptions={STACK_OPTIONS} />
  );
}
