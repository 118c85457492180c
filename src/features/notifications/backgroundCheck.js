import { useAuthStore } from '../../api/authStore';
import { fetchJson } from '../../api/client';
import { checkNotifications, clearDeviceNotifications, updateReminders } from './device';

async function refreshDevice(platform, userId) {
  const { pushEnabled } = await checkNotifications(platform);
  if (!pushEnabled) return clearDeviceNotifications(platform);
  const { items } = await fetchJson('/bookings', { period: 'upcoming' });
  return updateReminders(platform, userId, items);
}

/**
 * The background task: shows new events and brings reminders up to date. It runs outside React,
 * possibly in a process that has never rendered the app.
 *
 * @param {import('../../platform/contract').Platform} platform
 */
export async function checkNotificationsInBackground(platform) {
  if (!useAuthStore.persist.hasHydrated()) await useAuthStore.persist.rehydrate();
  const { userId } = useAuthStore.getState();
  try {
    if (userId) await refreshDevice(platform, userId);
  } finally {
    // A refused token ends the login, and then nothing of the account may stay on the phone.
    if (!useAuthStore.getState().userId) await clearDeviceNotifications(platform);
  }
}
