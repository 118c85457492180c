import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { addCalendarEvent } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const start = new Date('2027-03-21T08:00:00Z');
const end = new Date('2027-03-21T11:00:00Z');
const details = { title: 'Dawn Ridge Hike', timeZone: 'Europe/Oslo', location: 'Bergen' };

function setSystemVersion(version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => jest.clearAllMocks());

test('the system form opens with the event and without a permission request', async () => {
  setSystemVersion('17.0');

  await addCalendarEvent({ ...details, start, end });

  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    ...details,
    startDate: start,
    endDate: end,
  });
  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

test('only iOS 16 is asked for the calendar permission', async () => {
  setSystemVersion('16.4');

  await addCalendarEvent({ ...details, start, end });

  expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(
    Platform.select({ ios: 1, android: 0 }),
  );
});
