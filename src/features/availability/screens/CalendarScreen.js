import { TabScreen } from '../../../components/ui';

export function CalendarScreen() {
  return <TabScreen title="Calendar" />;
}
