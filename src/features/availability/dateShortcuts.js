import { getWeekRange, shiftDate } from '../../lib/calendarDates';

/** The ranges that one tap selects. None starts before `today`. */
export function listDateShortcuts(today) {
  const sunday = getWeekRange(today).to;
  const shiftSunday = (dayCount) => shiftDate(sunday, dayCount);
  return [
    { label: 'This weekend', from: today === sunday ? today : shiftSunday(-1), to: sunday },
    { label: 'Next weekend', from: shiftSunday(6), to: shiftSunday(7) },
    { label: 'Next week', from: shiftSunday(1), to: shiftSunday(7) },
    { label: 'Next 30 days', from: today, to: shiftDate(today, 29) },
  ];
}
