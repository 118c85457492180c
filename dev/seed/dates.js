const { addDays, format, getISODay, parseISO } = require('date-fns');

const TIME_ZONE = 'Europe/Oslo';

/** Returns today's date in Bergen as local midnight. Swedish dates are written as YYYY-MM-DD. */
function getToday() {
  return parseISO(new Date().toLocaleDateString('sv', { timeZone: TIME_ZONE }));
}

/** Returns the `YYYY-MM-DD` that is `dayOffset` days from today. */
function getDate(dayOffset) {
  return format(addDays(getToday(), dayOffset), 'yyyy-MM-dd');
}

/** Returns `mon` to `sun`. */
function getWeekday(dayOffset) {
  return format(addDays(getToday(), dayOffset), 'EEE').toLowerCase();
}

/** Returns the date of `isoWeekday` (Monday is 1) in the week `weekOffset` weeks from this one. */
function getDateInWeek(weekOffset, isoWeekday) {
  return getDate(7 * weekOffset + isoWeekday - getISODay(getToday()));
}

module.exports = { getDate, getDateInWeek, getWeekday, TIME_ZONE };
