import { countDaysBetween, getToday, toDateString } from '../../lib/calendarDates';
import { formatDaysFromToday, formatLongDate } from '../../lib/dates';

function formatDayHeading(date, today) {
  return countDaysBetween(date, today) <= 1
    ? formatDaysFromToday(date, today)
    : formatLongDate(date);
}

/**
 * Turns notifications, newest first, into list rows. The first row of each day, in the phone's
 * zone, carries that day's `heading`.
 */
export function groupByDay(notifications, today = getToday()) {
  const dates = notifications.map(({ createdAt }) => toDateString(new Date(createdAt)));
  return notifications.map((notification, index) => ({
    key: notification.id,
    notification,
    heading: dates[index] === dates[index - 1] ? null : formatDayHeading(dates[index], today),
    isLastOfDay: dates[index] !== dates[index + 1],
  }));
}
