import { TabScreen } from '../../../components/ui';

export function CompanyCalendarScreen() {
  return <TabScreen title="Calendar" />;
}
