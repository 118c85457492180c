import { getDistanceKm } from '../../lib/geo';
import { buildCircleFeature, computeRadiusKm, computeZoom, toCoordinates } from './geometry';

const BERGEN = { lat: 60.39, lng: 5.32 };

test('half the equator spans half a 512-point tile at zoom 0', () => {
  expect(computeZoom({ center: { lat: 0, lng: 0 }, radiusKm: 20015 }, 256)).toBeCloseTo(0);
});

test('the radius computed from a zoom level is the radius that was framed', () => {
  const zoom = computeZoom({ center: BERGEN, radiusKm: 25 }, 180);

  expect(computeRadiusKm({ center: BERGEN, zoom }, 180)).toBeCloseTo(25);
});

test('a longitude past the antimeridian is wrapped', () => {
  expect(toCoordinates([190, 10])).toEqual({ lat: 10, lng: -170 });
});

test.each([BERGEN, { lat: -16.8, lng: 179.95 }])(
  'a circle around %j keeps its radius',
  (center) => {
    const [ring] = buildCircleFeature({ center, radiusKm: 50 }).geometry.coordinates;

    ring.forEach(([lng, lat]) => expect(getDistanceKm(center, { lat, lng })).toBeCloseTo(50));
  },
);
