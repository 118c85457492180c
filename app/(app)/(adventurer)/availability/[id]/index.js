export { AvailabilityScreen as default } from '../../../../../src/features/availability/screens/AvailabilityScreen';
