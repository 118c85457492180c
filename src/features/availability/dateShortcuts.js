import { getNextWeekRange, getWeekendRange, shiftDate } from '../../lib/calendarDates';

/** The ranges that one tap selects. None starts before `today`. */
export function listDateShortcuts(today) {
  const nextWeek = getNextWeekRange(today);
  return [
    { label: 'This weekend', ...getWeekendRange(today) },
    { label: 'Next weekend', ...getWeekendRange(nextWeek.from) },
    { label: 'Next week', ...nextWeek },
    { label: 'Next 30 days', from: today, to: shiftDate(today, 29) },
  ];
}
