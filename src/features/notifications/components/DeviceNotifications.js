import { useEffect, useEffectEvent } from 'react';

import { useAuthStore } from '../../../api/authStore';
import { usePlatform } from '../../../platform';
import { useMeQuery } from '../../auth/api';
import { useBookingsQuery } from '../../bookings/api';
import { clearDeviceNotifications, updateReminders } from '../device';
import { enqueueUserTask } from '../deviceQueue';
import { usePermissionQuery } from '../permission';
import { useOpenNotification } from '../useOpenNotification';

function RemindersAndBackgroundCheck() {
  const platform = usePlatform();
  const userId = useAuthStore((state) => state.userId);
  const { data, isStale } = useBookingsQuery({ period: 'upcoming' });
  // Stale bookings could bring back a reminder that the background check has since removed.
  const bookings = isStale ? undefined : data?.items;

  useEffect(() => {
    enqueueUserTask(userId, () => platform.backgroundTask.register());
  }, [platform, userId]);

  useEffect(() => {
    if (bookings) updateReminders(platform, userId, bookings);
  }, [platform, userId, bookings]);

  return null;
}

/** Keeps the phone in step with the toggle, and opens the notifications that are pressed on it. */
export function DeviceNotifications() {
  const platform = usePlatform();
  const pushEnabled = useMeQuery().data?.pushEnabled;
  const permission = usePermissionQuery().data;
  const openNotification = useEffectEvent(useOpenNotification());

  useEffect(
    () => platform.notifications.subscribeToPresses((data) => openNotification(data)),
    [platform],
  );

  useEffect(() => {
    if (pushEnabled === false) clearDeviceNotifications(platform);
  }, [platform, pushEnabled]);

  return pushEnabled && permission === 'granted' ? <RemindersAndBackgroundCheck /> : null;
}
