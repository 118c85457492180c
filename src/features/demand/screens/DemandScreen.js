import { router } from 'expo-router';
import { useState } from 'react';

import { useAllPages } from '../../../api/useAllPages';
import {
  Button,
  DateRangeSheet,
  EmptyCard,
  GroupLabel,
  IconButton,
  ListScreen,
  RowsSkeleton,
} from '../../../components/ui';
import { getToday } from '../../../lib/calendarDates';
import { formatInstant } from '../../../lib/dates';
import { usePlatform } from '../../../platform';
import { ActivityTypeFilter } from '../../activities/components/ActivityTypeChips';
import { TownSearchSheet } from '../../geocode/TownSearchSheet';
import { useDemandQuery, useDemandWeeksQuery } from '../api';
import { DemandCard } from '../components/DemandCard';
import { DemandFilterChips } from '../components/DemandFilterChips';
import { DemandOverview } from '../components/DemandOverview';
import { RespondSheet } from '../components/RespondSheet';
import { buildDemandRows } from '../demandRows';
import { useDemandFilters } from '../useDemandFilters';
import { useRespond } from '../useRespond';

function NoDemand({ filters }) {
  const action = filters.hasFilters
    ? { label: 'Clear filters', onPress: filters.clearFilters }
    : { label: 'Post activity', onPress: () => router.push('/listings/new') };
  return (
    <EmptyCard
      hasScene
      icon="trending-up"
      title="No demand in this range"
      message="It shows up once 3 adventurers are free for the same activity, area and week."
      actions={[action]}
    />
  );
}

export function DemandScreen() {
  const { map } = usePlatform();
  const filters = useDemandFilters();
  const cellsQuery = useDemandQuery(filters.listParams);
  const weeksQuery = useDemandWeeksQuery(filters.chartParams);
  const { respondToCell, sheetProps } = useRespond();
  const [isMapShown, setIsMapShown] = useState(false);
  const [openSheet, setOpenSheet] = useState(null);
  const page = cellsQuery.data;
  // Nearby cells rank first, and the map needs all of them.
  useAllPages(cellsQuery, { enabled: isMapShown && Boolean(page?.items.at(-1)?.isNearby) });
  const closeSheet = () => setOpenSheet(null);

  function toggleMap() {
    setIsMapShown(!isMapShown);
    filters.selectArea(null);
  }

  const actions = (
    <>
      <Button
        size="small"
        variant="surface"
        label="Proposals"
        onPress={() => router.push('/proposals')}
      />
      {map.isAvailable && (
        <IconButton
          icon={isMapShown ? 'bar-chart-2' : 'map'}
          label={isMapShown ? 'Show chart' : 'Show map'}
          onPress={toggleMap}
        />
      )}
    </>
  );

  return (
    <ListScreen
      isTab
      eyebrow={page?.computedAt ? `Updated ${formatInstant(page.computedAt)}` : 'Updated hourly'}
      title="Demand"
      actions={actions}
      query={cellsQuery}
      onRefresh={() => Promise.all([cellsQuery.refetch(), weeksQuery.refetch()])}
      // One area's short list would otherwise page through every other area.
      onEndReached={filters.areaCell ? undefined : cellsQuery.loadMore}
      subject="demand"
      items={page && buildDemandRows(page, filters.areaCell)}
      getItemType={(row) => (row.cell ? 'cell' : 'title')}
      renderItem={({ item: { cell, title } }) =>
        cell ? (
          <DemandCard cell={cell} onRespond={() => respondToCell(cell)} />
        ) : (
          <GroupLabel title={title} />
        )
      }
      listHeader={
        <>
          <ActivityTypeFilter value={filters.type} onChange={filters.selectType} />
          <DemandOverview
            page={page}
            weeksQuery={weeksQuery}
            filters={filters}
            isMapShown={isMapShown}
            onChooseTown={() => setOpenSheet('town')}
          />
          <DemandFilterChips
            filters={filters}
            hasOrigin={page?.hasOrigin}
            onOpenSheet={setOpenSheet}
          />
        </>
      }
      skeleton={<RowsSkeleton />}
      empty={<NoDemand filters={filters} />}
    >
      <TownSearchSheet
        title="Demand around"
        isOpen={openSheet === 'town'}
        onClose={closeSheet}
        onSelect={filters.selectTown}
      />
      {openSheet === 'dates' && (
        <DateRangeSheet
          onClose={closeSheet}
          range={filters.range}
          onChange={filters.selectRange}
          clearLabel="Any date"
          minDate={getToday()}
        />
      )}
      {sheetProps && <RespondSheet {...sheetProps} />}
    </ListScreen>
  );
}
