import { differenceInMinutes } from 'date-fns';

import {
  countDaysBetween,
  getDatePart,
  getTimePart,
  getToday,
  toDateString,
} from './calendarDates';
import { getClockOptions, getDateFormatter, getDeviceTimeZone } from './locale';

// A `date` is `YYYY-MM-DD` and a `localDateTime` is `YYYY-MM-DDTHH:mm`, already in the activity's
// zone. Both are formatted as UTC, so the phone's zone and its clock changes cannot shift them.
// An `instant` is a UTC timestamp (ISO string or milliseconds), shown in the phone's zone.

const NEARBY_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

function formatDateFields(date, options) {
  const midnight = new Date(`${getDatePart(date)}T00:00:00Z`);
  return getDateFormatter({ ...options, timeZone: 'UTC' }).format(midnight);
}

function formatDateWithOtherYear(date, options) {
  const isCurrentYear = date.slice(0, 4) === getToday().slice(0, 4);
  return formatDateFields(date, isCurrentYear ? options : { ...options, year: 'numeric' });
}

/** "Sat"; `width` is `narrow`, `short` or `long`. */
export function formatWeekday(date, width = 'short') {
  return formatDateFields(date, { weekday: width });
}

/** "17" */
export function formatDayOfMonth(date) {
  return String(Number(date.slice(8, 10)));
}

/** "July", with the year when it is not the current one. */
export function formatMonth(date) {
  return formatDateWithOtherYear(date, { month: 'long' });
}

/** "July 2027" */
export function formatMonthYear(date) {
  return formatDateFields(date, { month: 'long', year: 'numeric' });
}

/** "17 July", or "17 Jul" when `width` is `short`. */
export function formatDayMonth(date, width = 'long') {
  return formatDateWithOtherYear(date, { day: 'numeric', month: width });
}

/** "Sat 17 Jul" */
export function formatShortDate(date) {
  return formatDateWithOtherYear(date, { weekday: 'short', day: 'numeric', month: 'short' });
}

/** "Saturday 17 July" */
export function formatLongDate(date) {
  return formatDateWithOtherYear(date, { weekday: 'long', day: 'numeric', month: 'long' });
}

/** "19 – 25 July", "July 19 – 25" or "28 Jul – 3 Aug". */
export function formatDateRange(from, to) {
  if (from === to) return formatDayMonth(from);
  if (from.slice(0, 7) !== to.slice(0, 7)) {
    return `${formatDayMonth(from, 'short')} – ${formatDayMonth(to, 'short')}`;
  }
  // Hermes has no DateTimeFormat.formatRange.
  const lastDay = formatDayOfMonth(to);
  const days = `${formatDayOfMonth(from)} – ${lastDay}`;
  return formatDayMonth(to).replace(new RegExp(`\\b${lastDay}\\b`), days);
}

/** "05:30" or "5:30 AM", from a local date-time or an `HH:mm` string. */
export function formatLocalTime(localDateTime) {
  const time = localDateTime.includes('T') ? getTimePart(localDateTime) : localDateTime;
  const formatter = getDateFormatter({ ...getClockOptions(), timeZone: 'UTC' });
  return formatter.format(new Date(`2000-01-01T${time}:00Z`));
}

/** "05:30 – 09:30". An end on a later day names that day: "18:00 – Sun 09:00". */
export function formatTimeRange(localStart, localEnd) {
  const endDay = countDaysBetween(localStart, localEnd) > 0 ? `${formatWeekday(localEnd)} ` : '';
  return `${formatLocalTime(localStart)} – ${endDay}${formatLocalTime(localEnd)}`;
}

/** "Sat 17 Jul, 05:30" */
export function formatLocalDateTime(localDateTime) {
  return `${formatShortDate(localDateTime)}, ${formatLocalTime(localDateTime)}`;
}

/** "Today", "Tomorrow", "In 3 days" or "3 days ago". */
export function formatDaysFromToday(date, today = getToday()) {
  const dayCount = countDaysBetween(today, date);
  return (
    NEARBY_DAY_NAMES[dayCount] ?? (dayCount > 0 ? `In ${dayCount} days` : `${-dayCount} days ago`)
  );
}

/** "08:12" for an instant of today, otherwise "17 Jul, 08:12". */
export function formatInstant(instant) {
  const moment = new Date(instant);
  const time = getDateFormatter(getClockOptions()).format(moment);
  const date = toDateString(moment);
  return date === getToday() ? time : `${formatDayMonth(date, 'short')}, ${time}`;
}

/** The age of an instant for list rows: "Now", "12 min", "2 h", "Sat" or "5 Jul". */
export function formatAge(instant, now = new Date()) {
  const minutes = differenceInMinutes(now, new Date(instant));
  if (minutes < 1) return 'Now';
  if (minutes < 60) return `${minutes} min`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} h`;
  const date = toDateString(new Date(instant));
  const isWithinWeek = countDaysBetween(date, toDateString(now)) < 7;
  return isWithinWeek ? formatWeekday(date) : formatDayMonth(date, 'short');
}

/** "45 min", "4 h", "1 h 30 min" or "2 d 4 h". */
export function formatDuration(minutes) {
  const parts = [
    [Math.floor(minutes / (24 * 60)), 'd'],
    [Math.floor(minutes / 60) % 24, 'h'],
    [minutes % 60, 'min'],
  ];
  return parts
    .filter(([amount]) => amount > 0)
    .map((part) => part.join(' '))
    .join(' ');
}

/** "New York time" for `America/New_York`, or null when `timeZone` is the phone's own. */
export function formatForeignTimeZone(timeZone) {
  if (timeZone === getDeviceTimeZone()) return null;
  return `${timeZone.split('/').at(-1).replaceAll('_', ' ')} time`;
}
