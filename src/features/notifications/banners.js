import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'notification-check';
// Several pages, so that an id is forgotten only long after it has left the newest page.
const MAX_REMEMBERED_IDS = 200;

async function readLastCheck() {
  return JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)) ?? { pushEnabled: false, ids: [] };
}

/**
 * Shows each unread event that arrived since the last check as a system notification. The toggle
 * must have been on at both checks, so neither a login nor turning it on replays a backlog.
 *
 * @param {import('../../platform/contract').NotificationService} service
 * @param {import('../../api/schema').components['schemas']['NotificationPage']} page The newest.
 */
export async function displayNewBanners(service, { items, pushEnabled }) {
  const lastCheck = await readLastCheck();
  // Ids, not a timestamp: transactions can commit in another order than they were stamped in.
  const newItems = items.filter(({ id }) => !lastCheck.ids.includes(id));
  const ids = [...newItems.map(({ id }) => id), ...lastCheck.ids].slice(0, MAX_REMEMBERED_IDS);
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ pushEnabled, ids }));

  if (!pushEnabled || !lastCheck.pushEnabled) return;
  if ((await service.getPermission()) !== 'granted') return;
  for (const { id, kind, targetId, title, body, read } of newItems.reverse()) {
    if (!read) await service.display({ id, title, body, data: { id, kind, targetId } });
  }
}

export function forgetLastCheck() {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
