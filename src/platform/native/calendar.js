// The newer API opens the form from a calendar object, which takes a permission to obtain.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

/** @param {import('../contract').CalendarEvent} event */
export async function addCalendarEvent({ start, end, ...details }) {
  if (
    Platform.OS === 'ios' &&
    parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION
  ) {
    await requestCalendarPermissionsAsync();
  }
  await createEventInCalendarAsync({ ...details, startDate: start, endDate: end });
}
