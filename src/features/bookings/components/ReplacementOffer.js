import { router } from 'expo-router';

import { EmptyCard } from '../../../components/ui';
import { openAvailabilityForm } from '../availabilityLink';

/** The ways to replace a cancelled booking. */
export function ReplacementOffer({ booking: { activity, company, session } }) {
  const actions = [
    { label: 'Add availability', onPress: () => openAvailabilityForm(activity, session) },
    !company.isDeleted && {
      label: 'Other dates',
      onPress: () => router.push(`/activities/${activity.id}`),
    },
  ];
  return (
    <EmptyCard
      icon="compass"
      title="Still want to get outside?"
      message="Say when you're free, and we'll tell you when something similar fits."
      actions={actions.filter(Boolean)}
    />
  );
}
