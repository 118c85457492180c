import { formatDateRange } from '../../lib/dates';
import { formatCount, joinDetails } from '../../lib/text';
import { ACTIVITY_TYPES } from '../activities/activityTypes';

/** "Free 19 – 25 July" */
export function formatAvailabilityDates({ startDate, endDate }) {
  return `Free ${formatDateRange(startDate, endDate)}`;
}

/** "25 km around Innsbruck" */
export function formatArea({ radiusKm, placeName }) {
  return `${radiusKm} km around ${placeName}`;
}

/** "Kayaking, Hiking · 25 km around Innsbruck" */
export function describeAvailability(availability) {
  const labels = availability.types.map((type) => ACTIVITY_TYPES[type].label);
  return joinDetails(labels.join(', '), formatArea(availability));
}

export function formatMatchCount(activityCount) {
  if (activityCount === 0) return 'No matches yet';
  return formatCount(activityCount, 'activity matches', 'activities match');
}
