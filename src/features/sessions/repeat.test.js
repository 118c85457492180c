import { shiftDate } from '../../lib/calendarDates';
import { findRepeatError, getDefaultRepeatRule, listSeriesDates, WEEKDAYS } from './repeat';

const MONDAY = '2027-03-22';

function buildDailyRule(dayCount) {
  return { weekdays: WEEKDAYS, endDate: shiftDate(MONDAY, dayCount - 1) };
}

test('a series has each chosen weekday up to and including the end date', () => {
  expect(listSeriesDates(MONDAY, { weekdays: ['sun', 'tue'], endDate: '2027-03-30' })).toEqual([
    '2027-03-23',
    '2027-03-28',
    '2027-03-30',
  ]);
});

test('the default rule is eight sessions on the weekday of the first date', () => {
  expect(getDefaultRepeatRule(MONDAY)).toEqual({ weekdays: ['mon'], endDate: '2027-05-10' });
});

test('400 sessions are accepted', () => {
  expect(findRepeatError(MONDAY, buildDailyRule(400))).toBeUndefined();
});

test.each([
  ['401 daily sessions', buildDailyRule(401)],
  ['a weekly series that ends in the year 9999', { weekdays: ['sun'], endDate: '9999-12-31' }],
])('the limit is named for %s', (_, rule) => {
  expect(findRepeatError(MONDAY, rule)).toEqual({
    field: 'endDate',
    message: 'You can add up to 400 sessions at once. Pick an earlier date.',
  });
});

test('an end date before the first date is an error on the end date', () => {
  expect(findRepeatError(MONDAY, buildDailyRule(-3))).toMatchObject({ field: 'endDate' });
});

test('no weekday is an error on the weekdays', () => {
  expect(findRepeatError(MONDAY, { weekdays: [], endDate: '2027-05-10' })).toMatchObject({
    field: 'weekdays',
  });
});
