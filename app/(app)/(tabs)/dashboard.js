export { OrganizerDashboardScreen as default } from '../../../src/features/dashboard/screens/OrganizerDashboardScreen';
