import { TabScreen } from '../../../components/ui';

export function DemandScreen() {
  return <TabScreen title="Demand" />;
}
