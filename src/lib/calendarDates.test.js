import {
  getMonthRange,
  getNextWeekRange,
  getWeekendRange,
  getWeekRange,
  listDates,
} from './calendarDates';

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

test('the weekend is the coming Saturday and Sunday', () => {
  expect(getWeekendRange('2027-07-14')).toEqual({ from: '2027-07-17', to: '2027-07-18' });
});

test('on a Sunday, the weekend is that day only', () => {
  expect(getWeekendRange('2027-07-18')).toEqual({ from: '2027-07-18', to: '2027-07-18' });
});

test('next week runs from Monday to Sunday', () => {
  expect(getNextWeekRange('2027-07-18')).toEqual({ from: '2027-07-19', to: '2027-07-25' });
});
