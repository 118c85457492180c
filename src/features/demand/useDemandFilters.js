import { useState } from 'react';

import { useDemandTown } from './useDemandTown';

/** The chart ignores `weekStart`, which is picked on it. `areaCell` is picked on the map. */
const NO_FILTERS = { type: null, range: null, weekStart: null, areaCell: null };

/** The filters of the Demand tab, and the query parameters that they stand for. */
export function useDemandFilters() {
  const [filters, setFilters] = useState(NO_FILTERS);
  const [town, setTown] = useDemandTown();
  const { type, range, weekStart } = filters;
  const updateFilters = (changes) => setFilters({ ...filters, areaCell: null, ...changes });

  const chartParams = { type, ...range, lat: town?.lat, lng: town?.lng };
  return {
    ...filters,
    town,
    chartParams,
    listParams: weekStart ? { ...chartParams, from: weekStart, to: weekStart } : chartParams,
    hasFilters: Object.values(filters).some(Boolean),
    selectType: (value) => updateFilters({ type: value, weekStart: null }),
    selectRange: (value) => updateFilters({ range: value, weekStart: null }),
    selectWeek: (value) => updateFilters({ weekStart: value }),
    selectArea: (value) => updateFilters({ areaCell: value }),
    clearFilters: () => setFilters(NO_FILTERS),
    selectTown: (value) => {
      setTown(value);
      updateFilters({ weekStart: null });
    },
  };
}
