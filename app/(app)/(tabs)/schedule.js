export { CompanyCalendarScreen as default } from '../../../src/features/sessions/screens/CompanyCalendarScreen';
