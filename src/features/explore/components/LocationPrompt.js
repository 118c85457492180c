import { EmptyCard } from '../../../components/ui';
import { LOCATION_MESSAGES } from '../../geocode/useDeviceLocation';

/**
 * Explains why the device's location is not known, and always offers the town search.
 *
 * @param {{
 *   deviceLocation: ReturnType<typeof import('../../geocode/useDeviceLocation').useDeviceLocation>,
 *   onLocate: () => void,
 *   onSearchTown: () => void,
 * }} props
 */
export function LocationPrompt({ deviceLocation, onLocate, onSearchTown }) {
  // Before the first lookup, and while a found position is being named, the user is still waiting.
  const status = deviceLocation.status in LOCATION_MESSAGES ? deviceLocation.status : 'locating';
  const searchTown = { label: 'Search for a town', onPress: onSearchTown };
  const locate = { label: 'Use my location', onPress: onLocate };
  const retry = { label: 'Try again', onPress: onLocate };
  const actionsByStatus = {
    locating: [searchTown],
    undetermined: [locate, searchTown],
    denied: [searchTown, locate],
    blocked: [searchTown, { label: 'Open settings', onPress: deviceLocation.openSettings }],
    servicesOff: [searchTown, retry],
    timeout: [searchTown, retry],
  };
  return (
    <EmptyCard icon="navigation" actions={actionsByStatus[status]} {...LOCATION_MESSAGES[status]} />
  );
}
