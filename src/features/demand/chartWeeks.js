import { shiftDate } from '../../lib/calendarDates';

/**
 * `weekCount` consecutive weeks from the first one that has demand. A week that the server left out
 * gets a count of 0.
 *
 * @param {import('./api').Schemas['DemandWeek'][]} weeks At least one, in ascending order.
 */
export function listChartWeeks(weeks, weekCount) {
  return Array.from({ length: weekCount }, (_, index) => {
    const weekStart = shiftDate(weeks[0].weekStart, 7 * index);
    return weeks.find((week) => week.weekStart === weekStart) ?? { weekStart, adventurerCount: 0 };
  });
}
