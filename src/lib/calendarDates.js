import {
  addDays,
  differenceInCalendarDays,
  endOfMonth,
  format,
  parseISO,
  startOfISOWeek,
} from 'date-fns';
import { z } from 'zod';

// Arithmetic on `YYYY-MM-DD` strings. A local date-time string is accepted wherever a date is.

/** The `YYYY-MM-DD` of `date` in the phone's zone. */
export function toDateString(date) {
  return format(date, 'yyyy-MM-dd');
}

/** Whether `value`, such as a route parameter, is a real `YYYY-MM-DD` date. */
export function isCalendarDate(value) {
  return z.iso.date().safeParse(value).success;
}

/** The date part of a local date-time string. */
export function getDatePart(localDateTime) {
  return localDateTime.slice(0, 10);
}

/** The `HH:mm` part of a local date-time string. */
export function getTimePart(localDateTime) {
  return localDateTime.slice(11, 16);
}

/** Midnight of `date` in the phone's zone. */
export function parseDateString(date) {
  return parseISO(getDatePart(date));
}

export function getToday() {
  return toDateString(new Date());
}

export function shiftDate(date, dayCount) {
  return toDateString(addDays(parseDateString(date), dayCount));
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from, to) {
  return differenceInCalendarDays(parseDateString(to), parseDateString(from));
}

/** Every date from `from` to `to`, inclusive. */
export function listDates(from, to) {
  const length = countDaysBetween(from, to) + 1;
  return Array.from({ length }, (_, index) => shiftDate(from, index));
}

/** Monday to Sunday of the week that contains `date`. */
export function getWeekRange(date) {
  const from = toDateString(startOfISOWeek(parseDateString(date)));
  return { from, to: shiftDate(from, 6) };
}

/** The Saturday and Sunday that end the week of `today`, without a day that has passed. */
export function getWeekendRange(today) {
  const sunday = getWeekRange(today).to;
  return { from: today === sunday ? today : shiftDate(sunday, -1), to: sunday };
}

export function getNextWeekRange(today) {
  return getWeekRange(shiftDate(today, 7));
}

/** The first and last day of the month that contains `date`. */
export function getMonthRange(date) {
  return { from: `${date.slice(0, 7)}-01`, to: toDateString(endOfMonth(parseDateString(date))) };
}
