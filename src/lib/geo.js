import { getNumberFormatter } from './locale';

export const EARTH_RADIUS_KM = 6371;

/** @typedef {{ lat: number, lng: number }} Point */

export const toRadians = (degrees) => (degrees * Math.PI) / 180;

/**
 * The great-circle distance in kilometres, by the haversine formula.
 *
 * @param {Point} from
 * @param {Point} to
 */
export function getDistanceKm(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** "3.2 km" below 10 km, "11 km" from there on. */
export function formatDistance(distanceKm) {
  const maximumFractionDigits = distanceKm < 10 ? 1 : 0;
  return `${getNumberFormatter({ maximumFractionDigits }).format(distanceKm)} km`;
}
