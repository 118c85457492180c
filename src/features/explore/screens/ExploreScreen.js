import { TabScreen } from '../../../components/ui';

export function ExploreScreen() {
  return <TabScreen title="Explore" />;
}
