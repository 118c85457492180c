import { getISODay } from 'date-fns';

import { listDates, parseDateString, shiftDate } from '../../lib/calendarDates';

/** @typedef {import('./api').Schemas['RepeatRule']} RepeatRule */

/** The API's weekday names, from Monday. */
export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
/** The server's limit on one series. No schema keyword can express it. */
const MAX_SERIES_SESSION_COUNT = 400;

const DEFAULT_WEEK_COUNT = 8;

function getWeekday(date) {
  return WEEKDAYS[getISODay(parseDateString(date)) - 1];
}

/** @returns {RepeatRule} Eight sessions, on the weekday of `firstDate`. */
export function getDefaultRepeatRule(firstDate) {
  return {
    weekdays: [getWeekday(firstDate)],
    endDate: shiftDate(firstDate, 7 * (DEFAULT_WEEK_COUNT - 1)),
  };
}

/**
 * The dates on which the server will create sessions. A longer series is cut off after it has
 * passed the limit.
 *
 * @param {string} firstDate
 * @param {RepeatRule} rule
 */
export function listSeriesDates(firstDate, { weekdays, endDate }) {
  const cutoffDate = shiftDate(firstDate, 7 * (MAX_SERIES_SESSION_COUNT + 1));
  return listDates(firstDate, endDate < cutoffDate ? endDate : cutoffDate).filter((date) =>
    weekdays.includes(getWeekday(date)),
  );
}

/** @returns {{ field: keyof RepeatRule, message: string } | undefined} */
export function findRepeatError(firstDate, rule) {
  if (rule.weekdays.length === 0) return { field: 'weekdays', message: 'Choose at least one day.' };

  const sessionCount = listSeriesDates(firstDate, rule).length;
  if (sessionCount === 0) {
    const message = 'None of those days comes up by this date. Pick a later one.';
    return { field: 'endDate', message };
  }
  if (sessionCount > MAX_SERIES_SESSION_COUNT) {
    const message = `You can add up to ${MAX_SERIES_SESSION_COUNT} sessions at once. Pick an earlier date.`;
    return { field: 'endDate', message };
  }
  return undefined;
}
