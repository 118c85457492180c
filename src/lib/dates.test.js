import { getCalendars, getLocales } from 'expo-localization';

import {
  formatAge,
  formatDateRange,
  formatDaysFromToday,
  formatDuration,
  formatForeignTimeZone,
  formatLocalTime,
  formatLongDate,
  formatTimeRange,
} from './dates';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

function setPhoneSettings({ languageTag = 'en-GB', uses24hourClock = true } = {}) {
  getLocales.mockReturnValue([{ languageTag }]);
  getCalendars.mockReturnValue([{ uses24hourClock, timeZone: 'Europe/Oslo' }]);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 6, 14, 12, 0) });
  setPhoneSettings();
});
afterEach(() => jest.useRealTimers());

test("a date follows the phone's locale", () => {
  setPhoneSettings({ languageTag: 'de-DE' });
  expect(formatLongDate('2027-07-17')).toBe('Samstag, 17. Juli');
});

test('a date in another year names the year', () => {
  expect(formatLongDate('2028-01-03')).toMatch(/3 January 2028$/);
});

test("a time follows the phone's 12-hour setting, whatever the locale", () => {
  setPhoneSettings({ uses24hourClock: false });
  expect(formatLocalTime('2027-07-17T18:30')).toMatch(/^6:30\spm$/);
});

test("without a clock setting, times follow the locale's own clock", () => {
  setPhoneSettings({ uses24hourClock: null });
  expect(formatLocalTime('2027-07-17T18:30')).toBe('18:30');
});

test("a local time is shown unchanged, also where the phone's clocks skip it", () => {
  expect(formatLocalTime('2027-03-28T02:30')).toBe('02:30');
});

test('a time range that ends on a later day names that day', () => {
  expect(formatTimeRange('2027-07-17T18:00', '2027-07-18T09:00')).toBe('18:00 – Sun 09:00');
});

test.each([
  ['en-GB', '2027-07-19', '2027-07-25', '19 – 25 July'],
  ['en-US', '2027-07-19', '2027-07-25', 'July 19 – 25'],
  ['en-GB', '2027-07-28', '2027-08-03', '28 Jul – 3 Aug'],
  ['en-GB', '2027-07-19', '2027-07-19', '19 July'],
  ['en-US', '2028-01-02', '2028-01-20', 'January 2 – 20, 2028'],
])('in %s, %s to %s is "%s"', (languageTag, from, to, expected) => {
  setPhoneSettings({ languageTag });
  expect(formatDateRange(from, to)).toBe(expected);
});

test.each([
  ['2027-07-14', 'Today'],
  ['2027-07-15T05:30', 'Tomorrow'],
  ['2027-07-17', 'In 3 days'],
  ['2027-07-12', '2 days ago'],
])('%s is "%s" on 14 July', (date, expected) => {
  expect(formatDaysFromToday(date)).toBe(expected);
});

test.each([
  [new Date(2027, 6, 14, 11, 59, 30), 'Now'],
  [new Date(2027, 6, 14, 11, 48), '12 min'],
  [new Date(2027, 6, 14, 9, 30), '2 h'],
  [new Date(2027, 6, 10, 9, 0), 'Sat'],
  [new Date(2027, 6, 5, 9, 0), '5 Jul'],
])('the age of %s is "%s" at noon on 14 July', (instant, expected) => {
  expect(formatAge(instant.toISOString())).toBe(expected);
});

test.each([
  [45, '45 min'],
  [240, '4 h'],
  [90, '1 h 30 min'],
  [3120, '2 d 4 h'],
])('%i minutes are "%s"', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test("a time zone is named only when it differs from the phone's", () => {
  expect(formatForeignTimeZone('America/New_York')).toBe('New York time');
  expect(formatForeignTimeZone('Europe/Oslo')).toBeNull();
});
