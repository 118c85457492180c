import { TabScreen } from '../../../components/ui';

export function NotificationsScreen() {
  return <TabScreen title="Notifications" />;
}
