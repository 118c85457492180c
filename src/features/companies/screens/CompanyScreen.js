import { TabScreen } from '../../../components/ui';

export function CompanyScreen() {
  return <TabScreen title="Company" />;
}
