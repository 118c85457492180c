import { useAuthStore } from '../../api/authStore';
import { fetchJson } from '../../api/client';
import { displayNewBanners, forgetLastCheck } from './banners';
import { enqueueDeviceTask, enqueueUserTask } from './deviceQueue';
import { syncReminders } from './reminders';

/** @typedef {import('../../platform/contract').Platform} Platform */

/**
 * Fetches the newest page of notifications, shows the new ones on the phone and returns the page.
 *
 * @param {Platform} platform
 */
export async function checkNotifications(platform) {
  const { userId } = useAuthStore.getState();
  const page = await fetchJson('/notifications');
  await enqueueUserTask(userId, () => displayNewBanners(platform.notifications, page));
  return page;
}

/** @param {Platform} platform */
export function updateReminders(platform, userId, bookings) {
  return enqueueUserTask(userId, () => syncReminders(platform.notifications, bookings));
}

/**
 * Removes every banner and reminder, and stops the background check.
 *
 * @param {Platform} platform
 */
export function clearDeviceNotifications(platform) {
  return enqueueDeviceTask(() =>
    Promise.all([
      platform.notifications.cancelAll(),
      platform.backgroundTask.unregister(),
      forgetLastCheck(),
    ]),
  );
}
