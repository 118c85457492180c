import { useEffect, useRef, useState } from 'react';

import {
  EmptyCard,
  Input,
  ListItem,
  ModalSheet,
  Notice,
  QueryView,
  RowGroup,
} from '../../components/ui';
import { useDebouncedValue } from '../../lib/useDebouncedValue';
import { fetchNamedPoint, MIN_SEARCH_LENGTH, useTownSearchQuery } from './api';
import { LOCATION_MESSAGES, useDeviceLocation } from './useDeviceLocation';

const SEARCH_DELAY_MS = 200;

function CurrentLocationOption({ onSelect }) {
  const { status, locate, openSettings } = useDeviceLocation();
  const isLocating = status === 'locating' || status === 'found';
  const problem = !isLocating && LOCATION_MESSAGES[status];

  // A slow fix must not replace a town that the user has picked in the meantime.
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function selectCurrentLocation() {
    const coordinates = await locate({ canPrompt: true });
    const town = coordinates && (await fetchNamedPoint(coordinates, 'Current location'));
    if (town && isMounted.current) onSelect({ ...town, isDeviceLocation: true });
  }

  return (
    <>
      <RowGroup>
        <ListItem
          icon="navigation"
          iconTone="accent"
          title="Use current location"
          subtitle={isLocating && LOCATION_MESSAGES.locating.title}
          disabled={isLocating}
          onPress={selectCurrentLocation}
        />
      </RowGroup>
      {problem && (
        <Notice
          tone="warning"
          message={problem.message}
          action={
            status === 'blocked' ? { label: 'Open settings', onPress: openSettings } : undefined
          }
        />
      )}
    </>
  );
}

function TownList({ towns, onSelect }) {
  if (towns.length === 0) {
    return (
      <EmptyCard
        icon="search"
        title="No town by that name"
        message="Check the spelling, or try a larger town nearby."
      />
    );
  }
  return (
    <RowGroup>
      {towns.map((town) => (
        <ListItem
          key={`${town.name}:${town.lat}:${town.lng}`}
          icon="map-pin"
          iconTone="page"
          title={town.name}
          subtitle={[town.region, town.country].filter(Boolean).join(', ')}
          showChevron={false}
          onPress={() => onSelect(town)}
        />
      ))}
    </RowGroup>
  );
}

function TownSearch({ inputRef, onSelect }) {
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const query = useTownSearchQuery(searchText);

  return (
    <>
      <Input
        ref={inputRef}
        label="Town"
        icon="search"
        placeholder="Search for a town"
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
        value={text}
        onChangeText={setText}
      />
      {searchText.length < MIN_SEARCH_LENGTH ? (
        <CurrentLocationOption onSelect={onSelect} />
      ) : (
        <QueryView query={query} subject="towns">
          {({ items }) => <TownList towns={items} onSelect={onSelect} />}
        </QueryView>
      )}
    </>
  );
}

/**
 * Picks a town by search or the device's location, then closes. A device location has the name of
 * its nearest town and `isDeviceLocation`.
 *
 * @param {{
 *   isOpen: boolean,
 *   onClose: () => void,
 *   onSelect: (town: import('./api').Town & { isDeviceLocation?: boolean }) => void,
 *   title?: string,
 * }} props
 */
export function TownSearchSheet({ isOpen, onClose, onSelect, title = 'Where to?' }) {
  const inputRef = useRef(null);

  function selectTown(town) {
    onSelect(town);
    onClose();
  }

  return (
    <ModalSheet
      isFullHeight
      isOpen={isOpen}
      onClose={onClose}
      onOpened={() => inputRef.current?.focus()}
      title={title}
    >
      <TownSearch inputRef={inputRef} onSelect={selectTown} />
    </ModalSheet>
  );
}
