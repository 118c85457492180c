import { getWeekRange, shiftDate } from '../../lib/calendarDates';

/** The shortcuts of the date filter. None of them starts before `today`. */
export function listDatePresets(today) {
  const sunday = getWeekRange(today).to;
  const weekendStart = today === sunday ? today : shiftDate(sunday, -1);
  return [
    { label: 'Any date', range: null },
    { label: 'This weekend', range: { from: weekendStart, to: sunday } },
    { label: 'Next week', range: getWeekRange(shiftDate(sunday, 1)) },
  ];
}
