import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location');

const POSITION = { coords: { latitude: 60.39, longitude: 5.32 } };
const FOUND = { status: 'found', coordinates: { lat: 60.39, lng: 5.32 } };
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: true };

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(POSITION);
});

test('a granted permission gives the current position', async () => {
  expect(await location.getCurrentLocation({ canPrompt: false })).toEqual(FOUND);
});

test('a recent position is used without waiting for a fix', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(POSITION);

  expect(await location.getCurrentLocation({ canPrompt: false })).toEqual(FOUND);
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('the permission dialog stays closed without canPrompt', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(UNDETERMINED);

  expect(await location.getCurrentLocation({ canPrompt: false })).toEqual({
    status: 'undetermined',
  });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  ['found', GRANTED],
  ['denied', DENIED],
  ['blocked', { ...DENIED, canAskAgain: false }],
])('the permission dialog can end in %s', async (status, answer) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(UNDETERMINED);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(answer);

  expect(await location.getCurrentLocation({ canPrompt: true })).toMatchObject({ status });
});

test('disabled location services are reported', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await location.getCurrentLocation({ canPrompt: true })).toEqual({ status: 'servicesOff' });
});

test('a fix that never arrives times out after 15 seconds', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = location.getCurrentLocation({ canPrompt: false });
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual({ status: 'timeout' });
});

test('a provider error is reported as a timeout', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable'));

  expect(await location.getCurrentLocation({ canPrompt: false })).toEqual({ status: 'timeout' });
});
