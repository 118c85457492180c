import { formatDistance, getDistanceKm } from './geo';

test('a distance is measured across the 180th meridian', () => {
  const distanceKm = getDistanceKm({ lat: -16.8, lng: 179.95 }, { lat: -16.8, lng: -179.95 });
  expect(formatDistance(distanceKm)).toBe('11 km');
  expect(distanceKm).toBeCloseTo(10.6, 1);
});

test('a distance under 10 km has one decimal', () => {
  expect(formatDistance(3.24)).toBe('3.2 km');
});
