import { TabScreen } from '../../../components/ui';

export function ProfileScreen() {
  return <TabScreen title="Profile" />;
}
