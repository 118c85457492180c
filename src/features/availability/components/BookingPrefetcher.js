import { useAllPages } from '../../../api/useAllPages';
import { getMonthRange, getToday } from '../../../lib/calendarDates';
import { useBookingsQuery } from '../../bookings/api';
import { useAvailabilityListQuery } from '../api';

/**
 * Keeps the upcoming bookings and this month's calendar in the persisted cache, so that they are
 * current and readable offline even if their tabs have not been opened.
 */
export function BookingPrefetcher() {
  useAllPages(useBookingsQuery({ period: 'upcoming' }));
  useAllPages(useBookingsQuery(getMonthRange(getToday())));
  useAvailabilityListQuery();
  return null;
}
