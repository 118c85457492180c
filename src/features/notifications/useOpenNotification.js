import { router } from 'expo-router';

import { queryKeys } from '../../api/queryKeys';
import { useInvalidate } from '../../api/useInvalidate';
import { usePlatform } from '../../platform';
import { useMarkReadMutation } from './api';
import { getTargetHref } from './kinds';

/**
 * Returns a function that opens the screen of a list item or a system notification, and marks it as
 * read. Offline it opens the screen and stays unread. A reminder has no `id`.
 */
export function useOpenNotification() {
  const { notifications } = usePlatform();
  const { mutate: markRead } = useMarkReadMutation();
  const refreshTargets = useInvalidate(
    queryKeys.bookings,
    queryKeys.activities,
    queryKeys.sessions,
  );

  return function openNotification({ id, kind, targetId, read }) {
    if (id && !read) {
      markRead(id);
      notifications.cancel(id);
      refreshTargets();
    }
    router.push(getTargetHref({ kind, targetId }));
  };
}
