import { Stack } from 'expo-router';

import { useAuthStore } from '../../../api/authStore';
import { STACK_OPTIONS } from './stackOptions';

export function GuestLayout() {
  const hasLoggedIn = useAuthStore((state) => state.hasLoggedIn);
  return (
    <Stack initialRouteName={hasLoggedIn ? 'login' : 'onboarding'} screenOptions={STACK_OPTIONS} />
  );
}
