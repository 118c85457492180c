import { formatDateRange } from '../../lib/dates';
import { ACTIVITY_TYPES } from '../activities/activityTypes';

/** "Kayaking near Bergen" */
export function formatDemandTitle(type, townName) {
  const label = type === 'other' ? 'Other activities' : ACTIVITY_TYPES[type].label;
  return `${label} near ${townName}`;
}

/** "19 – 25 July" */
export function formatDemandWeek({ weekStart, weekEnd }) {
  return formatDateRange(weekStart, weekEnd);
}
