import { router } from 'expo-router';

import { getDatePart, getToday, getWeekRange } from '../../lib/calendarDates';
import { buildAvailabilityHref } from '../availability/availabilityHref';

/**
 * Opens the availability form for the type and place of `activity`. With a `session` that has not
 * passed, the window runs from its day to the end of that week.
 */
export function openAvailabilityForm({ type, lat, lng, placeName }, session) {
  const date = session && getDatePart(session.localStart);
  const dates = date >= getToday() && { startDate: date, endDate: getWeekRange(date).to };
  router.push(buildAvailabilityHref({ types: [type], lat, lng, placeName, ...dates }));
}
