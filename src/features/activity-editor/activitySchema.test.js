import { getToday, getWeekRange, shiftDate } from '../../lib/calendarDates';
import { findCoverageGaps } from '../demand/coverage';
import {
  buildActivitySchema,
  getActivityDefaults,
  toActivityRequest,
  toActivityValues,
} from './activitySchema';

const ACTIVITY = {
  title: 'Dawn Ridge Hike',
  type: 'hiking',
  difficulty: 'moderate',
  pricePerPerson: '45.50',
  lat: 60.393,
  lng: 5.3242,
  placeName: 'Bergen',
  meetingInstructions: 'By the fish market',
  description: 'Up by headlamp.',
};

function parseValues(overrides, currency = 'EUR') {
  const values = { ...toActivityValues(ACTIVITY), ...overrides };
  return buildActivitySchema(currency).safeParse(values);
}

const getMessages = (result) => result.error.issues.map((issue) => issue.message);

test('an activity that is opened and saved is unchanged', () => {
  expect(toActivityRequest(parseValues().data)).toEqual(ACTIVITY);
});

test.each(['8,50', '8.50', ' 8,50 '])('the price "%s" is sent as 8.50', (pricePerPerson) => {
  expect(parseValues({ pricePerPerson }).data.pricePerPerson).toBe('8.50');
});

test('a fraction of a yen is refused', () => {
  const result = parseValues({ pricePerPerson: '100.50' }, 'JPY');

  expect(getMessages(result)).toEqual(['Enter a whole amount in JPY.']);
});

test('an empty price is not read as free', () => {
  const result = parseValues({ pricePerPerson: ' ' });

  expect(getMessages(result)).toEqual(['Enter a price, or 0.']);
});

test('a title is limited to 80 code points', () => {
  expect(parseValues({ title: '🥾'.repeat(80) }).success).toBe(true);
  expect(parseValues({ title: '🥾'.repeat(81) }).success).toBe(false);
});

test('the first session is validated only while it is switched on', () => {
  const firstSession = { ...getActivityDefaults().firstSession, capacity: '0' };

  expect(parseValues({ firstSession, hasFirstSession: false }).success).toBe(true);
  expect(parseValues({ firstSession, hasFirstSession: true }).success).toBe(false);
});

test('the defaults for a demand cell cover that cell', () => {
  const { from: weekStart, to: weekEnd } = getWeekRange(shiftDate(getToday(), 14));
  const town = { name: 'Bergen', lat: 60.393, lng: 5.3242 };
  const cell = { type: 'kayaking', lat: 60.5, lng: 5.5, weekStart, weekEnd, bestDay: null, town };

  const values = getActivityDefaults(cell);

  expect(values).toMatchObject({ type: 'kayaking', placeName: 'Bergen', hasFirstSession: true });
  expect(findCoverageGaps(cell, { ...values.point, date: values.firstSession.date })).toEqual([]);
});
