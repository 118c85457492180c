import { framePins } from './demandPins';

test('pins on both sides of the antimeridian are framed closely', () => {
  const camera = framePins([
    { lat: -16.8, lng: 179.7 },
    { lat: -16.8, lng: -179.9 },
  ]);

  expect(camera.center.lng).toBeCloseTo(179.9);
  expect(camera.radiusKm).toBeLessThan(30);
});

test('a pin on another continent does not widen the frame', () => {
  const bergen = { lat: 60.39, lng: 5.32 };

  expect(framePins([bergen, { lat: -33.9, lng: 151.2 }])).toEqual(framePins([bergen]));
});
