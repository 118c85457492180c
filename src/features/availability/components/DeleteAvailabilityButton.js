import { useState } from 'react';

import { ConfirmSheet, IconButton, leaveForm } from '../../../components/ui';
import { useDeleteAvailabilityMutation } from '../api';

export function DeleteAvailabilityButton({ availabilityId }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useDeleteAvailabilityMutation(availabilityId);

  function closeSheet() {
    setIsConfirming(false);
    mutation.reset();
  }

  function leaveScreen() {
    setIsConfirming(false);
    leaveForm('Availability deleted');
  }

  return (
    <>
      <IconButton
        icon="trash-2"
        label="Delete availability"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Delete availability?"
        message="You won't hear about new matches for these days, and organizers will stop counting you. Trips you have booked stay booked."
        confirmLabel="Delete"
        cancelLabel="Keep it"
        loading={mutation.isPending}
        error={mutation.error}
        onConfirm={() => mutation.mutate(undefined, { onSuccess: leaveScreen })}
        onClose={closeSheet}
      />
    </>
  );
}
