import { getDatePart } from '../../lib/calendarDates';
import { formatDaysFromToday, formatForeignTimeZone, formatLocalDateTime } from '../../lib/dates';
import { formatTotal } from '../../lib/money';
import { formatCount, joinDetails } from '../../lib/text';
import { hasEnded, hasStarted } from '../sessions/sessionState';

/** "Pay €90 to Ridge Trails Co directly" */
export function describePayment(booking, companyName) {
  if (Number(booking.pricePerPerson) === 0) return 'Free of charge';
  return `Pay ${formatTotal(booking)} to ${companyName} directly`;
}

/** "Sat 17 Jul, 05:30 · 2 places", with the zone when it is not the phone's. */
export function describeBooking({ session, participants }) {
  return joinDetails(
    formatLocalDateTime(session.localStart),
    formatForeignTimeZone(session.timeZone),
    formatCount(participants, 'place'),
  );
}

/** The props of the Badge that says where a booking stands. */
export function getBookingBadge({ status, session }) {
  if (status === 'cancelled') return { label: 'Cancelled', tone: 'danger' };
  if (hasEnded(session)) return { label: 'Completed', tone: 'success' };
  if (hasStarted(session)) return { label: 'Happening now', tone: 'accent' };
  return { label: formatDaysFromToday(getDatePart(session.localStart)), tone: 'accent' };
}
