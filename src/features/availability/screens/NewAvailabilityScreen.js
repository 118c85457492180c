import { router, useLocalSearchParams } from 'expo-router';

import { showToast } from '../../../components/ui';
import { getToday } from '../../../lib/calendarDates';
import { useSearchStore } from '../../explore/searchStore';
import { useNotificationPrompt } from '../../notifications/useNotificationPrompt';
import { parseAvailabilityParams } from '../availabilitySchema';
import { AvailabilityForm } from '../components/AvailabilityForm';

export function NewAvailabilityScreen() {
  const params = useLocalSearchParams();
  const { center, radiusKm } = useSearchStore();
  const exploredArea = center && {
    lat: center.lat,
    lng: center.lng,
    placeName: center.name,
    radiusKm,
  };
  const promptForNotifications = useNotificationPrompt();

  function showMatches({ id }) {
    showToast('Availability added');
    router.replace(`/availability/${id}`);
    promptForNotifications();
  }

  return (
    <AvailabilityForm
      title="Add availability"
      defaultValues={parseAvailabilityParams({ ...exploredArea, ...params }, getToday())}
      onSaved={showMatches}
    />
  );
}
