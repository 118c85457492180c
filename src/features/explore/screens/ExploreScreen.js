import { useState } from 'react';

import { ModalSheet } from '../../../components/ui';
import { usePlatform } from '../../../platform';
import { TownSearchSheet } from '../../geocode/TownSearchSheet';
import { useSearchQueries } from '../api';
import { FilterSheet } from '../components/FilterSheet';
import { ListLayout } from '../components/ListLayout';
import { LocationPrompt } from '../components/LocationPrompt';
import { MapLayout } from '../components/MapLayout';
import { SearchControls } from '../components/SearchControls';
import { useSearchStore } from '../searchStore';
import { useSearchCenter } from '../useSearchCenter';

function ExploreSearch({ deviceLocation, centerOnDevice, centerOnPoint, centerOnTown }) {
  const { map } = usePlatform();
  const search = useSearchStore();
  const queries = useSearchQueries(search);
  const [openSheet, setOpenSheet] = useState(null);
  const [cameraRevision, setCameraRevision] = useState(0);
  const closeSheet = () => setOpenSheet(null);
  const openTownSearch = () => setOpenSheet('town');
  const reframeMap = () => setCameraRevision((revision) => revision + 1);

  async function locateDevice() {
    const isFound = await centerOnDevice();
    if (isFound) reframeMap();
    // Without a centre, the result list already shows the prompt.
    const promptSheet = !isFound && search.center ? 'location' : null;
    setOpenSheet((current) => (current === null || current === 'location' ? promptSheet : current));
  }

  const prompt = (
    <LocationPrompt
      deviceLocation={deviceLocation}
      onLocate={locateDevice}
      onSearchTown={openTownSearch}
    />
  );
  const controls = (
    <SearchControls
      search={search}
      updatedAt={queries.listQuery.dataUpdatedAt}
      onSearchTown={openTownSearch}
      onOpenFilters={() => setOpenSheet('filters')}
    />
  );
  const layoutProps = { search, queries, controls, prompt };

  return (
    <>
      {map.isAvailable ? (
        <MapLayout
          {...layoutProps}
          deviceLocation={deviceLocation}
          cameraRevision={cameraRevision}
          onLocate={locateDevice}
          onSearchArea={centerOnPoint}
        />
      ) : (
        <ListLayout {...layoutProps} />
      )}
      <TownSearchSheet
        isOpen={openSheet === 'town'}
        onClose={closeSheet}
        onSelect={(town) => centerOnTown(town).then(reframeMap)}
      />
      {openSheet === 'filters' && <FilterSheet search={search} onClose={closeSheet} />}
      <ModalSheet isOpen={openSheet === 'location'} title="Your location" onClose={closeSheet}>
        {prompt}
      </ModalSheet>
    </>
  );
}

export function ExploreScreen() {
  const { isRestored, ...centerControls } = useSearchCenter();
  return isRestored ? <ExploreSearch {...centerControls} /> : null;
}
