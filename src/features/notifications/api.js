import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAuthStore } from '../../api/authStore';
import { api } from '../../api/client';
import { queryKeys } from '../../api/queryKeys';
import { useInvalidate } from '../../api/useInvalidate';
import { usePagedQuery } from '../../api/usePagedQuery';
import { usePlatform } from '../../platform';
import { checkNotifications } from './device';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const POLL_INTERVAL_MS = 30_000;
const LIST_KEY = [...queryKeys.notifications, 'list'];
const POLL_KEY = [...queryKeys.notifications, 'poll'];

/** The paged list. `data` is a {@link Schemas['NotificationPage']} with every loaded item. */
export function useNotificationsQuery() {
  return usePagedQuery({ queryKey: LIST_KEY, path: '/notifications' });
}

/**
 * Polls while the app is in front, and returns the unread count. A new event is shown on the phone,
 * and refreshes the data that it may be about.
 */
export function useNotificationPolling() {
  const platform = usePlatform();
  const isAdventurer = useAuthStore((state) => state.role === 'adventurer');
  const refreshAffectedData = useInvalidate(
    LIST_KEY,
    queryKeys.bookings,
    queryKeys.availability,
    queryKeys.sessions,
    queryKeys.statistics,
  );

  const { data } = useQuery({
    queryKey: POLL_KEY,
    queryFn: async ({ client }) => {
      const { items, unreadCount } = await checkNotifications(platform);
      const lastPoll = client.getQueryData(POLL_KEY);
      const newestId = items[0]?.id;
      if (lastPoll && lastPoll.newestId !== newestId) refreshAffectedData();
      return { newestId, unreadCount };
    },
    enabled: isAdventurer,
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });
  return data?.unreadCount ?? 0;
}

function markCachedItemsRead(queryClient, isMatch) {
  const markPage = (page) => ({
    ...page,
    items: page.items.map((item) => (isMatch(item) ? { ...item, read: true } : item)),
  });
  queryClient.setQueryData(
    LIST_KEY,
    (list) => list && { ...list, pages: list.pages.map(markPage) },
  );
}

export function useMarkReadMutation() {
  const queryClient = useQueryClient();
  const refreshNotifications = useInvalidate(queryKeys.notifications);
  return useMutation({
    mutationFn: (notificationId) => api.post(`/notifications/${notificationId}/read`),
    onSuccess: (_response, notificationId) => {
      markCachedItemsRead(queryClient, ({ id }) => id === notificationId);
      refreshNotifications();
    },
  });
}

export function useMarkAllReadMutation() {
  const queryClient = useQueryClient();
  const refreshNotifications = useInvalidate(queryKeys.notifications);
  return useMutation({
    mutationFn: () => api.post('/notifications/read-all'),
    onSuccess: () => {
      markCachedItemsRead(queryClient, () => true);
      refreshNotifications();
    },
  });
}
