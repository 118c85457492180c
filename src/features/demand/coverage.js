import { getDistanceKm } from '../../lib/geo';

export const COVERAGE_RADIUS_KM = 50;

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
