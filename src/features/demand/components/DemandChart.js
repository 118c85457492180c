import { useWindowDimensions } from 'react-native';

import { BarChartTile } from '../../../components/ui';
import { formatDayMonth } from '../../../lib/dates';
import { listChartWeeks } from '../chartWeeks';

const SIX_BAR_MIN_WIDTH = 380;

/**
 * Uncovered nearby demand by week. It highlights the selected week, or else the largest.
 *
 * @param {{
 *   weeks: import('../api').Schemas['DemandWeek'][],
 *   selectedWeekStart: string | null,
 *   onSelectWeek: (weekStart: string | null) => void,
 * }} props
 */
export function DemandChart({ weeks, selectedWeekStart, onSelectWeek }) {
  const { width } = useWindowDimensions();
  const chartWeeks = listChartWeeks(weeks, width < SIX_BAR_MIN_WIDTH ? 5 : 6);
  const maxCount = Math.max(...chartWeeks.map((week) => week.adventurerCount));
  const highlightedWeek =
    chartWeeks.find((week) => week.weekStart === selectedWeekStart) ??
    chartWeeks.find((week) => week.adventurerCount === maxCount);

  return (
    <BarChartTile
      label="Uncovered demand by week"
      figure={highlightedWeek.adventurerCount}
      figureSuffix={`requests, week of ${formatDayMonth(highlightedWeek.weekStart, 'short')}`}
      bars={chartWeeks.map(({ weekStart, adventurerCount }) => ({
        key: weekStart,
        label: formatDayMonth(weekStart, 'short'),
        value: adventurerCount,
        description: `Week of ${formatDayMonth(weekStart)}, ${adventurerCount} requests`,
        isHighlighted: weekStart === highlightedWeek.weekStart,
      }))}
      onPressBar={({ key }) => onSelectWeek(key === selectedWeekStart ? null : key)}
    />
  );
}
