export { NewAvailabilityScreen as default } from '../../../../src/features/availability/screens/NewAvailabilityScreen';
