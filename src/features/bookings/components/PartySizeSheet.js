import { useState } from 'react';

import { ModalSheet, Notice, showToast, SubmitButton } from '../../../components/ui';
import { formatCount } from '../../../lib/text';
import { useUpdateBookingMutation } from '../api';
import { ParticipantsPicker } from './ParticipantsPicker';
import { PriceSummary } from './PriceSummary';

function PartySizeForm({ booking, onSaved }) {
  const mutation = useUpdateBookingMutation(booking.id);
  const [requestedParticipants, setParticipants] = useState(booking.participants);
  // A refusal refreshes the booking, which lowers the maximum.
  const maxParticipants = booking.participants + booking.session.remainingCapacity;
  const participants = Math.min(requestedParticipants, maxParticipants);

  function save() {
    mutation.mutate(
      { participants },
      {
        onSuccess: () => {
          showToast(`You now have ${formatCount(participants, 'place')}`);
          onSaved();
        },
      },
    );
  }

  return (
    <>
      <ParticipantsPicker
        value={participants}
        max={maxParticipants}
        hint={`Room for up to ${maxParticipants}`}
        onChange={setParticipants}
      />
      <PriceSummary
        participants={participants}
        pricePerPerson={booking.pricePerPerson}
        currency={booking.currency}
        companyName={booking.company.name}
      />
      {mutation.error && <Notice tone="danger" message={mutation.error.message} />}
      <SubmitButton
        label="Save"
        disabled={participants === booking.participants}
        loading={mutation.isPending}
        onPress={save}
      />
    </>
  );
}

/** @param {{ booking: import('../api').BookingDetails, isOpen: boolean, onClose: () => void }} props */
export function PartySizeSheet({ booking, isOpen, onClose }) {
  return (
    <ModalSheet isOpen={isOpen} title="Party size" onClose={onClose}>
      <PartySizeForm booking={booking} onSaved={onClose} />
    </ModalSheet>
  );
}
