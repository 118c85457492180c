import { useQueryClient } from '@tanstack/react-query';
import { Tabs } from 'expo-router/js-tabs';

import { useAuthStore } from '../../../api/authStore';
import { STALE_TIME_MS } from '../../../api/queryCache';
import { colors } from '../../../theme';
import { useNotificationPolling } from '../../notifications/api';
import { PillTabBar } from '../components/PillTabBar';
import { TABS_BY_ROLE } from '../tabs';

const TAB_OPTIONS = { headerShown: false, sceneStyle: { backgroundColor: colors.background } };

export function RoleTabsLayout() {
  const role = useAuthStore((state) => state.role);
  const badgeCounts = { notifications: useNotificationPolling() };
  const queryClient = useQueryClient();

  // Tabs stay mounted, so returning to one would not refetch its queries.
  function refetchStaleQueries() {
    const predicate = (query) => query.isStaleByTime(STALE_TIME_MS);
    queryClient.refetchQueries({ type: 'active', predicate }, { cancelRefetch: false });
  }

  return (
    <Tabs
      screenOptions={TAB_OPTIONS}
      screenListeners={{ tabPress: refetchStaleQueries }}
      tabBar={(props) => <PillTabBar {...props} />}
    >
      {Object.entries(TABS_BY_ROLE).map(([tabRole, tabs]) => (
        <Tabs.Protected key={tabRole} guard={tabRole === role}>
          {tabs.map(({ name, title, icon }) => (
            <Tabs.Screen
              key={name}
              name={name}
              options={{ title, icon, tabBarBadge: badgeCounts[name] }}
            />
          ))}
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
