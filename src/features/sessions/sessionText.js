import { formatForeignTimeZone, formatTimeRange } from '../../lib/dates';
import { formatCount, joinDetails } from '../../lib/text';

/** "05:30 – 09:30", followed by the zone when it is not the phone's. */
export function formatSessionTime({ localStart, localEnd, timeZone }) {
  return joinDetails(formatTimeRange(localStart, localEnd), formatForeignTimeZone(timeZone));
}

/** "3 places left" or "Full". */
export function formatRemainingCapacity(remainingCapacity) {
  return remainingCapacity === 0 ? 'Full' : `${formatCount(remainingCapacity, 'place')} left`;
}

/** "3 of 4 filled" */
export function formatOccupancy({ booked, capacity }) {
  return `${booked} of ${capacity} filled`;
}
