import { TabScreen } from '../../../components/ui';

export function DashboardScreen() {
  return <TabScreen title="Dashboard" />;
}
