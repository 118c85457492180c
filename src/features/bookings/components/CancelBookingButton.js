import { useState } from 'react';

import { ConfirmSheet, showToast, WriteButton } from '../../../components/ui';
import { formatLocalDateTime } from '../../../lib/dates';
import { formatCount } from '../../../lib/text';
import { useCancelBookingMutation } from '../api';

/** @param {{ trip: import('../api').Trip }} props */
export function CancelBookingButton({ trip }) {
  const mutation = useCancelBookingMutation(trip.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const places = formatCount(trip.participants, 'place');
  const start = formatLocalDateTime(trip.session.localStart);

  function openSheet() {
    mutation.reset();
    setIsConfirming(true);
  }

  function handleSuccess() {
    setIsConfirming(false);
    showToast('Booking cancelled');
  }

  return (
    <>
      <WriteButton label="Cancel booking" variant="dangerText" onPress={openSheet} />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Cancel this trip?"
        message={`Your ${places} on ${trip.activity.title}, ${start}, will go back on offer. You can book again while there is room.`}
        confirmLabel="Yes, cancel"
        cancelLabel="Keep booking"
        loading={mutation.isPending}
        error={mutation.error}
        onConfirm={() => mutation.mutate(undefined, { onSuccess: handleSuccess })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
