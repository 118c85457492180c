import { router } from 'expo-router';
import { useMemo } from 'react';

import {
  EmptyCard,
  ListScreen,
  RowsSkeleton,
  showErrorToast,
  WriteButton,
} from '../../../components/ui';
import { useMarkAllReadMutation, useNotificationsQuery } from '../api';
import { NotificationRow } from '../components/NotificationRow';
import { PushToggleCard } from '../components/PushToggleCard';
import { groupByDay } from '../groupByDay';
import { useOpenNotification } from '../useOpenNotification';

function describeUnread(unreadCount) {
  if (unreadCount === undefined) return 'Trips and matches';
  return unreadCount === 0 ? 'All caught up' : `${unreadCount} unread`;
}

function MarkAllReadButton() {
  const markAllRead = useMarkAllReadMutation();
  return (
    <WriteButton
      label="Mark all read"
      variant="dark"
      size="small"
      loading={markAllRead.isPending}
      onPress={() => markAllRead.mutate(undefined, { onError: showErrorToast })}
    />
  );
}

function NoNotifications() {
  return (
    <EmptyCard
      hasScene
      icon="inbox"
      title="Nothing here yet"
      message="Bookings, changes to your trips and matches for your free days will show up here."
      actions={[
        { label: 'Add availability', onPress: () => router.push('/availability/new') },
        { label: 'Explore', onPress: () => router.navigate('/explore') },
      ]}
    />
  );
}

export function NotificationListScreen() {
  const query = useNotificationsQuery();
  const openNotification = useOpenNotification();
  const { items, unreadCount } = query.data ?? {};
  const rows = useMemo(() => groupByDay(items ?? []), [items]);

  return (
    <ListScreen
      isTab
      isGrouped
      eyebrow={describeUnread(unreadCount)}
      title="Notifications"
      actions={unreadCount > 0 && <MarkAllReadButton />}
      listHeader={<PushToggleCard />}
      query={query}
      subject="your notifications"
      items={rows}
      renderItem={({ item: { key, ...row } }) => (
        <NotificationRow {...row} onPress={openNotification} />
      )}
      skeleton={<RowsSkeleton count={5} />}
      empty={<NoNotifications />}
    />
  );
}
