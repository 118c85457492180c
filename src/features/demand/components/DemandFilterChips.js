import { Chip, ChipRow } from '../../../components/ui';
import { formatDateRange, formatDayMonth } from '../../../lib/dates';

/** Opens a picker, or with `activeLabel` shows the filter that is set and clears it. */
function FilterChip({ icon, label, activeLabel, onOpen, onClear }) {
  if (!activeLabel) return <Chip role="button" icon={icon} label={label} onPress={onOpen} />;
  return (
    <Chip
      selected
      role="button"
      icon="x"
      label={activeLabel}
      aria-label={`Clear ${activeLabel}`}
      onPress={onClear}
    />
  );
}

function describeDates({ range, weekStart }) {
  if (weekStart) return `Week of ${formatDayMonth(weekStart, 'short')}`;
  return range && formatDateRange(range.from, range.to);
}

/**
 * @param {{
 *   filters: ReturnType<typeof import('../useDemandFilters').useDemandFilters>,
 *   hasOrigin?: boolean,
 *   onOpenSheet: (sheet: 'town' | 'dates') => void,
 * }} props
 */
export function DemandFilterChips({ filters, hasOrigin = true, onOpenSheet }) {
  const clearDates = filters.weekStart ? filters.selectWeek : filters.selectRange;
  return (
    <ChipRow>
      <FilterChip
        icon="map-pin"
        label={hasOrigin ? 'Near you' : 'Anywhere'}
        activeLabel={filters.town && `Around ${filters.town.name}`}
        onOpen={() => onOpenSheet('town')}
        onClear={() => filters.selectTown(null)}
      />
      <FilterChip
        icon="calendar"
        label="Any date"
        activeLabel={describeDates(filters)}
        onOpen={() => onOpenSheet('dates')}
        onClear={() => clearDates(null)}
      />
    </ChipRow>
  );
}
