import { router, useLocalSearchParams } from 'expo-router';

import { showToast } from '../../../components/ui';
import { getToday } from '../../../lib/calendarDates';
import { useNotificationPrompt } from '../../notifications/useNotificationPrompt';
import { parseAvailabilityParams } from '../availabilitySchema';
import { AvailabilityForm } from '../components/AvailabilityForm';

export function NewAvailabilityScreen() {
  const params = useLocalSearchParams();
  const promptForNotifications = useNotificationPrompt();

  function showMatches({ id }) {
    showToast('Free days added');
    router.replace(`/availability/${id}`);
    promptForNotifications();
  }

  return (
    <AvailabilityForm
      title="Add availability"
      defaultValues={parseAvailabilityParams(params, getToday())}
      onSaved={showMatches}
    />
  );
}
