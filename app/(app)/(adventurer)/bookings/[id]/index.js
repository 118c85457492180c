export { BookingScreen as default } from '../../../../../src/features/bookings/screens/BookingScreen';
