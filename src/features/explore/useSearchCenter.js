import { onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useOnLogout } from '../../api/useOnLogout';
import { getDistanceKm } from '../../lib/geo';
import { fetchNamedPoint } from '../geocode/api';
import { useDeviceLocation } from '../geocode/useDeviceLocation';
import { resetSearch, setSearchCenter, useSearchStore } from './searchStore';

// A smaller move keeps the centre, and with it the cached results.
const MIN_MOVE_KM = 0.5;

const getCenter = () => useSearchStore.getState().center;

/** Runs beside the search, so that the results never wait for the name of their centre. */
async function nameCenterAfterTown() {
  const center = getCenter();
  const { name } = await fetchNamedPoint({ lat: center.lat, lng: center.lng }, center.name);
  if (center === getCenter()) setSearchCenter({ ...center, name });
}

/**
 * Restores the last search and moves its centre: to the device, to a town or to a point on the
 * map. A centre that came from the device follows it at each start and return to the app, without
 * a permission prompt. When lookups overlap, the one that the user asked for last wins.
 */
export function useSearchCenter() {
  const deviceLocation = useDeviceLocation();
  const [isRestored, setIsRestored] = useState(false);
  const latestRequestId = useRef(0);
  useOnLogout(resetSearch);

  /** Resolves to false when `findCenter` finds nothing. */
  async function moveCenter(findCenter) {
    const requestId = ++latestRequestId.current;
    const center = await findCenter();
    const isLatest = requestId === latestRequestId.current;
    if (center && isLatest && center !== getCenter()) {
      setSearchCenter(center);
      if (center.hasPlaceholderName) nameCenterAfterTown();
    }
    return Boolean(center);
  }

  async function findDeviceCenter({ canPrompt }) {
    const coordinates = await deviceLocation.locate({ canPrompt });
    if (!coordinates) return null;
    const current = getCenter();
    // Offline, a new centre would replace the cached list with nothing.
    const keepsCenter =
      current?.isDeviceLocation &&
      (!onlineManager.isOnline() || getDistanceKm(current, coordinates) < MIN_MOVE_KM);
    if (keepsCenter) return current;
    return {
      ...coordinates,
      name: 'Current location',
      hasPlaceholderName: true,
      isDeviceLocation: true,
    };
  }

  const followDevice = useEffectEvent(() => {
    const center = getCenter();
    // The permission dialog itself backgrounds the app, while a lookup is still pending.
    if (deviceLocation.status === 'locating' || (center && !center.isDeviceLocation)) return;
    moveCenter(() => findDeviceCenter({ canPrompt: false }));
  });

  useEffect(() => {
    useSearchStore.persist.rehydrate().then(() => {
      setIsRestored(true);
      followDevice();
    });
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') followDevice();
    });
    return () => {
      latestRequestId.current += 1;
      subscription.remove();
    };
  }, []);

  return {
    isRestored,
    deviceLocation,
    centerOnDevice: () => moveCenter(() => findDeviceCenter({ canPrompt: true })),
    centerOnPoint: (point) =>
      moveCenter(() => ({ ...point, name: 'Map area', hasPlaceholderName: true })),
    centerOnTown: (town) => moveCenter(() => town),
  };
}
