import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { formatPrice } from '../../../lib/money';
import { usePlatform } from '../../../platform';
import { getPinIcon } from '../../activities/activityTypes';

// The backdrop until the search has a centre: the fjords of western Norway.
const OVERVIEW_AREA = { center: { lat: 60.7, lng: 5.8 }, radiusKm: 60 };

function toMapPin({ id, title, lat, lng, type, pricePerPerson, currency }) {
  const label = formatPrice(pricePerPerson, currency, { isNarrow: true });
  return { id, lat, lng, icon: getPinIcon(type), label, accessibilityLabel: `${title}, ${label}` };
}

/** The searched circle with a pin for each of `activities`. Other props go to the MapView. */
export function ResultMap({ search: { center, radiusKm }, activities, ...mapProps }) {
  const { MapView } = usePlatform().map;
  const pins = useMemo(() => activities?.map(toMapPin), [activities]);
  const area = center ? { center: { lat: center.lat, lng: center.lng }, radiusKm } : undefined;

  return (
    <MapView
      isClustered
      accessibilityLabel="Map of activities"
      camera={area ?? OVERVIEW_AREA}
      circle={area}
      pins={pins}
      onPinPress={(activityId) => router.push(`/activities/${activityId}`)}
      style={StyleSheet.absoluteFill}
      {...mapProps}
    />
  );
}
