export { AdventurerCalendarScreen as default } from '../../../src/features/availability/screens/AdventurerCalendarScreen';
