export { EditAvailabilityScreen as default } from '../../../../../src/features/availability/screens/EditAvailabilityScreen';
