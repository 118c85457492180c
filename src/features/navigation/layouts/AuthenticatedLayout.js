import { Stack } from 'expo-router';

import { useAuthStore } from '../../../api/authStore';
import { BookingPrefetcher } from '../../availability/components/BookingPrefetcher';
import { DeviceNotifications } from '../../notifications/components/DeviceNotifications';
import { usePushTokenRegistration } from '../../notifications/pushToken';
import { useOpenPendingHref } from '../pendingHref';
import { STACK_OPTIONS } from './stackOptions';

export function AuthenticatedLayout() {
  const role = useAuthStore((state) => state.role);
  useOpenPendingHref();
  usePushTokenRegistration();

  return (
    <>
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="(tabs)" />
        <Stack.Protected guard={role === 'adventurer'}>
          <Stack.Screen name="(adventurer)" />
        </Stack.Protected>
        <Stack.Protected guard={role === 'organizer'}>
          <Stack.Screen name="(organizer)" />
        </Stack.Protected>
      </Stack>
      {role === 'adventurer' && <DeviceNotifications />}
      {role === 'adventurer' && <BookingPrefetcher />}
    </>
  );
}
