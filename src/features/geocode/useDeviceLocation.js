import { useCallback, useState } from 'react';

import { usePlatform } from '../../platform';

/** What to tell the user for each location status other than `found`. */
export const LOCATION_MESSAGES = {
  locating: {
    title: 'Finding your location…',
    message: 'This can take a moment indoors.',
  },
  undetermined: {
    title: 'Find activities near you',
    message: 'Share your location, or pick a town to look around.',
  },
  denied: {
    title: 'Where do you want to explore?',
    message: "Wildweek doesn't have your location. Search for a town instead.",
  },
  blocked: {
    title: 'Location is off for Wildweek',
    message: 'Search for a town, or allow location in Settings.',
  },
  servicesOff: {
    title: 'Location services are off',
    message: "Search for a town, or turn on location in your phone's settings.",
  },
  timeout: {
    title: "We couldn't find your location",
    message: 'Search for a town, or try again under open sky.',
  },
};

/**
 * `locate({ canPrompt })` resolves to the device's coordinates, or to null when `status` explains
 * why not. `status` is null before the first call and `locating` during one.
 */
export function useDeviceLocation() {
  const { location } = usePlatform();
  const [result, setResult] = useState({ status: null });

  const locate = useCallback(
    async (options) => {
      setResult((previous) => ({ ...previous, status: 'locating' }));
      const latest = await location.getCurrentLocation(options);
      setResult(latest);
      return latest.coordinates ?? null;
    },
    [location],
  );

  return { ...result, locate, openSettings: location.openSettings };
}
