import { getMonthRange, getWeekRange, listDates, shiftDate } from '../../../lib/calendarDates';

/** @typedef {{ from: string, to?: string | null }} DateRange `to` is empty while it is being picked. */

/**
 * The range after a tap on `date`: the first tap starts a range, and a second one on or after its
 * start ends it.
 *
 * @param {DateRange | null} range
 * @param {string} date
 * @returns {DateRange}
 */
export function extendDateRange(range, date) {
  const isEnd = range?.from && !range.to && date >= range.from;
  return isEnd ? { from: range.from, to: date } : { from: date, to: null };
}

/**
 * A range whose last day has not been picked becomes a range of one day.
 *
 * @param {DateRange} range
 */
export function completeDateRange({ from, to }) {
  return { from, to: to ?? from };
}

/** How each day of `month` is drawn, by date. Bands merge where they touch and round off at row ends. */
export function buildDayMarkings({
  month,
  selectedDate,
  range,
  bands = [],
  bandLabel,
  dotDates = [],
  dotLabel,
  minDate,
  maxDate,
}) {
  const { from, to } = getMonthRange(month);
  const allBands = range?.to ? [...bands, range] : bands;
  const isInBand = (date) => allBands.some((band) => band.from <= date && date <= band.to);

  function buildMarking(date) {
    const week = getWeekRange(date);
    const hasDot = dotDates.includes(date);
    return {
      isSelected: [selectedDate, range?.from, range?.to].includes(date),
      isDisabled: Boolean((minDate && date < minDate) || (maxDate && date > maxDate)),
      isInBand: isInBand(date),
      isBandStart: date === from || date === week.from || !isInBand(shiftDate(date, -1)),
      isBandEnd: date === to || date === week.to || !isInBand(shiftDate(date, 1)),
      hasDot,
      notes: [isInBand(date) && bandLabel, hasDot && dotLabel].filter(Boolean),
    };
  }

  return Object.fromEntries(listDates(from, to).map((date) => [date, buildMarking(date)]));
}
