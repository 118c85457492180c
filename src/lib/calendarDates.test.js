import { getMonthRange, getWeekRange, listDates } from './calendarDates';

test('a week starts on Monday', () => {
  expect(getWeekRange('2028-01-02')).toEqual({ from: '2027-12-27', to: '2028-01-02' });
  expect(getWeekRange('2028-01-03')).toEqual({ from: '2028-01-03', to: '2028-01-09' });
});

test('February of a leap year ends on the 29th', () => {
  expect(getMonthRange('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('a list of dates includes both ends, across a month boundary', () => {
  expect(listDates('2027-10-30', '2027-11-01')).toEqual(['2027-10-30', '2027-10-31', '2027-11-01']);
});
