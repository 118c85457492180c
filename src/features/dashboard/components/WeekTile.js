import { BarChartTile } from '../../../components/ui';
import { formatWeekday } from '../../../lib/dates';
import { getNumberFormatter } from '../../../lib/locale';

function toBar({ date, booked, capacity }, today) {
  const occupancy = capacity > 0 ? `${booked} of ${capacity} places filled` : 'no sessions';
  return {
    key: date,
    label: formatWeekday(date, 'narrow'),
    value: booked,
    description: `${formatWeekday(date, 'long')}, ${occupancy}`,
    isHighlighted: date === today,
  };
}

/**
 * Places filled against capacity, with a bar for each day of the week.
 *
 * @param {Pick<import('../api').Dashboard, 'week' | 'today'>} props
 */
export function WeekTile({ week: { booked, capacity, days }, today }) {
  const figures =
    capacity > 0
      ? {
          figure: booked,
          figureSuffix: `of ${capacity}`,
          badge: getNumberFormatter({ style: 'percent' }).format(booked / capacity),
        }
      : { figure: 'No sessions' };
  const bars = days.map((day) => toBar(day, today));
  return <BarChartTile label="Places filled this week" bars={bars} {...figures} />;
}
