import { Notice, Skeleton } from '../../../components/ui';
import { DemandChart } from './DemandChart';
import { DemandMap } from './DemandMap';

const CHART_HEIGHT = 170;

/** What stands above the cells: the map, the chart, or the prompt of a company with no area. */
export function DemandOverview({ page, weeksQuery, filters, isMapShown, onChooseTown }) {
  if (isMapShown) {
    return (
      page?.items.length > 0 && (
        <DemandMap
          cells={page.items}
          selectedAreaCell={filters.areaCell}
          onSelectArea={filters.selectArea}
        />
      )
    );
  }
  if (page?.hasOrigin === false) {
    return (
      <Notice
        icon="map-pin"
        title="Where do you guide?"
        message="Pick a town to see what people are asking for around it."
        action={{ label: 'Choose a town', onPress: onChooseTown }}
      />
    );
  }
  if (weeksQuery.isLoading) return <Skeleton height={CHART_HEIGHT} />;
  return (
    weeksQuery.data?.items.length > 0 && (
      <DemandChart
        weeks={weeksQuery.data.items}
        selectedWeekStart={filters.weekStart}
        onSelectWeek={filters.selectWeek}
      />
    )
  );
}
