import { useState } from 'react';

import { ConfirmSheet, showToast, WriteButton } from '../../../components/ui';
import { formatLocalDateTime } from '../../../lib/dates';
import { formatCount } from '../../../lib/text';
import { useCancelBookingMutation } from '../api';

/** @param {{ booking: import('../api').BookingDetails }} props */
export function CancelBookingButton({ booking }) {
  const mutation = useCancelBookingMutation(booking.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const places = formatCount(booking.participants, 'place');
  const start = formatLocalDateTime(booking.session.localStart);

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
        message={`Your ${places} on ${booking.activity.title}, ${start}, will go back on offer. You can book again while there is room.`}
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
