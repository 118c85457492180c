import { router } from 'expo-router';

import { useIsOnline } from '../../../api/useIsOnline';
import { EmptyCard } from '../../../components/ui';
import { buildAvailabilityHref } from '../../availability/availabilityHref';
import { RADIUS_OPTIONS } from '../../geocode/radius';
import { updateSearch } from '../searchStore';

/**
 * The ways out of an empty search: widen it, clear its filters, or declare it as availability.
 *
 * @param {{ search: import('../searchStore').Search }} props
 */
export function NoResults({ search: { center, radiusKm, type, dateRange } }) {
  const isOnline = useIsOnline();
  const widerRadius = RADIUS_OPTIONS.find((option) => option.value > radiusKm);

  function addAvailability() {
    router.push(
      buildAvailabilityHref({
        types: type ? [type] : undefined,
        startDate: dateRange?.from,
        endDate: dateRange?.to,
        lat: center.lat,
        lng: center.lng,
        placeName: center.name,
        radiusKm,
      }),
    );
  }

  const actions = [
    widerRadius && {
      label: `Search ${widerRadius.label}`,
      onPress: () => updateSearch({ radiusKm: widerRadius.value }),
    },
    { label: 'Add availability', onPress: addAvailability },
    (type || dateRange) && {
      label: 'Clear filters',
      onPress: () => updateSearch({ type: null, dateRange: null }),
    },
  ];

  return (
    <EmptyCard
      icon="map"
      title={widerRadius ? 'No activities here yet — widen the radius' : 'No activities here yet'}
      message={widerRadius ? undefined : "Say when you're free, and local guides see the demand."}
      actions={isOnline ? actions.filter(Boolean) : []}
    />
  );
}
