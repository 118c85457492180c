export { TripScreen as default } from '../../../../../src/features/bookings/screens/TripScreen';
