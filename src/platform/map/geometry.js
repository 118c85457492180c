import { EARTH_RADIUS_KM, toRadians } from '../../lib/geo';

const TILE_SIZE = 512;
const CIRCLE_VERTEX_COUNT = 96;

const toDegrees = (radians) => (radians * 180) / Math.PI;

function computeKmPerPointAtZoomZero(lat) {
  return (2 * Math.PI * EARTH_RADIUS_KM * Math.cos(toRadians(lat))) / TILE_SIZE;
}

/** Returns the Web Mercator zoom level at which `radiusKm` spans `radiusPoints` on screen. */
export function computeZoom({ center, radiusKm }, radiusPoints) {
  const zoom = Math.log2((computeKmPerPointAtZoomZero(center.lat) * radiusPoints) / radiusKm);
  return Math.max(zoom, 0);
}

/** The inverse of `computeZoom`. */
export function computeRadiusKm({ center, zoom }, radiusPoints) {
  return (computeKmPerPointAtZoomZero(center.lat) * radiusPoints) / 2 ** zoom;
}

/** Returns the GeoJSON position of `coordinates`. */
export function toPosition({ lat, lng }) {
  return [lng, lat];
}

/** Wraps the longitude, which exceeds ±180° once a map is panned across the antimeridian. */
export function toCoordinates([lng, lat]) {
  return { lat, lng: lng - 360 * Math.round(lng / 360) };
}

function buildPointFeature(coordinates, properties) {
  const geometry = { type: 'Point', coordinates: toPosition(coordinates) };
  return { type: 'Feature', geometry, properties };
}

/** @param {import('../contract').MapPin[]} pins */
export function buildPinCollection(pins, highlightedPinId) {
  const features = pins.map((pin) =>
    buildPointFeature(pin, { pinId: pin.id, isHighlighted: pin.id === highlightedPinId }),
  );
  return { type: 'FeatureCollection', features };
}

function computeDestination(center, angularDistance, bearing) {
  const lat = toRadians(center.lat);
  const sinDestinationLat =
    Math.sin(lat) * Math.cos(angularDistance) +
    Math.cos(lat) * Math.sin(angularDistance) * Math.cos(bearing);
  const lngOffset = Math.atan2(
    Math.sin(bearing) * Math.sin(angularDistance) * Math.cos(lat),
    Math.cos(angularDistance) - Math.sin(lat) * sinDestinationLat,
  );
  return [center.lng + toDegrees(lngOffset), toDegrees(Math.asin(sinDestinationLat))];
}

/** @param {import('../contract').MapArea} area */
export function buildCircleFeature({ center, radiusKm }) {
  const ring = Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) =>
    computeDestination(
      center,
      radiusKm / EARTH_RADIUS_KM,
      (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT,
    ),
  );
  const geometry = { type: 'Polygon', coordinates: [[...ring, ring[0]]] };
  return { type: 'Feature', geometry, properties: {} };
}
