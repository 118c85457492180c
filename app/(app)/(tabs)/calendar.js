export { CalendarScreen as default } from '../../../src/features/availability/screens/CalendarScreen';
