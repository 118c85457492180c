import { getToday, shiftDate } from '../../lib/calendarDates';
import {
  getSessionDefaults,
  sessionFieldsSchema,
  toSessionFormError,
  toSessionRequest,
  toSessionValues,
} from './sessionSchema';

function parseCapacity(capacity) {
  return sessionFieldsSchema.safeParse({ ...getSessionDefaults(), capacity });
}

test.each(['1', ' 12 ', '200'])('the capacity %p is accepted', (capacity) => {
  expect(parseCapacity(capacity).success).toBe(true);
});

test.each(['', '0', '201', '2.5', '-3', '1e2'])('the capacity %p is refused', (capacity) => {
  expect(parseCapacity(capacity).error.issues[0].message).toBe('Enter a number from 1 to 200.');
});

test.each([undefined, '2020-01-01', 'soon'])('the date %p defaults to tomorrow', (date) => {
  expect(getSessionDefaults({ date }).date).toBe(shiftDate(getToday(), 1));
});

test('a session that is saved unchanged keeps its local start', () => {
  const schedule = { localStart: '2027-03-28T02:30', durationMin: 95, capacity: 4 };

  expect(toSessionRequest(toSessionValues(schedule))).toEqual(schedule);
});

test("the server's error on the start is shown under the time", () => {
  const error = { fieldErrors: { 'firstSession.localStart': 'Too early.' } };

  expect(toSessionFormError(error).fieldErrors).toEqual({ 'firstSession.time': 'Too early.' });
});
