import { getToday, shiftDate } from '../../lib/calendarDates';
import { getDistanceKm } from '../../lib/geo';

export const COVERAGE_RADIUS_KM = 50;
const SATURDAY_OFFSET = 5;

/**
 * The reasons why a session would not cover `cell`. A field that is not filled in yet is no reason.
 *
 * @param {import('./api').Schemas['DemandCell']} cell
 * @param {{ type?: string, lat?: number, lng?: number, date?: string }} session
 * @returns {('type' | 'week' | 'distance')[]}
 */
export function findCoverageGaps(cell, { type, lat, lng, date }) {
  return [
    type && type !== cell.type && 'type',
    date && (date < cell.weekStart || date > cell.weekEnd) && 'week',
    Number.isFinite(lat) && getDistanceKm(cell, { lat, lng }) > COVERAGE_RADIUS_KM && 'distance',
  ].filter(Boolean);
}

/** The date to suggest for a response: the best day or else Saturday, and not today if avoidable. */
export function suggestResponseDate(cell, today = getToday()) {
  const preferredDate = cell.bestDay ?? shiftDate(cell.weekStart, SATURDAY_OFFSET);
  if (preferredDate > today) return preferredDate;
  return today < cell.weekEnd ? shiftDate(today, 1) : cell.weekEnd;
}

/** The `activities` on which a session can cover `cell`, nearest first. */
export function findCoveringActivities(cell, activities) {
  return activities
    .filter((activity) => findCoverageGaps(cell, activity).length === 0)
    .sort((a, b) => getDistanceKm(cell, a) - getDistanceKm(cell, b));
}
